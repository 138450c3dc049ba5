import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from '../ports';

// No size is passed: iOS would take it as points and Android as pixels, and both only stretch.
export const captureView: CaptureView = (view) =>
  captureRef(view, { format: 'png', result: 'base64' });

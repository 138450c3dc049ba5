import { captureRef } from 'react-native-view-shot';

import { captureView } from '../../services/device/captureView';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));

test('a view is captured as a PNG at its own size', async () => {
  expect(await captureView('view')).toBe('AQID');
  expect(captureRef).toHaveBeenCalledWith('view', { format: 'png', result: 'base64' });
});

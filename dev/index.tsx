import './browser/withoutReactTracing';
import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { keepCanvasesInSrgb } from './browser/srgbCanvases';
import { browserServices } from './browserServices';
import { PaymentSheetHost } from './PaymentSheet';

keepCanvasesInSrgb();

void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => {
  // Skia binds CanvasKit when it is first imported, so the app must be required after this.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { App } = require('../App') as typeof import('../App');
  registerRootComponent(() => (
    <PaymentSheetHost>
      <App services={browserServices} />
    </PaymentSheetHost>
  ));
});

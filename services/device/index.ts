import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../ports';
import { billing } from './billing';
import { captureView } from './captureView';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { imageFiles } from './imageFiles';
import { keepAwake } from './keepAwake';
import { network } from './network';
import { PAYMENT_SERVER_URL, paymentServerAt } from './paymentServer';
import { pickTextFile } from './pickTextFile';
import { readAsset } from './readAsset';
import { textSharing } from './textSharing';
import { vault } from './vault';

export const deviceServices: Services = {
  storage: AsyncStorage,
  vault,
  crypto,
  billing,
  network,
  paymentServer: paymentServerAt(PAYMENT_SERVER_URL),
  haptics,
  clipboard,
  textSharing,
  pickTextFile,
  readAsset,
  imageFiles,
  gallery,
  captureView,
  keepAwake,
};

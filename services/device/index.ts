import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../ports';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { haptics } from './haptics';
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
};

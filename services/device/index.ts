import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../ports';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { haptics } from './haptics';
import { readAsset } from './readAsset';
import { vault } from './vault';

export const deviceServices: Services = {
  storage: AsyncStorage,
  vault,
  crypto,
  haptics,
  clipboard,
  readAsset,
};

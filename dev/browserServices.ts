import { captureView } from '../services/device/captureView';
import { clipboard } from '../services/device/clipboard';
import { crypto } from '../services/device/crypto';
import { haptics } from '../services/device/haptics';
import { keepAwake } from '../services/device/keepAwake';
import type { Services } from '../services/ports';
import { gallery } from './browser/gallery';
import { imageFiles } from './browser/imageFiles';
import { readAsset } from './browser/readAsset';
import { storage, vault } from './browser/storage';
import { pickTextFile, textSharing } from './browser/textFiles';
import { testPayments } from './testPayments';

/** The real services where a browser has them, and stand-ins elsewhere. None may import Skia. */
export const browserServices: Services = {
  storage,
  vault,
  crypto,
  // The browser tests share one build, so each gives its own server's address at run time.
  ...testPayments(storage, sessionStorage.getItem('paymentServerUrl') ?? undefined),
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

import type { Services } from '../ports';
import { createAutosaves } from '../storage/autosaves';
import type { Records } from '../storage/records';
import { createImageStore } from './imageStore';
import { createPhotos } from './photos';
import { createSwatches } from './swatches';
import { createTypecase } from './type/typecase';

/** What the Display and the composer share. Making it reads and draws nothing. */
export function createStudio(services: Services, records: Records) {
  const autosaves = createAutosaves(records);
  const images = createImageStore(services, records, autosaves);
  const photos = createPhotos(services.gallery, images);
  const loadType = createTypecase(services.readAsset);
  const swatches = createSwatches({ loadType, loadPhoto: photos.load });
  return { autosaves, images, photos, loadType, swatches };
}

export type Studio = ReturnType<typeof createStudio>;

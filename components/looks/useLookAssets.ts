import { LOOKS } from '../../constants/strings/looks';
import { useStudio } from '../../contexts/StudioContext';
import { photoOf, type Look } from '../../services/looks/look';
import { useLoaded } from './useLoaded';

/** The face and the photo that a look is drawn with. */
export function useLookAssets(look: Look) {
  const { loadType, photos } = useStudio();
  const file = photoOf(look)?.file;
  const type = useLoaded(look.fontId, () => loadType(look.fontId));
  const photo = useLoaded(file, async () => (file ? photos.load(file) : null));
  return {
    type: type.value ?? null,
    photo: photo.isReady ? (photo.value ?? null) : null,
    isReady: type.isReady && photo.isReady,
    fault: type.hasFailed ? LOOKS.faceFailed : photo.hasFailed ? LOOKS.photoLost : null,
  };
}

export type LookAssets = ReturnType<typeof useLookAssets>;

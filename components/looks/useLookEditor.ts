import { useEffect, useRef, useState } from 'react';

import { useStudio } from '../../contexts/StudioContext';
import { useObserved } from '../../hooks/useObserved';
import { photoOf, type Look, type Photo } from '../../services/looks/look';
import type { Wardrobe } from '../../services/looks/wardrobe';
import type { Autosaved } from '../../services/storage/autosaves';

/** What the pickers need, for the look inside a display's settings or a card's design. */
export function useLookEditor<Dressed extends { look: Look }>(
  record: Autosaved<Dressed>,
  wardrobeRecord: Autosaved<Wardrobe>,
) {
  const { photos, images } = useStudio();
  const dressed = useObserved(record.state);
  const wardrobe = useObserved(wardrobeRecord.state);
  const { look } = dressed.value;
  const [picking, setPicking] = useState<'done' | 'busy' | 'denied' | 'failed'>('done');
  const [lastPhoto, setLastPhoto] = useState(photoOf(look));

  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      void images.sweep();
    };
  }, [images]);

  const currentPhoto = () => photoOf(record.state.get().value.look);

  function change(changes: Partial<Look>) {
    // An undo can outlast the screen, and would bring back a photo that has been swept.
    if (!isOpen.current) return;
    const photo = currentPhoto();
    if (photo) setLastPhoto(photo);
    record.change((value) => ({ ...value, look: { ...value.look, ...changes } }));
  }

  function adjustPhoto(adjust: (photo: Photo) => Photo) {
    const photo = currentPhoto();
    if (photo) change({ background: adjust(photo) });
  }

  /** A first photo is shown bare: the ornament was chosen for a plain ground. */
  const adopt = (background: Photo) =>
    change(currentPhoto() ? { background } : { background, ornament: null });

  function pickPhoto() {
    setPicking('busy');
    photos.pick(adopt).then(setPicking, () => setPicking('failed'));
  }

  return {
    look,
    change,
    wardrobe: wardrobe.value,
    changeWardrobe: wardrobeRecord.change,
    hasSaveFailed: dressed.hasSaveFailed || wardrobe.hasSaveFailed,
    picking,
    pickPhoto,
    adjustPhoto,
    /** Lets the user try a color and come back, until the screen closes and the copy is swept. */
    lastPhoto,
  };
}

export type LookEditor = ReturnType<typeof useLookEditor>;

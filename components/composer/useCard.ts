import { useMemo } from 'react';

import { COMPOSER } from '../../constants/strings/composer';
import { MAX_CARD_VERSES, passageOf } from '../../services/designs/card';
import { CARD_SIZES, type Design } from '../../services/designs/design';
import { backdropPicture, wordsPicture } from '../../services/looks/draw/pictures';
import { typeset } from '../../services/looks/type/typeset';
import type { Poem } from '../../services/poems/poemSchema';
import { useLookAssets } from '../looks/useLookAssets';
import { useStage } from '../looks/useStage';

/** A design drawn in card units, all but its strokes. The preview and the PNG share these pictures. */
export function useCard(poem: Poem, { look, shape, verseIds, showsTitle, showsPoet }: Design) {
  const { type, photo, isReady, fault } = useLookAssets(look);
  const size = CARD_SIZES[shape];
  const stage = useStage(look, size.width, size.height);
  const backdrop = backdropPicture(stage, photo);
  const passage = useMemo(
    () => passageOf(poem, { verseIds, showsTitle, showsPoet }),
    [poem, verseIds, showsTitle, showsPoet],
  );
  const verses = passage.verses.slice(0, MAX_CARD_VERSES);
  const setting = type && typeset({ ...passage, verses }, look, stage.textBox, type);
  const words = type && setting && wordsPicture(stage, setting, type);

  const tooSmall = verses.length > 1 ? COMPOSER.tooMany : COMPOSER.tooLong;
  const unfit =
    verses.length === 0 ? COMPOSER.noneChosen : setting?.isLegible === false ? tooSmall : null;
  return {
    size,
    passage,
    backdrop,
    words,
    photo,
    textColor: stage.inks.text,
    isHeldBack: setting?.isHeldBack === true,
    /** Why the card cannot be rendered as it is. */
    obstacle: fault ?? unfit,
    canRender: isReady && unfit === null,
  };
}

export type Card = ReturnType<typeof useCard>;

import type { FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState, type RefObject } from 'react';

import { VERSE_ROW } from '../../../constants/strings/poems';
import { useToast } from '../../../contexts/ToastContext';
import { createObservable } from '../../../services/observable';
import type { Draft } from '../../../services/poems/draft';
import { isWritten, moveVerse, placeVerses, removeVerse } from '../../../services/poems/poem';
import { addEmptyVerse, ifItFits } from '../../../services/poems/typing';
import { useTyping } from './useTyping';

export interface Row {
  id: string;
  place: number;
}

/** What can be done with the verse at each place of the editor's list. */
export function useVerseActions(draft: Draft, list: RefObject<FlashListRef<Row> | null>) {
  const router = useRouter();
  const toast = useToast();
  const type = useTyping(draft);
  // A row may not be drawn yet when it is asked for, so it takes the focus itself once it is.
  const [wantedFocus] = useState(() => createObservable<string | null>(null));

  const verseAt = (place: number) => draft.poem.get().verses[place];

  function show(place: number) {
    requestAnimationFrame(() => list.current?.scrollToIndex({ index: place, viewPosition: 0.2 }));
  }

  function focus(place: number) {
    wantedFocus.set(verseAt(place)?.id ?? null);
    show(place);
  }

  function add(place: number) {
    if (place > 0 && !isWritten(verseAt(place - 1))) return focus(place - 1);
    type((poem) => addEmptyVerse(poem, place));
    focus(place);
  }

  return {
    wantedFocus,
    show,
    add,
    goOnAfter: (place: number) => (verseAt(place + 1) ? focus(place + 1) : add(place + 1)),
    move(place: number, newPlace: number) {
      const { id } = verseAt(place);
      draft.change((poem) => moveVerse(poem, id, newPlace));
      if (Math.abs(newPlace - place) > 1) show(newPlace);
    },
    remove(place: number) {
      const verse = verseAt(place);
      draft.change((poem) => removeVerse(poem, verse.id));
      const onPress = () => type((poem) => ifItFits(placeVerses(poem, [verse], place)));
      if (isWritten(verse)) toast(VERSE_ROW.removed, { label: VERSE_ROW.undo, onPress });
    },
    scan(place: number) {
      const params = { poemId: draft.poem.get().id, verseId: verseAt(place).id };
      router.push({ pathname: '/meter', params });
    },
  };
}

export type VerseActions = ReturnType<typeof useVerseActions>;

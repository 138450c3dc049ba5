import { useEffect, useState } from 'react';

import type { Draft } from '../../../services/poems/draft';
import type { Poem } from '../../../services/poems/poemSchema';

const TYPING_PAUSE_MS = 500;

const hasSameOutline = (a: Poem, b: Poem) =>
  a.marks === b.marks &&
  a.meter === b.meter &&
  a.dialect === b.dialect &&
  a.verses.length === b.verses.length &&
  a.verses.every((verse, place) => verse.id === b.verses[place].id);

/** The draft's poem for what looks at all of it: at once when rows or marks change, else at a pause. */
export function useOutline(draft: Draft): Poem {
  const [outline, setOutline] = useState(draft.poem.get);

  useEffect(() => {
    let last = draft.poem.get();
    let pause: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draft.poem.subscribe(() => {
      const poem = draft.poem.get();
      clearTimeout(pause);
      if (hasSameOutline(last, poem)) pause = setTimeout(() => setOutline(poem), TYPING_PAUSE_MS);
      else setOutline(poem);
      last = poem;
    });
    return () => {
      unsubscribe();
      clearTimeout(pause);
    };
  }, [draft]);

  return outline;
}

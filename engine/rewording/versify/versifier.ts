import type { Register } from '../register';
import { parse } from '../syntax/parse';
import type { Change, Versified, Work } from '../types';
import { within } from '../work';
import { createComposer } from './composer';
import { readProse } from './prose';
import { proseGraph } from './proseGraph';
import { findProseProblem } from './proseLimits';

/** Turns prose into verse in one of the sixteen meters, or with `auto` in whichever suit it. */
type Versifier = (text: string, meter: string) => Work<Versified>;

const FEWEST_WORDS = 5;

export function createVersifier({ language, scanner }: Register): Versifier {
  const compose = createComposer(scanner);

  return function* versify(text, meter) {
    const cause = findProseProblem(text);
    if (cause) return { ok: false, cause };
    const { tokens, signs } = yield* within(0, 0.06, readProse(text, language.sensesOf));
    const words = yield* within(0.06, 0.12, parse(tokens));
    const graph = yield* within(0.12, 0.3, proseGraph(words, language));
    const versions = yield* within(0.3, 1, compose(graph, words, meter));
    if (!versions.length)
      return { ok: false, cause: words.length < FEWEST_WORDS ? 'tooShort' : 'noFit' };
    const unread = [...new Set(signs)].map((from): Change => ({ kind: 'leftOut', from, to: '' }));
    return {
      ok: true,
      versions: versions.map((each) => ({ ...each, changes: [...each.changes, ...unread] })),
    };
  };
}

import { CLASSICAL_METERS } from '../../meter/classical/meters';
import { byCost } from '../../meter/reader';
import type { Register } from '../repair/repairer';
import { search, type Draft } from '../search/beam';
import type { Node } from '../search/graph';
import { createTrack } from '../search/track';
import { textOf } from '../search/transcript';
import { parse } from '../syntax/parse';
import type { Versified, Version, Work } from '../types';
import { remembering, within } from '../work';
import { readProse } from './prose';
import { proseGraph } from './proseGraph';
import { findProseProblem } from './proseLimits';
import { createVerseJudge, footPrice, LONE_HEMISTICH_COST } from './verses';
import { versionOf } from './version';

/** Turns prose into verse in one of the sixteen meters, or with `auto` in whichever suit it. */
export type Versifier = (text: string, meter: string) => Work<Versified>;

const MOST_CHECKED = 6;
const FEWEST_WORDS = 4;

export function createVersifier({ language, scanner, weights }: Register): Versifier {
  const track = createTrack(CLASSICAL_METERS, 'rhymed', weights, footPrice);
  const endHemistich = createVerseJudge(track);

  const isSound = remembering((line: string) => {
    const [meter, sadr] = line.split('|');
    const scan = scanner.scan({ sadr, meter });
    return !!scan.meter && !scan.hemistichs[0].breaks.length;
  });

  function* passesScanner({ meter, hemistichs }: Version): Work<boolean> {
    for (const words of hemistichs) {
      if (!isSound(`${meter}|${textOf(words)}`)) return false;
      yield 1;
    }
    return true;
  }

  function* compose(graph: Node, wordCount: number, meters: string[]): Work<Draft[]> {
    const drafts = yield* search({
      graph,
      track,
      starts: track.starts
        .filter(({ graph: { meter } }) => meters.includes(meter.id))
        .map((point) => ({ point, cost: 0 })),
      beam: 30,
      width: 60,
      mostAdded: Math.floor(wordCount / 3),
      mostLost: Math.ceil(wordCount * 0.6),
      listsAll: false,
      endHemistich,
    });
    const isLone = ({ point }: Draft) => !track.starts.includes(point);
    return drafts
      .map((draft) => ({ ...draft, cost: draft.cost + (isLone(draft) ? LONE_HEMISTICH_COST : 0) }))
      .sort(byCost);
  }

  return function* versify(text, meter) {
    const cause = findProseProblem(text);
    if (cause) return { ok: false, cause };
    const { tokens, signs } = yield* within(0, 0.1, readProse(text, language.sensesOf));
    const words = yield* within(0.1, 0.2, parse(tokens));
    const graph = yield* within(0.2, 0.4, proseGraph(words, language));
    const versions: Version[] = [];
    const meters = CLASSICAL_METERS.map(({ id }) => id as string).filter(
      (id) => meter === 'auto' || id === meter,
    );
    const drafts = yield* compose(graph, words.length, meters);
    for (const draft of drafts.slice(0, MOST_CHECKED)) {
      const version = versionOf(draft);
      if (!version.hemistichs.length) continue;
      if (!(yield* passesScanner(version))) continue;
      version.changes.push(...signs.map((from) => ({ kind: 'dropped' as const, from, to: '' })));
      versions.push(version);
      break;
    }
    return versions.length
      ? { ok: true, versions }
      : { ok: false, cause: words.length < FEWEST_WORDS ? 'tooShort' : 'noFit' };
  };
}

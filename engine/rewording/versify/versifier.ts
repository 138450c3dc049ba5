import { CLASSICAL_METERS } from '../../meter/classical/meters';
import { byCost } from '../../meter/reader';
import type { Register } from '../register';
import { search, type Draft } from '../search/beam';
import type { Node } from '../search/graph';
import { createTrack, startsVerse } from '../search/track';
import { historyOf, textOf } from '../search/transcript';
import { parse, type ParsedWord } from '../syntax/parse';
import type { Change, Versified, Version, Work } from '../types';
import { remembering, within } from '../work';
import { readProse } from './prose';
import { proseGraph } from './proseGraph';
import { findProseProblem } from './proseLimits';
import { createVerseJudge, FOOT_PRICES, LONE_HEMISTICH_COST } from './verses';
import { hemistichEnds, versionOf } from './version';
import { stemsOf, WORDS_PER_ADDED } from './wordings';

/** Turns prose into verse in one of the sixteen meters, or with `auto` in whichever suit it. */
export type Versifier = (text: string, meter: string) => Work<Versified>;

const MOST_VERSIONS = 3;
const MOST_SEARCHES = 5;
const FEWEST_WORDS = 5;
const SHARE_REPLACEABLE = 0.4;
const MOST_LEFT_OUT = 0.65;
/** Makes the next search shun the changes and the line ends of a version already found. */
const REUSE_COST = 1.2;

const plain = ({ hemistichs }: Version) => hemistichs.map(({ words }) => textOf(words)).join();

function keepsToText({ hemistichs, changes }: Version, wordCount: number): boolean {
  const leftOut = changes
    .filter(({ kind }) => kind === 'leftOut')
    .flatMap(({ from }) => from.split(' '));
  return leftOut.length <= MOST_LEFT_OUT * wordCount && hemistichs.length > 0;
}

export function createVersifier({ language, scanner }: Register): Versifier {
  const track = createTrack(CLASSICAL_METERS, 'rhymed', scanner.weights, FOOT_PRICES);
  const endHemistich = createVerseJudge(track);

  const isSound = remembering((line: string) => {
    const [meter, sadr] = line.split('|');
    const scan = scanner.scan({ sadr, meter });
    return !!scan.meter && !scan.hemistichs[0].breaks.length;
  });

  function* compose(graph: Node, words: ParsedWord[], meters: string[]): Work<Draft | undefined> {
    const drafts = yield* search({
      graph,
      starts: track
        .filter((start) => meters.includes(start.graph.meter.id))
        .map((point) => ({ point, cost: 0 })),
      beam: 30,
      width: words.length > 25 ? 40 : 150,
      mostAdded: words.length / WORDS_PER_ADDED,
      mostLost: Math.floor(SHARE_REPLACEABLE * stemsOf(words).length),
      excessCost: 9,
      listsAll: false,
      endHemistich,
    });
    return drafts
      .map((draft) => ({
        ...draft,
        cost: draft.cost + (startsVerse(draft.point) ? 0 : LONE_HEMISTICH_COST),
      }))
      .sort(byCost)
      .find((draft) => keepsToText(versionOf(draft), words.length));
  }

  /** Whether the scanner passes every hemistich. No later search ends one as a refused one ended. */
  function* passesScanner(draft: Draft, { meter, hemistichs }: Version): Work<boolean> {
    const ends = hemistichEnds(draft);
    let passes = true;
    for (const [index, { step }] of ends.entries()) {
      if (step && !isSound(`${meter}|${textOf(hemistichs[index].words)}`))
        [passes, step.pauseCost] = [false, Infinity];
      yield index / ends.length;
    }
    return passes;
  }

  function shun(draft: Draft): void {
    for (const { step, next } of historyOf(draft)) {
      if (step?.wording.changes?.length) step.wording.cost += REUSE_COST;
      if (step && !next) step.pauseCost += REUSE_COST / 2;
    }
  }

  function* findVersions(graph: Node, words: ParsedWord[], meter: string): Work<Version[]> {
    let meters: string[] = CLASSICAL_METERS.map(({ id }) => id).filter(
      (id) => meter === 'auto' || id === meter,
    );
    const versions: Version[] = [];
    let worstCost = Infinity;
    for (let round = 0; round < MOST_SEARCHES && versions.length < MOST_VERSIONS; round++) {
      const [start, end] = [1 - 0.55 ** round, 1 - 0.55 ** (round + 1)];
      const draft = yield* within(start, end, compose(graph, words, meters));
      if (!draft || draft.cost > worstCost) break;
      const version = versionOf(draft);
      if (!(yield* within(end, end, passesScanner(draft, version)))) continue;
      if (!versions.length) worstCost = 1.5 * draft.cost + 6;
      if (!versions.some((earlier) => plain(earlier) === plain(version))) versions.push(version);
      if (meter === 'auto') meters = meters.filter((id) => id !== version.meter);
      else shun(draft);
    }
    return versions;
  }

  return function* versify(text, meter) {
    const cause = findProseProblem(text);
    if (cause) return { ok: false, cause };
    const { tokens, signs } = yield* within(0, 0.08, readProse(text, language.sensesOf));
    const words = yield* within(0.08, 0.16, parse(tokens));
    const graph = yield* within(0.16, 0.35, proseGraph(words, language));
    const versions = yield* within(0.35, 1, findVersions(graph, words, meter));
    if (!versions.length)
      return { ok: false, cause: words.length < FEWEST_WORDS ? 'tooShort' : 'noFit' };
    const unread = [...new Set(signs)].map((from): Change => ({ kind: 'leftOut', from, to: '' }));
    return {
      ok: true,
      versions: versions.map((each) => ({ ...each, changes: [...each.changes, ...unread] })),
    };
  };
}

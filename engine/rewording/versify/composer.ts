/** Searches a text's wordings several times over, for versions that differ and that scan. */
import { CLASSICAL_METERS } from '../../meter/classical/meters';
import { byCost } from '../../meter/reader';
import type { Scanner } from '../../meter/types';
import { search, type Draft } from '../search/beam';
import type { Node } from '../search/graph';
import { createTrack, startsVerse } from '../search/track';
import { historyOf, textOf } from '../search/transcript';
import type { Token } from '../syntax/advance';
import type { Version, Work } from '../types';
import { remembering, within } from '../work';
import { createVerseJudge, FOOT_PRICES, LONE_HEMISTICH_COST } from './verses';
import { hemistichEnds, versionOf } from './version';
import { stemsOf, WORDS_PER_ADDED } from './wordings';

const MOST_VERSIONS = 3;
const MOST_SEARCHES = 5;
const SHARE_REPLACEABLE = 0.4;
const MOST_LEFT_OUT = 0.65;
const LONG_TEXT = 24;
/** One search cannot weigh sixteen meters over a long text. These lose the least of one. */
const PLIANT_METERS = ['rajaz', 'mutaqarib', 'ramal'];

const plain = ({ hemistichs }: Version) => hemistichs.map(({ words }) => textOf(words)).join();

function keepsToText({ hemistichs, changes }: Version, wordCount: number): boolean {
  const leftOut = changes
    .filter(({ kind }) => kind === 'leftOut')
    .flatMap(({ from }) => from.split(' '));
  return leftOut.length <= MOST_LEFT_OUT * wordCount && hemistichs.length > 0;
}

/** Makes later searches shun the changes and the line ends of a version already found. */
function shun(draft: Draft): void {
  for (const { step, next } of historyOf(draft)) {
    if (step?.wording.changes?.length) step.wording.cost += 1.2;
    if (step && !next) step.pauseCost += 0.6;
  }
}

export function createComposer(scanner: Scanner) {
  const track = createTrack(CLASSICAL_METERS, 'rhymed', scanner.weights, FOOT_PRICES);
  const endHemistich = createVerseJudge(track);

  const isSound = remembering((verse: string) => {
    const [meter, sadr, ajuz] = verse.split('|');
    return scanner.scan({ sadr, ajuz, meter }).hemistichs.every(({ breaks }) => !breaks.length);
  });

  function* bestDraft(
    graph: Node,
    words: Token[],
    meters: string[],
    bound: number,
  ): Work<Draft | undefined> {
    const drafts = yield* search({
      graph,
      starts: track
        .filter((start) => meters.includes(start.graph.meter.id))
        .map((point) => ({ point, cost: 0 })),
      bound,
      beam: 30,
      width: words.length > LONG_TEXT ? 60 : meters.length > 1 ? 160 : 90,
      mostAdded: words.length / WORDS_PER_ADDED,
      mostLost: Math.floor(SHARE_REPLACEABLE * stemsOf(words).length),
      excessCost: 12,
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

  /** Each hemistich has to scan alone and in its verse. No later one ends where a refused one did. */
  function* passesScanner(draft: Draft, { meter, hemistichs }: Version): Work<boolean> {
    const lines = hemistichs.map(({ words }) => textOf(words));
    let passes = true;
    for (const [index, { step }] of hemistichEnds(draft).entries()) {
      const fitsVerse =
        hemistichs[index].half !== 'ajuz' ||
        isSound(`${meter}|${lines[index - 1]}|${lines[index]}`);
      if (step && !(fitsVerse && isSound(`${meter}|${lines[index]}`)))
        [passes, step.pauseCost] = [false, Infinity];
      yield index / lines.length;
    }
    return passes;
  }

  return function* compose(graph: Node, words: Token[], meter: string): Work<Version[]> {
    const isLongAuto = meter === 'auto' && words.length > LONG_TEXT;
    let meters = isLongAuto
      ? PLIANT_METERS
      : meter === 'auto'
        ? CLASSICAL_METERS.map(({ id }) => id)
        : [meter];
    const found: { version: Version; cost: number }[] = [];
    // Most texts have a cheap wording, and a search that expects one is much quicker.
    let bound = words.length > LONG_TEXT ? Infinity : 5 + 1.8 * words.length;
    for (
      let round = 0;
      round < MOST_SEARCHES && found.length < MOST_VERSIONS && meters.length;
      round++
    ) {
      const [start, end] = [1 - 0.6 ** round, 1 - 0.6 ** (round + 1)];
      const draft = yield* within(
        start,
        end,
        bestDraft(graph, words, isLongAuto ? meters.slice(0, 1) : meters, bound),
      );
      if (!draft) {
        if (isLongAuto) meters = meters.slice(1);
        else if (found.length || bound === Infinity) break;
        else bound = Infinity;
        continue;
      }
      const version = versionOf(draft);
      if (!(yield* within(end, end, passesScanner(draft, version)))) continue;
      if (!found.length) bound = 1.4 * draft.cost + 6;
      if (found.every((earlier) => plain(earlier.version) !== plain(version)))
        found.push({ version, cost: draft.cost });
      if (meter === 'auto') meters = meters.filter((id) => id !== version.meter);
      else shun(draft);
    }
    return found.sort(byCost).map(({ version }) => version);
  };
}

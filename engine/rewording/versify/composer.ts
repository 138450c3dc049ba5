/** Searches a text's wordings several times over, for versions that differ and that scan. */
import { CLASSICAL_METERS } from '../../meter/classical/meters';
import { byCost } from '../../meter/reader';
import type { Scanner } from '../../meter/types';
import { wordsOf } from '../lexicon/wordSet';
import { search, type Draft } from '../search/beam';
import type { Node } from '../search/graph';
import { costAhead, lookAhead, outlineOf, type Outlook } from '../search/outlook';
import { surveyTerrain } from '../search/terrain';
import { createTrack, startsVerse } from '../search/track';
import { historyOf, textOf } from '../search/transcript';
import type { Token } from '../syntax/advance';
import type { Version, Work } from '../types';
import { remembering, within } from '../work';
import { createVerseJudge, footPrice, guessClosing, LONE_HEMISTICH_COST } from './verses';
import { hemistichEnds, versionOf } from './version';
import { stemsOf, WORDS_PER_ADDED } from './wordings';

const MOST_VERSIONS = 3;
const MOST_SEARCHES = 6;
const SHARE_REPLACEABLE = 0.4;
/** A version that lacks more of the words than this no longer says what the text says. */
const MOST_LEFT_OUT = 0.4;
const LONG_TEXT = 24;
/** Those that lose the least of a text come first. A long text has time for only the first few. */
const METERS_BY_PLIANCY = wordsOf(`
  rajaz mutaqarib ramal kamil khafif basit mutadarik sari
  wafir munsarih mujtathth tawil madid hazaj muqtadab mudari`);
/** Edges times meters, for a sentence and for a long text. */
const EFFORT = { short: 60_000, long: 160_000 };

interface Prospect {
  meter: string;
  outlook: Outlook;
  cost: number;
}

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

/** A synonym may be the very word that was added to echo it. No later search adds that word. */
function barsStutter(draft: Draft): boolean {
  const wordings = historyOf(draft).flatMap(({ step }) => step?.wording ?? []);
  const changes = wordings.flatMap((wording) => wording.changes ?? []);
  const swapped = changes.filter(({ kind }) => kind === 'synonym').map(({ to }) => `و${to}`);
  const echo = wordings.find((wording) =>
    wording.changes?.some(({ kind, to }) => kind === 'added' && swapped.includes(to)),
  );
  if (echo) echo.cost = Infinity;
  return !!echo;
}

export function createComposer(scanner: Scanner) {
  const track = createTrack(CLASSICAL_METERS, 'rhymed', scanner.weights, footPrice);
  const endHemistich = createVerseJudge(track);

  const isSound = remembering((verse: string) => {
    const [meter, sadr, ajuz, form] = verse.split('|');
    const { hemistichs } = scanner.scan({ sadr, ajuz, meter, form });
    return hemistichs.every(({ breaks }) => !breaks.length);
  });

  const startsOf = remembering((meter: string) =>
    track.filter(({ graph }) => graph.meter.id === meter),
  );
  const terrainOf = remembering((meter: string) => surveyTerrain(startsOf(meter)));

  /** The meters that a text can be put in, the most promising first. */
  function* prospectsOf(graph: Node, target: string, effort: number): Work<Prospect[]> {
    const outline = yield* within(0, 0.3, outlineOf(graph));
    const size = outline.reduce((sum, { edges }) => sum + edges.length, 0);
    const meters =
      target === 'auto' ? METERS_BY_PLIANCY.slice(0, Math.ceil(effort / size)) : [target];
    const share = 0.7 / meters.length;
    const prospects: Prospect[] = [];
    for (const [index, meter] of meters.entries()) {
      const work = lookAhead(outline, terrainOf(meter), guessClosing);
      const outlook = yield* within(0.3 + index * share, 0.3 + (index + 1) * share, work);
      const costs = startsOf(meter).map((start) =>
        costAhead(outlook.get(graph) as Float32Array, start, 0),
      );
      prospects.push({ meter, outlook, cost: Math.min(...costs) });
    }
    return prospects.filter(({ cost }) => cost < Infinity).sort(byCost);
  }

  function* bestDraft(
    graph: Node,
    words: Token[],
    { meter, outlook }: Prospect,
    bound: number,
  ): Work<Draft | undefined> {
    const drafts = yield* search({
      graph,
      starts: startsOf(meter).map((point) => ({ point, cost: 0 })),
      bound,
      ...(words.length > LONG_TEXT ? { beam: 30, width: 30 } : { beam: 80, width: 140 }),
      mostAdded: words.length / WORDS_PER_ADDED,
      mostLost: Math.floor(SHARE_REPLACEABLE * stemsOf(words).length),
      excessCost: 20,
      listsAll: false,
      outlook,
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

  /** The outlook ignores the limit on added words, so the first guess at a cost may prove too low. */
  function* draftIn(
    graph: Node,
    words: Token[],
    prospect: Prospect,
    bound: number,
  ): Work<Draft | undefined> {
    const hoped = Math.min(bound, 1.3 * prospect.cost + 8);
    const draft = yield* within(0, 0.5, bestDraft(graph, words, prospect, hoped));
    return draft || hoped === bound
      ? draft
      : yield* within(0.5, 1, bestDraft(graph, words, prospect, bound));
  }

  /** Each hemistich has to scan alone and in its verse. No later one ends where a refused one did. */
  function* passesScanner(draft: Draft, { meter, hemistichs }: Version): Work<boolean> {
    const lines = hemistichs.map(({ words }) => textOf(words));
    let passes = true;
    for (const [index, { step, earlier }] of hemistichEnds(draft).entries()) {
      const fitsVerse =
        hemistichs[index].half !== 'ajuz' ||
        isSound(`${meter}|${lines[index - 1]}|${lines[index]}|${earlier?.point.graph.form.id}`);
      if (step && !(fitsVerse && isSound(`${meter}|${lines[index]}`)))
        [passes, step.pauseCost] = [false, Infinity];
      yield index / lines.length;
    }
    return passes;
  }

  return function* compose(graph: Node, words: Token[], meter: string): Work<Version[]> {
    const effort = words.length > LONG_TEXT ? EFFORT.long : EFFORT.short;
    const prospects = yield* within(0, 0.5, prospectsOf(graph, meter, effort));
    const found: { version: Version; cost: number }[] = [];
    let bound = Infinity;
    for (let round = 0; round < MOST_SEARCHES && prospects.length; round++) {
      if (found.length >= MOST_VERSIONS && (meter !== 'auto' || prospects[0].cost > found[0].cost))
        break;
      const [start, end] = [round, round + 1].map((done) => 1 - 0.5 * 0.6 ** done);
      const draft = yield* within(start, end, draftIn(graph, words, prospects[0], bound));
      if (draft && barsStutter(draft)) continue;
      const version = draft && versionOf(draft);
      if (version && !(yield* within(end, end, passesScanner(draft, version)))) continue;
      if (!draft || meter === 'auto') prospects.shift();
      else shun(draft);
      if (!version || found.some((earlier) => plain(earlier.version) === plain(version))) continue;
      found.push({ version, cost: draft.cost });
      bound = 1.4 * found.sort(byCost)[0].cost + 6;
    }
    return found
      .filter(({ cost }) => cost <= bound)
      .slice(0, MOST_VERSIONS)
      .map(({ version }) => version);
  };
}

import type { Layout } from '../../meter/automaton';
import type { ScanRequest, VerseScan } from '../../meter/types';
import { validateHemistich } from '../../text/hemistich';
import type { Register } from '../register';
import { search, type Draft } from '../search/beam';
import { ANY_PAUSE, ANY_WORD, link, nodeAt, type Node } from '../search/graph';
import { createTrack, type FootPrice } from '../search/track';
import { markMoved, textOf } from '../search/transcript';
import type { Change, Suggestion, Work } from '../types';
import { remembering, within } from '../work';
import { classicalLeeway } from './classicalLeeway';
import type { Leeway } from './leeway';
import { layLine } from './lineGraph';
import { rank, type Candidate } from './ranking';
import { createTermReader } from './readTerms';
import { situationOf, type Situation } from './situation';
import { vernacularLeeway } from './vernacularLeeway';

/** Suggestions for the hemistich at `index` of a request's scan, best first. */
type Repairer = (request: ScanRequest, scan: VerseScan, index: number) => Work<Suggestion[]>;

const MOST_SUGGESTIONS = 5;
const MOST_RESCANS = 7;
/** A suggestion this much worse than the first, or than a plain one, would only pad the list. */
const WORST_GAP = 3.5;
const PLAIN_COST = 1.5;
const OTHER_FORM_COST = 2;
const LIMITS = {
  bound: 16,
  beam: 12,
  width: 100,
  mostAdded: 2,
  mostLost: 2,
  excessCost: Infinity,
  listsAll: true,
};

const footPrice: FootPrice = (cost) => 0.7 * Math.max(0, cost - 1.5);

/** A third suggestion of one kind, for the same words, says nothing new. */
function isNovel({ changes }: Candidate, chosen: Suggestion[]): boolean {
  const kindOf = (all: Change[]) => all.map(({ kind, from }) => kind + from).join();
  return chosen.filter((earlier) => kindOf(earlier.changes) === kindOf(changes)).length < 2;
}

/** The rest of the verse keeps its rhythm, and so settles the form and the last foot. */
function layFixed(from: Node, beats: string): Node {
  if (!beats) return from;
  const to = nodeAt(from.progress + 1);
  const sayings = [{ text: '', beats, next: ANY_WORD | ANY_PAUSE, cost: 0, mayStraddle: true }];
  link(from, to, [{ term: () => sayings, cost: 0 }]);
  return to;
}

function suggestionOf(
  { words, changes }: Candidate,
  { shared }: Situation,
  index: number,
): Suggestion {
  markMoved(words);
  const shown = words.map(({ text, isChanged }) => ({ text, isChanged }));
  if (shared) shown.splice(index ? 0 : shown.length, 0, { text: shared, isChanged: false });
  return { text: textOf(shown), words: shown, changes };
}

export function createRepairer({ isClassical, scanner, language }: Register): Repairer {
  const { mode, weights } = scanner;
  // A dialect word has many pronunciations, none of them much likelier than the rest.
  const reader = createTermReader(mode, weights, isClassical ? 0.8 : 0.5);
  const trackOf = remembering((layout: Layout) =>
    createTrack(mode.meters, layout, weights, footPrice),
  );

  function findWordings(
    situation: Situation,
    leeway: Leeway,
    { nearest }: VerseScan,
    isFormPinned: boolean,
  ): Work<Draft[]> {
    const { line, layout, pauses, beatsBefore, beatsAfter } = situation;
    const graph = nodeAt(0);
    const job = { words: line.words, leeway, reader, pauses, isVowelled: isClassical };
    layFixed(layLine(layFixed(graph, beatsBefore), job), beatsAfter);
    const starts = trackOf(layout)
      .filter((point) => point.graph.meter.id === nearest.id)
      .map((point) => ({ point, cost: point.graph.form.id === nearest.form ? 0 : OTHER_FORM_COST }))
      .filter(({ cost }) => !cost || !isFormPinned);
    return search({ graph, starts, ...LIMITS });
  }

  /** Whether scanning again, as the poet asked, shows the same meter and no new break. */
  function mends(text: string, request: ScanRequest, scan: VerseScan, index: number): boolean {
    if (!validateHemistich(text).ok) return false;
    const { meter, hemistichs } = scanner.scan({ ...request, [index ? 'ajuz' : 'sadr']: text });
    const mayBreak = (at: number) => at !== index && scan.hemistichs[at].breaks.length > 0;
    return (
      meter?.id === scan.nearest.id &&
      hemistichs.every(({ breaks }, at) => !breaks.length || mayBreak(at))
    );
  }

  return function* repair(request, scan, index) {
    if (!scan.hemistichs[index].breaks.length) return [];
    const situation = situationOf(scan, index, isClassical);
    const { line, rhymeCost } = situation;
    const leeway = yield* within(
      0,
      0.3,
      (isClassical ? classicalLeeway : vernacularLeeway)(line, language),
    );
    const drafts = yield* within(0.3, 0.5, findWordings(situation, leeway, scan, !!request.form));
    const candidates = yield* within(
      0.5,
      0.75,
      rank(drafts, { line, leeway, language, rhymeCost }),
    );
    const suggestions: Suggestion[] = [];
    let [rescans, worstCost] = [0, Infinity];
    for (const candidate of candidates) {
      if (rescans === MOST_RESCANS || suggestions.length === MOST_SUGGESTIONS) break;
      if (candidate.cost > worstCost || !isNovel(candidate, suggestions)) continue;
      const suggestion = suggestionOf(candidate, situation, index);
      if (mends(suggestion.text, request, scan, index)) {
        suggestions.push(suggestion);
        worstCost = Math.min(worstCost, Math.max(candidate.cost, PLAIN_COST) + WORST_GAP);
      }
      yield 0.75 + ++rescans / MOST_RESCANS / 4;
    }
    return suggestions;
  };
}

import type { Layout } from '../../meter/automaton';
import { mayRhyme } from '../../meter/junction';
import type { Mode } from '../../meter/mode';
import type { HemistichScan, Scanner, ScanRequest, VerseScan } from '../../meter/types';
import type { Weights } from '../../meter/weights';
import { markingOf, parseWord, parseWords } from '../../meter/words';
import { validateHemistich } from '../../text/hemistich';
import { stripMarks } from '../../text/marks';
import type { Language } from '../lexicon/language';
import { search } from '../search/beam';
import { ANY_PAUSE, ANY_WORD, link, Next, nodeAt, type Node } from '../search/graph';
import { createTrack } from '../search/track';
import { markMoved, textOf } from '../search/transcript';
import type { Change, Suggestion, Work } from '../types';
import { remembering, within } from '../work';
import { classicalLeeway } from './classicalLeeway';
import type { Line } from './leeway';
import { layLine } from './lineGraph';
import { rank, type Candidate } from './ranking';
import { createTermReader } from './readTerms';
import { vernacularLeeway } from './vernacularLeeway';

/** Suggestions for the hemistich at `index` of a request's scan, best first. */
export type Repairer = (request: ScanRequest, scan: VerseScan, index: number) => Work<Suggestion[]>;

export interface Register {
  isClassical: boolean;
  mode: Mode;
  weights: Weights;
  scanner: Scanner;
  language: Language;
}

const MOST_SUGGESTIONS = 5;
const MOST_RESCANS = 10;
/** A suggestion this much worse than the first would only pad the list. */
const WORST_GAP = 5;
const OTHER_FORM_COST = 2;
/** A lone hemistich may be an ʿajuz, whose rhyme matters. */
const LONE_RHYME_COST = 2;

const beatsOf = (pattern: string) => pattern.replace(/\//g, '1');
const isSame = (a: Change, b: Change) => a.kind === b.kind && a.from === b.from && a.to === b.to;

/** One that only adds to an earlier suggestion, or is a third of its kind, says nothing new. */
function isNovel({ changes }: Candidate, chosen: Suggestion[]): boolean {
  const kindOf = (all: Change[]) => all.map(({ kind, from }) => kind + from).join();
  return (
    !chosen.some((earlier) =>
      earlier.changes.every((one) => changes.some((other) => isSame(one, other))),
    ) && chosen.filter((earlier) => kindOf(earlier.changes) === kindOf(changes)).length < 2
  );
}

/** The marks that a reader needs: none on a particle, and no case ending. */
function lightlyMarked(word: string): string {
  if (stripMarks(word).length < 3) return stripMarks(word);
  return word.replace(/[\u064C-\u0650](?=ّ?$)|ْ|َ(?=ّ?[اىة])|ِ(?=ّ?ي)|ُ(?=ّ?و)/g, '');
}

export function createRepairer({
  isClassical,
  mode,
  weights,
  scanner,
  language,
}: Register): Repairer {
  const reader = createTermReader(mode, weights);
  const trackOf = remembering((layout: Layout) =>
    createTrack(mode.meters, layout, weights, (cost) => 0.7 * Math.max(0, cost - 1.5)),
  );

  /** The other hemistich keeps its rhythm, and so settles the form and the last foot. */
  function layPartner(from: Node, beats: string): Node {
    const to = nodeAt(from.progress + 1);
    const sayings = [{ text: '', beats, next: ANY_WORD | ANY_PAUSE, cost: 0, mayStraddle: true }];
    link(from, to, [{ term: () => sayings, cost: 0 }]);
    return to;
  }

  return function* repair(request, scan, index) {
    const own = scan.hemistichs[index];
    const partner: HemistichScan | undefined = scan.hemistichs[1 - index];
    if (!own.breaks.length) return [];
    const typed = own.text.split(' ');
    // The word of a tadwīr belongs to both hemistichs, and is left alone.
    const shared =
      scan.hasTadwir && typed.length > 1 ? own.words[index ? 0 : typed.length - 1] : undefined;
    const words = shared ? (index ? typed.slice(1) : typed.slice(0, -1)) : typed;
    const others = partner?.text.split(' ') ?? [];
    const kept = shared ? [shared.text] : [];
    const line: Line = {
      before: index ? [...others, ...kept] : [],
      words,
      after: index ? [] : [...kept, ...others],
    };
    const leeway = yield* within(
      0,
      0.3,
      (isClassical ? classicalLeeway : vernacularLeeway)(line, language),
    );

    const lastOf = (all: string[]) => parseWord(all[all.length - 1]);
    const isRhymed = !!partner && mayRhyme(lastOf(typed), lastOf(others));
    const track = trackOf(!partner ? 'line' : isRhymed ? 'rhymed' : 'verse');
    const heard =
      shared && !partner?.breaks.length
        ? partner?.words.map(({ pattern }) => pattern)
        : partner?.feet.map(({ expectedPattern }) => expectedPattern);
    const partnerBeats = beatsOf(
      (index ? [heard, shared?.pattern] : [shared?.pattern, heard]).flat().join(''),
    );
    const graph = nodeAt(0);
    const pauses = index ? Next.rhyme : partner && !isRhymed ? Next.caesura : ANY_PAUSE;
    const end = layLine(index ? layPartner(graph, partnerBeats) : graph, {
      words,
      leeway,
      reader,
      pauses,
      isVowelled: isClassical,
    });
    if (partner && !index) layPartner(end, partnerBeats);

    const { id, form } = scan.nearest;
    const starts = track.starts
      .filter(
        (point) => point.graph.meter.id === id && (!request.form || point.graph.form.id === form),
      )
      .map((point) => ({ point, cost: point.graph.form.id === form ? 0 : OTHER_FORM_COST }));
    const limits = { beam: 10, width: 120, mostAdded: 2, mostLost: 2, listsAll: true };
    const drafts = yield* within(0.3, 0.6, search({ graph, track, starts, ...limits }));
    const rhymeCost = !partner
      ? LONE_RHYME_COST
      : index || scan.hasTasri
        ? Infinity
        : isClassical
          ? 0
          : 2 * LONE_RHYME_COST;
    const candidates = yield* within(
      0.6,
      0.7,
      rank(drafts, line, shared && !index ? 0 : rhymeCost, language),
    );

    const isBare = markingOf(parseWords(own.text)) < 2;
    const suggestions: Suggestion[] = [];
    let [rescans, firstCost] = [0, Infinity];
    for (const candidate of candidates) {
      if (rescans >= MOST_RESCANS || suggestions.length === MOST_SUGGESTIONS) break;
      if (candidate.cost > firstCost + WORST_GAP || !isNovel(candidate, suggestions)) continue;
      markMoved(candidate.words);
      const shown = candidate.words.map(({ text, isChanged }) => ({
        text:
          isChanged &&
          isBare &&
          !candidate.changes.some(({ kind, to }) => kind === 'mark' && to === text) &&
          !typed.includes(text)
            ? text.split(' ').map(lightlyMarked).join(' ')
            : text,
        isChanged,
      }));
      shown.splice(
        index ? 0 : shown.length,
        0,
        ...kept.map((text) => ({ text, isChanged: false })),
      );
      const text = textOf(shown);
      if (!validateHemistich(text).ok) continue;
      const again = scanner.scan({ ...request, [index ? 'ajuz' : 'sadr']: text });
      const isMended =
        again.meter?.id === id &&
        again.hemistichs.every(
          ({ breaks }, at) => !breaks.length || (at !== index && partner?.breaks.length),
        );
      if (isMended) {
        suggestions.push({ text, words: shown, changes: candidate.changes });
        firstCost = Math.min(firstCost, candidate.cost);
      }
      yield 0.7 + (0.3 * ++rescans) / MOST_RESCANS;
    }
    return suggestions;
  };
}

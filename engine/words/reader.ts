/** Analysis by synthesis: cut the word, look its stem up, build each candidate and compare. */
import { FrameIndex, type PricedFrame } from './frames';
import { buildWord, type BuiltWord, lettersOf } from './grammar/build';
import { hasSlot } from './grammar/declension';
import { type Letter, writeLetters } from './grammar/spelling';
import type { Lexicon, StemMatch } from './lexicon';
import { keyOfLetters, mismatchCost, stemKey } from './typedWord';
import type { Lexeme } from './types';

interface Candidate {
  lexeme: Lexeme;
  frame: PricedFrame;
  cost: number;
}

export interface Parse extends Candidate {
  word: BuiltWord;
  letters: Letter[];
  /** The part of `cost` that is owed to how the word was typed. */
  typingCost: number;
}

const LONGEST_OPENING = 6;
const LONGEST_CLOSING = 8;
/** A word whose best known reading costs more than this may well be one the corpora lack. */
const DOUBTFUL_COST = 21;

/** A word at the edge of the beam still brings its other case endings, up to this much further. */
const CASE_SPREAD = 3;

/** A bare alif that starts a word is far likelier a waṣl than a question without its hamza. */
const BARE_QUESTION_ALIF = 4;

const byCost = (a: Candidate, b: Candidate) => a.cost - b.cost;

export class Reader {
  readonly frames: FrameIndex;

  constructor(readonly lexicon: Lexicon) {
    this.frames = new FrameIndex((choice) => lexicon.model.choiceCost(choice));
  }

  /** The parses that cost up to about `beam` more than the best, cheapest first. */
  parse(typed: Letter[], beam: number): Parse[] {
    const known = this.parseKnown(typed, beam);
    const best = known[0]?.cost ?? Infinity;
    if (best <= DOUBTFUL_COST) return known;
    const knownWords = new Set(known.map(({ letters }) => writeLetters(letters)));
    const isNew = ({ letters }: Parse) => !knownWords.has(writeLetters(letters));
    const all = known.concat(this.parseGuessed(typed, beam).filter(isNew)).sort(byCost);
    return all.filter(({ cost }) => cost <= all[0].cost + beam + CASE_SPREAD);
  }

  parseKnown(typed: Letter[], beam: number): Parse[] {
    return this.confirm(
      this.candidates(typed, (key) => this.lexicon.known(key)),
      typed,
      beam,
    );
  }

  parseGuessed(typed: Letter[], beam: number): Parse[] {
    return this.confirm(
      this.candidates(typed, (key) => this.lexicon.guessed(key)),
      typed,
      beam,
    );
  }

  costOf(lexeme: Lexeme, frame: PricedFrame): number {
    const usage = this.lexicon.model.usageCost(lexeme.id, frame.inflection.slot, frame.attachment);
    return lexeme.cost + frame.cost + usage;
  }

  private candidates(typed: Letter[], findStems: (key: string) => StemMatch[]): Candidate[] {
    const key = keyOfLetters(typed);
    const stemEnds: number[] = [];
    for (let end = key.length; end > 0 && key.length - end <= LONGEST_CLOSING; end--) {
      if (this.frames.closes(key.slice(end))) stemEnds.push(end);
    }
    const candidates: Candidate[] = [];
    for (let start = 0; start < key.length && start <= LONGEST_OPENING; start++) {
      const opening = key.slice(0, start);
      if (!this.frames.opens(opening)) continue;
      const stemsTo: StemMatch[][] = [];
      const find = (end: number) => (stemsTo[end] ??= findStems(stemKey(key.slice(start, end))));
      for (const end of stemEnds) {
        if (end <= start) break;
        const closing = key.slice(end);
        let stems = find(end);
        // One letter with a shadda may end the stem and start the ending: كُنَّا، بِتُّ، عَلَيَّ.
        if (closing === 'ي' || closing[0] === 'ن' || closing[0] === 'ت') {
          const isNew = (match: StemMatch) => !stems.some((other) => isSameStem(match, other));
          stems = stems.concat(find(end + 1).filter(isNew));
        }
        if (!stems.length) continue;
        const framesOf = this.frames.between(opening, closing);
        for (const { lexeme, kindIndex } of stems) {
          for (const frame of framesOf(kindIndex)) {
            const { kind, slot } = frame.inflection;
            if (kind === 'noun' && !hasSlot(lexeme, slot)) continue;
            candidates.push({ lexeme, frame, cost: this.costOf(lexeme, frame) });
          }
        }
      }
    }
    return candidates;
  }

  private confirm(candidates: Candidate[], typed: Letter[], beam: number): Parse[] {
    const parses: Parse[] = [];
    let limit = Infinity;
    for (const { lexeme, frame, cost } of candidates.sort(byCost)) {
      if (cost > limit + CASE_SPREAD) break;
      if (
        cost > limit &&
        !parses.some((other) => other.lexeme === lexeme && other.cost + CASE_SPREAD > cost)
      )
        continue;
      const word = buildWord(lexeme, frame);
      if (!word) continue;
      const letters = lettersOf(word);
      const hidesQuestion = frame.proclitics[0] === 'question' && typed[0].letter === 'ا';
      const typingCost = mismatchCost(typed, letters) + (hidesQuestion ? BARE_QUESTION_ALIF : 0);
      if (typingCost === Infinity) continue;
      if (parses.some((other) => other.lexeme === lexeme && isSameFrame(other.frame, frame)))
        continue;
      parses.push({ lexeme, frame, cost: cost + typingCost, word, letters, typingCost });
      limit = Math.min(limit, cost + typingCost + beam);
    }
    return parses.filter(({ cost }) => cost <= limit + CASE_SPREAD).sort(byCost);
  }
}

const isSameStem = (a: StemMatch, b: StemMatch) =>
  a.lexeme === b.lexeme && a.kindIndex === b.kindIndex;

const isSameFrame = (a: PricedFrame, b: PricedFrame) =>
  a.inflection === b.inflection && a.proclitics === b.proclitics && a.enclitics === b.enclitics;

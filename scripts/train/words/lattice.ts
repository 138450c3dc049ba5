/** Every parse of every corpus word, kept as numbers so that it can be reweighed many times. */
import { stripMarks } from '../../../engine/text/marks';
import { choicesOf, type PricedFrame } from '../../../engine/words/frames';
import { SLOT_COUNT } from '../../../engine/words/grammar/inflection';
import type { Parse, Reader } from '../../../engine/words/reader';
import { parseTyped } from '../../../engine/words/typedWord';
import type { Lexeme } from '../../../engine/words/types';
import { isWellVowelled } from './corpus';
import { type Entry, noUses } from './entries';
import { sum } from './estimate';

const BEAM = 8;
/** A word is not new for having lost a hamza, a shadda or its last vowel. */
const SMALL_SLIP = 4.5;
const CLEAR_SHARE = 0.4;

/** Only a vowelled word that no dictionary explains may vouch for a new pairing. */
function parseOrGuess(text: string, reader: Reader): Parse[] {
  const typed = parseTyped(text);
  const all = reader.parseKnown(typed, BEAM);
  // A word that is right as written must not count for another that it misspells.
  const closest = Math.min(...all.map(({ typingCost }) => typingCost));
  const known = all.filter(({ typingCost }) => typingCost <= closest + 1);
  if (!isWellVowelled(text) || closest < SMALL_SLIP) return known;
  return known.concat(reader.parseGuessed(typed, BEAM).filter(({ typingCost }) => !typingCost));
}

export class Lattice {
  private readonly words: { text: string; weight: number; start: number; end: number }[] = [];
  private readonly entries: Entry[] = [];
  private readonly frameIds: number[] = [];
  private readonly typingCosts: number[] = [];
  private readonly frames: PricedFrame[];

  constructor(
    corpus: Map<string, number>,
    reader: Reader,
    entryOf: (lexeme: Lexeme) => Entry | undefined,
  ) {
    const ids = new Map<PricedFrame, number>();
    for (const [text, weight] of corpus) {
      const start = this.entries.length;
      for (const { lexeme, frame, typingCost } of parseOrGuess(text, reader)) {
        const entry = entryOf(lexeme);
        if (!entry) continue;
        if (!ids.has(frame)) ids.set(frame, ids.size);
        this.entries.push(entry);
        this.frameIds.push(ids.get(frame)!);
        this.typingCosts.push(typingCost);
      }
      if (this.entries.length > start)
        this.words.push({ text, weight, start, end: this.entries.length });
    }
    this.frames = [...ids.keys()];
  }

  /**
   * Shares each word among its parses by their present costs and recounts `entries`. Returns the
   * count of each choice, and the vowelled words that clearly belong to each entry new to us.
   */
  recount(entries: Entry[], choiceCosts: Map<string, number>) {
    for (const entry of entries) Object.assign(entry, { count: 0, uses: noUses() });
    const choices = this.frames.map(choicesOf);
    const frameCosts = choices.map((names) => sum(names.map((name) => choiceCosts.get(name) ?? 0)));
    const frameCounts = new Float64Array(this.frames.length);
    const witnesses = new Map<Entry, Set<string>>();
    const odds: number[] = [];
    for (const { text, weight, start, end } of this.words) {
      let total = 0;
      for (let i = start; i < end; i++) {
        const { costs } = this.entries[i];
        const { inflection, attachment } = this.frames[this.frameIds[i]];
        const ownCost = costs[0] + costs[1 + inflection.slot] + costs[1 + SLOT_COUNT + attachment];
        total += odds[i - start] = Math.exp(
          -ownCost - frameCosts[this.frameIds[i]] - this.typingCosts[i],
        );
      }
      for (let i = start; i < end && total > 0; i++) {
        const entry = this.entries[i];
        const { inflection, attachment } = this.frames[this.frameIds[i]];
        const share = odds[i - start] / total;
        entry.count += share * weight;
        entry.uses[inflection.slot] += share * weight;
        entry.uses[SLOT_COUNT + attachment] += share * weight;
        frameCounts[this.frameIds[i]] += share * weight;
        if (!entry.prior && share > CLEAR_SHARE) {
          witnesses.set(entry, (witnesses.get(entry) ?? new Set<string>()).add(stripMarks(text)));
        }
      }
    }
    const choiceCounts = new Map<string, number>();
    choices.forEach((names, id) => {
      for (const name of names)
        choiceCounts.set(name, (choiceCounts.get(name) ?? 0) + frameCounts[id]);
    });
    return { choiceCounts, witnesses };
  }
}

import { CHAIN_MASKS, EMBEDDED_HISTORY, hashedRow, letterFeatures, wordFeatures } from './features';
import { mix } from './hash';
import type { Choice, Place } from './mode';
import { toCosts } from './softmax';
import { MAX_SOUNDS } from './sounds';
import type { Weights } from './weights';

export const HIDDEN_UNITS = 32;
/** A word's last letters each have output weights of their own; the rest share one set. */
export const OUTPUT_SETS = 4;

/** What one step of each table is worth. */
export const MEMORY_UNIT = 1 / 32;
export const EMBEDDING_UNIT = 1 / 48;
export const OUTPUT_UNIT = 1 / 48;

const zeros = () => Array.from({ length: HIDDEN_UNITS }, () => 0);

/**
 * Prices a letter's sounds. Hashed weights remember words and spellings, and one hidden layer
 * generalises to new ones. The public fields describe the last call, for the trainer.
 */
export class Network {
  wordRows: number[] = [];
  letterRows: number[] = [];
  historyRow = 0;
  slots: number[] = [];
  outputSet = 0;
  readonly hidden = zeros();

  private chained: number[] = [];
  private plainCount = 0;
  private readonly blank = zeros();
  private readonly wordSum = zeros();
  private readonly letterSum = zeros();
  private readonly rowCount: number;
  private readonly slotCount: number;

  constructor(private readonly weights: Weights) {
    this.rowCount = weights.embeddings.length / HIDDEN_UNITS;
    this.slotCount = weights.memory.length - MAX_SOUNDS;
  }

  enterWord(place: Place): void {
    this.wordRows = wordFeatures(place).map((hash) => hashedRow(hash, this.rowCount));
    this.addRows(this.wordSum, this.blank, this.wordRows);
  }

  enterLetter(place: Place, index: number): void {
    const { plain, chained, rows } = letterFeatures(place, index);
    this.slots = plain.map((hash) => hash % this.slotCount);
    this.plainCount = plain.length;
    this.chained = chained;
    this.letterRows = rows;
    this.outputSet = Math.min(place.word.letters.length - 1 - index, OUTPUT_SETS - 1);
    this.addRows(this.letterSum, this.wordSum, rows);
  }

  /** The cost of each choice, given the word's earlier sounds packed into `history`. */
  price(choices: Choice[], history: number): number[] {
    const { slots, chained, plainCount, slotCount, hidden, letterSum } = this;
    const { memory, embeddings, outputs } = this.weights;
    for (let i = 0; i < chained.length; i++) {
      slots[plainCount + i] = mix(chained[i], history & CHAIN_MASKS[i]) % slotCount;
    }
    this.historyRow = hashedRow(mix(0, history & EMBEDDED_HISTORY), this.rowCount);
    for (let unit = 0, at = this.historyRow * HIDDEN_UNITS; unit < HIDDEN_UNITS; unit++) {
      const sum = letterSum[unit] + embeddings[at++];
      hidden[unit] = sum > 0 ? sum : 0;
    }

    const scores: number[] = [];
    for (let i = 0; i < choices.length; i++) {
      const { id } = choices[i].sound;
      let remembered = 0;
      for (let slot = 0; slot < slots.length; slot++) remembered += memory[slots[slot] + id];
      let inferred = 0;
      let at = (this.outputSet * MAX_SOUNDS + id) * HIDDEN_UNITS;
      for (let unit = 0; unit < HIDDEN_UNITS; unit++) inferred += hidden[unit] * outputs[at++];
      scores.push(
        remembered * MEMORY_UNIT + inferred * EMBEDDING_UNIT * OUTPUT_UNIT - choices[i].cost,
      );
    }
    return toCosts(scores);
  }

  private addRows(sum: number[], base: number[], rows: number[]): void {
    const { embeddings } = this.weights;
    for (let i = 0; i < rows.length; i++) {
      const source = i ? sum : base;
      let at = rows[i] * HIDDEN_UNITS;
      for (let unit = 0; unit < HIDDEN_UNITS; unit++) sum[unit] = source[unit] + embeddings[at++];
    }
  }
}

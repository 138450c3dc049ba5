/** Reads assets/engine/words.bin in place. scripts/train/words/pack.ts writes it. */
import { ATTACHMENT_COUNT } from './frames';
import { SLOT_COUNT } from './grammar/inflection';
import { PATTERNS } from './grammar/patterns';
import type { Lexeme } from './types';

/** Costs are stored as bytes, in eighths of a nat. */
export const COST_STEPS = 8;
/** A record's costs: its own, then one for each slot, then one for each attachment. */
export const COSTS_PER_RECORD = 1 + SLOT_COUNT + ATTACHMENT_COUNT;
/** The digits stand for any sound radical, in the records that price a pattern for new roots. */
const ROOT_ALPHABET = ' ءبتثجحخدذرزسشصضطظعغفقكلمنهوي1234';
const BITS_PER_RADICAL = 6;
export const NO_PATTERN = 0xffff;
/** A stem's index entry holds its record above its stem kind. */
export const KIND_BITS = 3;

/** What an index key names, besides a stem. */
export const KeyPrefix = { root: '√', choice: '@', listed: '#' };

/** 32-bit FNV-1a. */
export function hashKey(key: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < key.length; i++) hash = Math.imul(hash ^ key.charCodeAt(i), 0x01000193);
  return hash >>> 0;
}

export const packRoot = (root: string) =>
  [...root].reduceRight(
    (packed, radical) => (packed << BITS_PER_RADICAL) | ROOT_ALPHABET.indexOf(radical),
    0,
  );

const HEADER_BYTES = 8;
export const modelSize = (entryCount: number, recordCount: number) =>
  HEADER_BYTES + entryCount * 8 + recordCount * (12 + COSTS_PER_RECORD);

/** Views of the columns, which follow the two counts at the start of the bytes. */
export function modelColumns({ buffer, byteOffset }: Uint8Array) {
  const [entryCount, recordCount] = new Uint32Array(buffer, byteOffset, 2);
  let offset = byteOffset + HEADER_BYTES;
  const take = (bytes: number) => (offset += bytes) - bytes;
  return {
    /** Sorted hashes of the index keys, and the value beside each. */
    hashes: new Uint32Array(buffer, take(entryCount * 4), entryCount),
    values: new Uint32Array(buffer, take(entryCount * 4), entryCount),
    /** Records of one root are neighbours. */
    roots: new Uint32Array(buffer, take(recordCount * 4), recordCount),
    /** The record that a plural or feminine is a form of, or -1. */
    baseIds: new Int32Array(buffer, take(recordCount * 4), recordCount),
    patterns: new Uint16Array(buffer, take(recordCount * 2), recordCount),
    traits: new Uint16Array(buffer, take(recordCount * 2), recordCount),
    costs: new Uint8Array(buffer, offset, recordCount * COSTS_PER_RECORD),
  };
}

function firstAtLeast(sorted: Uint32Array, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

const UNSEEN_CHOICE_COST = 12;
const MOST_CACHED_LEXEMES = 20_000;

export class WordModel {
  private readonly columns: ReturnType<typeof modelColumns>;
  private readonly lexemes = new Map<number, Lexeme>();

  constructor(bytes: Uint8Array) {
    this.columns = modelColumns(bytes);
  }

  lookUp(key: string): number[] {
    const { hashes, values } = this.columns;
    const hash = hashKey(key);
    const found: number[] = [];
    for (let at = firstAtLeast(hashes, hash); hashes[at] === hash; at++) found.push(values[at]);
    return found;
  }

  /** The cost of meeting this root at all; undefined when it is no known root. */
  rootCost(root: string): number | undefined {
    return this.storedCost(KeyPrefix.root + root);
  }

  choiceCost(choice: string): number {
    return this.storedCost(KeyPrefix.choice + choice) ?? UNSEEN_CHOICE_COST;
  }

  /** The cost of a record's word being used in this slot and with this attachment. */
  usageCost(id: number, slot: number, attachment: number): number {
    const { costs } = this.columns;
    const at = id * COSTS_PER_RECORD + 1;
    return (costs[at + slot] + costs[at + SLOT_COUNT + attachment]) / COST_STEPS;
  }

  lexeme(id: number): Lexeme {
    let lexeme = this.lexemes.get(id);
    if (!lexeme) {
      if (this.lexemes.size >= MOST_CACHED_LEXEMES) this.lexemes.clear();
      this.lexemes.set(id, (lexeme = this.readLexeme(id)));
    }
    return lexeme;
  }

  /** Every lexeme of a root. */
  family(root: string): Lexeme[] {
    const { roots } = this.columns;
    const packed = packRoot(root);
    const family: Lexeme[] = [];
    for (let id = firstAtLeast(roots, packed); roots[id] === packed; id++)
      family.push(this.lexeme(id));
    return family;
  }

  private storedCost(key: string): number | undefined {
    const [steps] = this.lookUp(key);
    return steps === undefined ? undefined : steps / COST_STEPS;
  }

  private readLexeme(id: number): Lexeme {
    const { roots, patterns, traits, baseIds, costs } = this.columns;
    let root = '';
    for (let packed = roots[id]; packed; packed >>>= BITS_PER_RADICAL) {
      root += ROOT_ALPHABET[packed % (1 << BITS_PER_RADICAL)];
    }
    return {
      id,
      root,
      pattern: PATTERNS[patterns[id]],
      listed: undefined,
      traits: traits[id],
      baseId: baseIds[id],
      cost: costs[id * COSTS_PER_RECORD] / COST_STEPS,
    };
  }
}

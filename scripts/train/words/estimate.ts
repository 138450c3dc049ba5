/** Turns counts into costs. */
import { NounSlot } from '../../../engine/words/grammar/declension';
import { SLOT_COUNT } from '../../../engine/words/grammar/inflection';
import { groupBy } from '../../../engine/words/groupBy';
import { wordClassOf } from '../../../engine/words/lexemes';
import { Trait } from '../../../engine/words/types';
import { type Entry, pairingOf } from './entries';

const MODERN_WEIGHT = 0.25;
/** How many uses a word needs before its own habits outweigh those of words like it. */
const HABIT_STRENGTH = 6;
const NEVER = 30;
/** Counts cannot part two homographs, so the one that we gloss as common is favoured. */
const UNGLOSSED_COST = 0.4;

const hasMeaning = ({ lexeme, isGlossed, base }: Entry) =>
  lexeme.listed || isGlossed || base?.isGlossed;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const hasFeminine = ({ lexeme }: Entry) =>
  (lexeme.traits & (Trait.adjective | Trait.human)) !== 0 ||
  !!lexeme.pattern?.kind.endsWith('Participle');

/** First guesses at a word's uses, by slot and then by attachment. */
function expectedUses(entry: Entry): number[] {
  if (wordClassOf(entry.lexeme) === 'verb') {
    return entry.takesObject ? [45, 5, 40, 5, 5, 0, 75, 0, 25] : [50, 0.5, 44, 0.5, 5, 0, 98, 0, 2];
  }
  if (entry.lexeme.traits & Trait.ta) return [0, 80, 0, 3, 0, 17, 45, 35, 20];
  return hasFeminine(entry)
    ? [60, 22, 2, 1, 10, 5, 55, 35, 10]
    : [93, 1, 2, 0.1, 0.1, 3, 45, 35, 20];
}

function normalise(uses: number[]): number[] {
  const slots = sum(uses.slice(0, SLOT_COUNT));
  const attachments = sum(uses.slice(SLOT_COUNT));
  return uses.map((count, index) => count / (index < SLOT_COUNT ? slots : attachments));
}

function likeness(entry: Entry): string[] {
  const { pattern, traits } = entry.lexeme;
  const shared = traits & (Trait.ta | Trait.nisba | Trait.human);
  return [`${wordClassOf(entry.lexeme)} ${pattern?.kind} ${shared} ${entry.takesObject}`];
}

/** The lemma list counts a noun with its plurals; the corpora tell which plural is the usual one. */
function modernShares(entries: Entry[]): number[] {
  return entries.map(({ base, count, prior, modernShare }) =>
    base?.count
      ? Math.min(2 * modernShare, (base.modernShare * (count + prior)) / (base.count + base.prior))
      : modernShare,
  );
}

export function priceEntries(entries: Entry[]): void {
  const total = sum(entries.map(({ count, prior }) => count + prior));
  const modern = modernShares(entries);
  const modernTotal = sum(modern);
  entries.forEach((entry, index) => {
    const share =
      (1 - MODERN_WEIGHT) * ((entry.count + entry.prior) / total) +
      MODERN_WEIGHT * (modern[index] / modernTotal);
    entry.costs = [-Math.log(share) + (hasMeaning(entry) ? 0 : UNGLOSSED_COST)];
  });
  for (const alike of groupBy(entries, likeness).values()) {
    const habits = normalise(
      expectedUses(alike[0]).map(
        (guess, index) =>
          guess + sum(alike.map(({ uses, count }) => uses[index] / (count + HABIT_STRENGTH))),
      ),
    );
    for (const entry of alike) {
      const shares = normalise(
        entry.uses.map((count, index) => count + HABIT_STRENGTH * habits[index]),
      );
      entry.costs.push(...shares.map((share) => Math.min(NEVER, -Math.log(share))));
    }
  }
  // مكتبة is a word of its own, not the feminine of مكتب.
  const dictionary = new Set(
    entries.filter(({ prior }) => prior).map(({ lexeme }) => pairingOf(lexeme)),
  );
  for (const entry of entries) {
    const { lexeme, costs } = entry;
    if (lexeme.traits & Trait.ta || wordClassOf(lexeme) === 'verb' || hasFeminine(entry)) continue;
    if (dictionary.has(pairingOf({ ...lexeme, traits: lexeme.traits | Trait.ta }))) {
      costs[1 + NounSlot.ta] = costs[1 + NounSlot.taDual] = NEVER;
    }
  }
}

/** The cost of each `context>outcome` choice among the outcomes of its context. */
export function priceChoices(counts: Map<string, number>): Map<string, number> {
  const costs = new Map<string, number>();
  for (const rivals of groupBy(counts, ([choice]) => [choice.split('>')[0]]).values()) {
    const total = sum(rivals.map(([, count]) => count + 0.5));
    for (const [choice, count] of rivals) costs.set(choice, -Math.log((count + 0.5) / total));
  }
  return costs;
}

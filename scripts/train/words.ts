/** Learns how often each root takes each pattern, by expectation-maximisation over the corpora. */
import { writeFileSync } from 'node:fs';
import { listedLexemes } from '../../engine/words/lists/listedLexemes';
import { Morphology } from '../../engine/words/morphology';
import { type Lexeme, Trait } from '../../engine/words/types';
import { corpusWords } from './words/corpus';
import { type Entry, newEntry, newLexeme, pairingOf } from './words/entries';
import { priceChoices, priceEntries } from './words/estimate';
import { firstChoiceCosts } from './words/firstChoices';
import { Lattice } from './words/lattice';
import { readDictionaryRoots } from './words/lemmaRows';
import { openPatterns, priceRoots } from './words/newPairings';
import { linkNewPlurals } from './words/newPlurals';
import { packModel } from './words/pack';
import { seedEntries } from './words/seeds';

const ROUNDS = 4;
const LISTED_PRIOR = 3;
/** A pairing that no dictionary gave is kept when this many different vowelled words show it. */
const FEWEST_WITNESSES = 2;
/** A dictionary's pairing is kept only if some corpus shows it or we gloss it. */
const SMALLEST_COUNT = 0.1;
const SMALLEST_MODERN_SHARE = 1e-9;

export function trainWords(dataDir: string): void {
  const dictionaryRoots = readDictionaryRoots(dataDir);
  const listed = listedLexemes().map((lexeme) => newEntry(lexeme, LISTED_PRIOR));
  const nameless = newEntry(newLexeme('', undefined, Trait.adjective), LISTED_PRIOR);
  let entries = [nameless, ...listed, ...seedEntries(dataDir, dictionaryRoots, listed)];
  let choiceCosts = firstChoiceCosts();
  const pack = () =>
    packModel(
      [...entries, ...openPatterns(entries)],
      priceRoots(entries, dictionaryRoots),
      choiceCosts,
    );
  priceEntries(entries);

  const first = pack();
  const guesses = new Map<string, Entry>();
  const entryOf = (lexeme: Lexeme) => {
    const record = first.records[lexeme.id];
    if (!(lexeme.traits & Trait.guessed)) return record;
    if (!lexeme.pattern) return undefined;
    const pairing = pairingOf(lexeme);
    if (!guesses.has(pairing)) {
      const found = newLexeme(lexeme.root, lexeme.pattern, lexeme.traits & ~Trait.guessed);
      guesses.set(pairing, {
        ...newEntry(found, 0),
        costs: [lexeme.cost, ...record.costs.slice(1)],
      });
    }
    return guesses.get(pairing);
  };
  const lattice = new Lattice(corpusWords(dataDir), new Morphology(first.bytes).reader, entryOf);

  const improve = () => {
    let witnesses = new Map<Entry, Set<string>>();
    for (let round = 0; round < ROUNDS; round++) {
      const counted = lattice.recount(entries, choiceCosts);
      witnesses = counted.witnesses;
      choiceCosts = priceChoices(counted.choiceCounts);
      priceEntries(entries);
    }
    return witnesses;
  };
  entries = [...entries, ...guesses.values()];
  const witnesses = improve();
  const isShown = (entry: Entry) =>
    entry.prior > 0 || (witnesses.get(entry)?.size ?? 0) >= FEWEST_WITNESSES;
  for (const entry of entries) if (!isShown(entry)) entry.costs[0] = Infinity;
  entries = entries.filter(isShown);
  improve();
  linkNewPlurals(entries);

  const isMet = ({ lexeme, count, modernShare, isGlossed }: Entry) =>
    isGlossed || !lexeme.pattern || count >= SMALLEST_COUNT || modernShare >= SMALLEST_MODERN_SHARE;
  const bases = new Set(entries.filter(isMet).map(({ base }) => base));
  entries = entries.filter((entry) => isMet(entry) || bases.has(entry));
  const { bytes } = pack();
  writeFileSync('assets/engine/words.bin', bytes);
  const discovered = entries.filter(({ prior }) => !prior).length;
  console.log(
    `words: ${entries.length} pairings, ${discovered} from the corpora alone, ${bytes.length} bytes`,
  );
}

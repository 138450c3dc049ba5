/** Gathers parses into the few alternatives that a reader would call different. */
import { isBrokenPlural } from '../grammar/declension';
import type { Letter } from '../grammar/spelling';
import { groupBy } from '../groupBy';
import type { Parse } from '../reader';

const MOST_ALTERNATIVES = 5;
/** How much less likely than the best, in nats, an alternative may be; more if its root is new. */
const SAME_ROOT_MARGIN = 4;
export const NEW_ROOT_MARGIN = 5.5;

export interface Alternative {
  best: Parse;
  /** Its letters, without a vowel on which its parses differ. */
  letters: Letter[];
  odds: number;
}

const sameList = (
  a: readonly string[],
  b: readonly string[],
  same: (x: string, y: string) => boolean,
) => a.length === b.length && a.every((sounds, index) => same(sounds, b[index]));

const unvowelled = (sounds: string) => sounds.replace(/[aiu]$/, '');
const sameButLastVowel = (a: string, b: string) => a === b || unvowelled(a) === unvowelled(b);

const samePronoun = (a: string, b: string) => a === b || a + b === 'kaki' || a + b === 'kika';

/** Parses that differ only in case, mood or a last vowel are one alternative, as are homographs. */
function areAlike(a: Parse, b: Parse): boolean {
  const { kind, slot } = a.frame.inflection;
  if (a.lexeme.root !== b.lexeme.root || kind !== b.frame.inflection.kind) return false;
  if (a.lexeme.listed?.name !== b.lexeme.listed?.name || slot !== b.frame.inflection.slot)
    return false;
  return (
    (kind === 'particle' || a.word.stem.sounds === b.word.stem.sounds) &&
    isBrokenPlural(a.lexeme) === isBrokenPlural(b.lexeme) &&
    (kind === 'noun' || sameButLastVowel(a.word.ending, b.word.ending)) &&
    sameList(a.word.proclitics, b.word.proclitics, sameButLastVowel) &&
    sameList(a.frame.enclitics, b.frame.enclitics, samePronoun)
  );
}

function gather(parses: Parse[]): Parse[][] {
  const groups: Parse[][] = [];
  for (const parse of parses) {
    const group = groups.find((others) => areAlike(others[0], parse));
    if (group) group.push(parse);
    else groups.push([parse]);
  }
  return groups;
}

function toAlternative(parses: Parse[]): Alternative {
  const [best] = parses;
  const rivals = parses.filter(({ frame }) => frame.proclitics === best.frame.proclitics);
  // The vowellings of a function word differ inside it too (وَهُوَ، وَهْوَ); the first stands for all.
  const firstDoubtful =
    best.lexeme.listed?.particle && !best.frame.enclitics.length ? best.letters.length - 1 : 0;
  const letters = best.letters.map((letter, index) => {
    const differing = rivals.filter((parse) => parse.letters[index]?.vowel !== letter.vowel);
    if (!differing.length || index < firstDoubtful) return letter;
    const onlyInTanwin = differing.every(
      (parse) => parse.letters[index]?.vowel[0] === letter.vowel[0],
    );
    return {
      ...letter,
      vowel: onlyInTanwin && index < best.letters.length - 1 ? letter.vowel[0] : '',
    };
  });
  return { best, letters, odds: parses.reduce((sum, { cost }) => sum + Math.exp(-cost), 0) };
}

/** At most five alternatives, the best of the likeliest root first. `parses` come cheapest first. */
export function alternativesOf(parses: Parse[]): Alternative[] {
  const all = gather(parses)
    .map(toAlternative)
    .sort((a, b) => b.odds - a.odds);
  const total = (group: Alternative[]) => group.reduce((sum, { odds }) => sum + odds, 0);
  const [first, ...otherLeaders] = [...groupBy(all, ({ best }) => [best.lexeme.root]).values()]
    .sort((a, b) => total(b) - total(a))
    .map(([leader]) => leader);
  if (!first) return [];
  const within = (margin: number) => (other: Alternative) =>
    other.odds > first.odds * Math.exp(other.best.typingCost - first.best.typingCost - margin);
  // The three likeliest come first; after them, a new root is worth more than another vowelling.
  const chosen = [
    ...new Set([
      first,
      ...all.slice(0, 3).filter(within(SAME_ROOT_MARGIN)),
      ...otherLeaders.filter(within(NEW_ROOT_MARGIN)),
      ...all.filter(within(SAME_ROOT_MARGIN)),
    ]),
  ];
  return [first, ...chosen.slice(1, MOST_ALTERNATIVES).sort((a, b) => b.odds - a.odds)];
}

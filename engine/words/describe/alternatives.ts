/** Gathers parses into the few alternatives that a reader would call different. */
import type { Letter } from '../grammar/spelling';
import { groupBy } from '../groupBy';
import type { Parse } from '../reader';

const MOST_ALTERNATIVES = 5;
/** How much less likely than the best, in nats, an alternative may be; more if its root is new. */
const SAME_ROOT_MARGIN = 5;
export const NEW_ROOT_MARGIN = 8;

export interface Alternative {
  best: Parse;
  /** Its letters, without a vowel on which its parses differ. */
  letters: Letter[];
  odds: number;
}

/** Parses that differ only in case, mood or the last vowel share a key, as do homographs. */
function keyOf({ lexeme, frame, word }: Parse): string[] {
  const { kind, slot } = frame.inflection;
  const isSubjectTa = kind.startsWith('past') && /^t.$/.test(word.ending);
  const ending = kind === 'noun' ? slot : word.ending.replace(/[aiu]/g, '') + isSubjectTa;
  const proclitics = word.proclitics.map((sounds) => sounds[0]);
  const enclitics = frame.enclitics.map((enclitic) => (enclitic === 'ki' ? 'ka' : enclitic));
  const identity = lexeme.listed?.name ?? lexeme.pattern?.kind === 'plural';
  return [
    `${lexeme.root} ${identity} ${kind} ${word.stem.sounds} ${ending} ${proclitics} ${enclitics}`,
  ];
}

function toAlternative(parses: Parse[]): Alternative {
  const [best] = parses;
  const letters = best.letters.map((letter, index) =>
    parses.every((parse) => parse.letters[index]?.vowel === letter.vowel)
      ? letter
      : { ...letter, vowel: '' },
  );
  return { best, letters, odds: parses.reduce((sum, { cost }) => sum + Math.exp(-cost), 0) };
}

/** At most five alternatives, the best of the likeliest root first. `parses` come cheapest first. */
export function alternativesOf(parses: Parse[]): Alternative[] {
  const all = [...groupBy(parses, keyOf).values()]
    .map(toAlternative)
    .sort((a, b) => b.odds - a.odds);
  const total = (group: Alternative[]) => group.reduce((sum, { odds }) => sum + odds, 0);
  const [first, ...otherLeaders] = [...groupBy(all, ({ best }) => [best.lexeme.root]).values()]
    .sort((a, b) => total(b) - total(a))
    .map(([leader]) => leader);
  if (!first) return [];
  const within = (margin: number) => (other: Alternative) =>
    other.odds > first.odds * Math.exp(-margin);
  const chosen = [
    ...new Set([
      first,
      ...all.slice(0, 2).filter(within(SAME_ROOT_MARGIN)),
      ...otherLeaders.filter(within(NEW_ROOT_MARGIN)),
      ...all.filter(within(SAME_ROOT_MARGIN)),
    ]),
  ];
  return [first, ...chosen.slice(1, MOST_ALTERNATIVES).sort((a, b) => b.odds - a.odds)];
}

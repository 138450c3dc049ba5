import { DAMMA, FATHA, KASRA, stripMarks } from '../../text/marks';
import type { Enclitic } from '../grammar/clitics';
import { toSounds } from '../grammar/sounds';
import { type GrammaticalNumber, type Lexeme, type ListedWord, Trait } from '../types';
import { IRREGULAR_NOUNS } from './irregularNouns';
import { LOANWORDS } from './loanwords';
import { NAMES } from './names';
import { PARTICLES } from './particles';
import { PRONOUNS } from './pronouns';

/** A list's rows, each with the cells of the # line above it. */
function rowsOf(list: string): { cells: string[]; heading: string[] }[] {
  let heading: string[] = [];
  return list
    .trim()
    .split('\n')
    .flatMap((line) => {
      if (line[0] !== '#') return [{ cells: line.split('|'), heading }];
      heading = line.slice(1).split('|');
      return [];
    });
}

function listedLexeme(
  word: string,
  details: Omit<ListedWord, 'name' | 'sounds'> & { name?: string },
  traits = 0,
  root = '',
): Lexeme {
  const whole = toSounds(word);
  const sounds = details.particle ? whole : whole.replace(/a?H$/, '');
  const listed = { name: `${word} ${details.label}`, sounds, ...details };
  const ta = sounds === whole ? 0 : Trait.ta;
  return { id: -1, root, pattern: undefined, listed, traits: traits | ta, baseId: -1, cost: 0 };
}

function functionWords(): Lexeme[] {
  return rowsOf(PARTICLES.trimEnd() + PRONOUNS).flatMap(({ cells, heading: [label, governed] }) => {
    const [head, meaning, host, speaker = 'ي'] = cells;
    const [word, root] = head.split('=');
    const firstPerson = speaker.split(' ').map((form): Enclitic => (form === 'ي' ? 'i' : 'ni'));
    return (word.endsWith('~') ? [KASRA, DAMMA, FATHA] : [KASRA]).map((vowel) => {
      const particle = {
        afterPreposition: !!governed && vowel === KASRA,
        host: host && toSounds(host.replace('~', vowel)),
        firstPerson,
      };
      const details = { name: `${stripMarks(word)} ${meaning}`, label, meaning, particle };
      return listedLexeme(word.replace('~', vowel), details, 0, root);
    });
  });
}

/** The label of a plural that has a sound plural's ending on an irregular stem. */
function soundPluralLabel(wazn: string): string {
  if (wazn.endsWith('ات')) return 'جمع مؤنث سالم';
  return /[وي]ن$/.test(wazn) ? 'ملحق بجمع المذكر السالم' : '';
}

function irregularNouns(): Lexeme[] {
  return rowsOf(IRREGULAR_NOUNS).map(({ cells, heading }) => {
    const [word, root, wazn, meaning, note, singular] = cells;
    const names = heading[0].split(' ');
    const traits = names.reduce((bits, name) => bits | Trait[name as keyof typeof Trait], 0);
    const onlyNumber = names.find(
      (name): name is GrammaticalNumber => name === 'dual' || name === 'plural',
    );
    return listedLexeme(
      word,
      { label: soundPluralLabel(wazn), meaning, wazn, note, singular, onlyNumber },
      traits,
      root,
    );
  });
}

function loanwords(): Lexeme[] {
  return rowsOf(LOANWORDS).flatMap(({ cells: [word, meaning, plural] }) => {
    const details = { label: 'اسم معرَّب', meaning };
    const singular = listedLexeme(word, details);
    if (!plural) return [singular];
    const isLongestPlural = /aا.iي?.$/.test(toSounds(plural));
    return [
      singular,
      listedLexeme(plural, { ...details, singular: word }, isLongestPlural ? Trait.diptote : 0),
    ];
  });
}

function names(): Lexeme[] {
  return rowsOf(NAMES).flatMap(({ cells: [meaning, words] }) =>
    words
      .split(' ')
      .map((word) => listedLexeme(word, { label: 'اسم علم', meaning }, Trait.name | Trait.diptote)),
  );
}

/** Every word of the written lists, not yet priced by the model. */
export const listedLexemes = () => [
  ...functionWords(),
  ...irregularNouns(),
  ...loanwords(),
  ...names(),
];

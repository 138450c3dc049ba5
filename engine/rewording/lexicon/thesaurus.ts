/** Reads assets/lexicon/thesaurus*.txt, whose format docs/rewording.md gives. */
import { foldSpelling } from '../../text/fold';
import { groupBy } from '../../words/groupBy';
import { remembering } from '../work';

type SetClass = 'noun' | 'adj' | 'verb' | 'fixed';

export interface Member {
  /** The dictionary form, and then a noun's plurals or a verb's present. */
  forms: string[];
  isFeminine: boolean;
  /** False where the word's commonest sense is another, so that it may only be put in. */
  isReplaceable: boolean;
  /** Set on an adjective that suits only people, or only things. */
  suitsPeople: boolean | undefined;
}

/** A set in which a word was found, and where. */
export interface Entry {
  setClass: SetClass;
  member: Member;
  formIndex: number;
  others: Member[];
}

/** The entries of a word or phrase, whatever its marks. */
export type Thesaurus = (text: string) => Entry[];

const SIGNS = /[>*@%]/g;

function parseMember(cell: string): Member {
  const forms = cell.replace(SIGNS, '').split('/');
  return {
    forms,
    isFeminine: /\*|^[^/ ]*ة([/ ]|$)/.test(cell),
    isReplaceable: cell[0] !== '>',
    suitsPeople: /[@%]/.test(cell) ? cell.includes('@') : undefined,
  };
}

export function openThesaurus(file: string): Thesaurus {
  const lines = file.split('\n');
  const keys = foldSpelling(file.replace(SIGNS, '')).split('\n');
  const linesOf = groupBy(keys.keys(), (index) => new Set(keys[index].split(/[\t/]/).slice(1)));

  return remembering((text) => {
    const key = foldSpelling(text);
    return (linesOf.get(key) ?? []).flatMap((index) => {
      const [setClass, ...cells] = lines[index].split('\t');
      const members = cells.map(parseMember);
      return members.flatMap((member) => {
        const formIndex = member.forms.findIndex((form) => foldSpelling(form) === key);
        const others = members.filter((other) => other !== member);
        return formIndex < 0 ? [] : [{ setClass: setClass as SetClass, member, formIndex, others }];
      });
    });
  });
}

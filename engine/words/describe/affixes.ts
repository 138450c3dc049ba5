/** Cuts a built word into its prefixes, radicals, augment letters and suffixes, each with its role. */
import { ENCLITICS, PROCLITICS } from '../grammar/clitics';
import { NounSlot } from '../grammar/declension';
import { type Letter, writeLetter } from '../grammar/spelling';
import type { Parse } from '../reader';
import { Trait } from '../types';

export type WordPart = 'prefix' | 'stem' | 'augment' | 'suffix';

export interface Piece {
  text: string;
  part: WordPart;
}

interface Affix {
  letters: string;
  role: string;
}

interface Anatomy {
  pieces: Piece[];
  prefixes: Affix[];
  augments: Affix[];
  suffixes: Affix[];
}

interface Span {
  part: WordPart;
  role: string;
  length: number;
}

/** What the pieces of an ending are called. The first shape that fits takes its sounds. */
type EndingRoles = [shape: RegExp, role: string][];

const PAST_ROLES: EndingRoles = [
  [/^a?t(?=aA|$)/, 'تاء التأنيث'],
  [/^aA/, 'ألف الاثنين'],
  [/^u?wO?/, 'واو الجماعة'],
  [/^naA/, 'نا الفاعلين'],
  [/^na/, 'نون النسوة'],
  [/^tumaA/, 'تاء الفاعل للمثنى'],
  [/^tum(uw)?/, 'تاء الفاعل وميم الجمع'],
  [/^tunna/, 'تاء الفاعل ونون الإناث'],
  [/^t./, 'تاء الفاعل'],
];

const PRESENT_ROLES: EndingRoles = [
  [/^[aiu]?nn[ai]$/, 'نون التوكيد الثقيلة'],
  [/^an$/, 'نون التوكيد الخفيفة'],
  [/^aAni$/, 'ألف الاثنين ونون الرفع'],
  [/^u?wna$/, 'واو الجماعة ونون الرفع'],
  [/^i?yna$/, 'ياء المخاطبة ونون الرفع'],
  [/^aA/, 'ألف الاثنين'],
  [/^u?wO?/, 'واو الجماعة'],
  [/^i?y/, 'ياء المخاطبة'],
  [/^na/, 'نون النسوة'],
  [/^A/, 'ألف فاصلة'],
];

const NOUN_ROLES: EndingRoles = [
  [/^a?At[iu]?N?/, 'علامة جمع المؤنث'],
  [/^a?[Ht]([aiu]N?$)?/, 'تاء التأنيث'],
  [/^a[Ay](ni)?/, 'علامة التثنية'],
  [/^[iu]?[wy](na)?/, 'علامة جمع المذكر'],
];

const CASE_ROLES: EndingRoles = [
  [/^aN/, 'ألف تنوين النصب'],
  [/^(uw|aA|iy)/, 'علامة إعراب الأسماء الخمسة'],
];

function endingSpans({ word, frame: { inflection } }: Parse): Span[] {
  const { tense } = inflection.features;
  const nounRoles = inflection.slot === NounSlot.bare ? CASE_ROLES : NOUN_ROLES;
  const verbRoles = tense === 'past' ? PAST_ROLES : PRESENT_ROLES;
  const spans: Span[] = [];
  for (let rest = word.ending; rest;) {
    const [shape, role] = (tense ? verbRoles : nounRoles).find(([form]) => form.test(rest)) ?? [
      /.+/,
      '',
    ];
    const [{ length }] = shape.exec(rest)!;
    spans.push({ part: 'suffix', role, length });
    rest = rest.slice(length);
  }
  return spans;
}

function spansOf(parse: Parse): Span[] {
  const { word, frame, lexeme } = parse;
  const nisbaLength = lexeme.traits & Trait.nisba ? 'iyy'.length : 0;
  return [
    ...frame.proclitics.map((name, i): Span => ({
      part: 'prefix',
      role: PROCLITICS[name].role,
      length: word.proclitics[i].length,
    })),
    { part: 'prefix', role: 'حرف المضارعة', length: word.personPrefix.length },
    { part: 'stem', role: '', length: word.body.length - nisbaLength },
    { part: 'suffix', role: 'ياء النسب', length: nisbaLength },
    ...endingSpans(parse),
    ...frame.enclitics.map((name, i): Span => ({
      part: 'suffix',
      role: ENCLITICS[name].role,
      length: word.enclitics[i].length,
    })),
  ];
}

const isAdded = (sound: string) => sound < 'ء';

function augmentRole(sound: string, { vowel }: Letter): string {
  if (sound === 'E') return 'وصل';
  return vowel || sound === "'" || sound === 'Y' ? '' : 'مدّ';
}

/** The added letters that one written letter of the stem stands for; آ and a shadda hide two sounds. */
function augmentsIn(letter: Letter, sounds: string, doublesRadical: boolean): Affix[] {
  const [first, second] = sounds;
  if (letter.letter === 'آ') {
    const hamza = isAdded(first) ? [{ letters: 'أ', role: '' }] : [];
    return sounds[2] === 'A' ? [...hamza, { letters: 'ا', role: 'مدّ' }] : hamza;
  }
  if (isAdded(first)) return [{ letters: letter.letter, role: augmentRole(first, letter) }];
  if (!letter.doubled || !second) return [];
  if (isAdded(second)) return [{ letters: letter.letter, role: 'مدغمة' }];
  return doublesRadical ? [{ letters: letter.letter, role: 'تضعيف' }] : [];
}

/** An irregular noun's sounds do not show its added letters, but its wazn does, place for place. */
function isAddedInWazn(wazn: string, place: number): boolean {
  const letter = wazn.replace(/[\u064B-\u0652]/g, '')[place];
  return !!letter && !'فعل'.includes(letter);
}

/** `letters` are the parse's own, perhaps with doubtful vowels left out. */
export function anatomyOf(parse: Parse, letters: Letter[]): Anatomy {
  const { word, lexeme } = parse;
  const anatomy: Anatomy = { pieces: [], prefixes: [], augments: [], suffixes: [] };
  const parts = letters.map((): WordPart => 'stem');
  const doublesRadical = /22|3.?3|4.?4/.test(word.stem.template);
  let start = 0;
  for (const { part, role, length } of spansOf(parse)) {
    if (!length) continue;
    const end = start + length;
    // A letter with a shadda belongs to both spans when its second half starts an ending.
    const own = letters.filter(
      ({ at, doubled }) => at < end && (at >= start || (doubled && at + 1 === start)),
    );
    if (part === 'stem') {
      own.forEach((letter, place) => {
        const sounds = word.body.slice(Math.max(0, letter.at - start));
        const single = letter.at < start ? { ...letter, doubled: false } : letter;
        const isListedAugment = isAddedInWazn(lexeme.listed?.wazn ?? '', place);
        const listed = isListedAugment ? [{ letters: letter.letter, role: '' }] : [];
        const augments = lexeme.pattern ? augmentsIn(single, sounds, doublesRadical) : listed;
        anatomy.augments.push(...augments);
        parts[letters.indexOf(letter)] = augments.length && !single.doubled ? 'augment' : 'stem';
      });
    } else if (own.length) {
      const affix = {
        letters: role === PROCLITICS.al.role ? 'ال' : own.map(({ letter }) => letter).join(''),
        role,
      };
      anatomy[part === 'prefix' ? 'prefixes' : 'suffixes'].push(affix);
      for (const letter of own) if (letter.at >= start) parts[letters.indexOf(letter)] = part;
    }
    start = end;
  }
  letters.forEach((letter, index) => {
    const last = anatomy.pieces[anatomy.pieces.length - 1];
    if (last?.part === parts[index]) last.text += writeLetter(letter);
    else anatomy.pieces.push({ text: writeLetter(letter), part: parts[index] });
  });
  return anatomy;
}

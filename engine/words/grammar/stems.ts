import { type Lexeme, Trait } from '../types';
import { isFormOne, type Pattern } from './patterns';
import { type Change, Draft, draftStem, isHollow, mergeTwins, type Word } from './soundChanges';
import { isWeak } from './sounds';

export const STEM_KINDS = [
  'past',
  'pastPassive',
  'present',
  'presentPassive',
  'imperative',
  'noun',
  'particle',
] as const;
export type StemKind = (typeof STEM_KINDS)[number];

export interface Stem {
  sounds: string;
  /** The same sounds with the surviving radicals as digits. */
  template: string;
  changes: Change[];
  /** The vowel before a final weak letter that gives way to endings, or empty. */
  weakEnd: string;
  /** The letter that a final alif turns back into. */
  glide: string;
  /** A hollow or doubled verb's stem before a still letter: قُلْ، مَدَدْ. */
  closed?: Stem;
}

/** The template of a stem before any sound change. */
export function templateOf(pattern: Pattern, kind: StemKind): string {
  const { template, presentTemplate = '' } = pattern;
  switch (kind) {
    case 'pastPassive':
      return template
        .replace(/[ai]/g, 'u')
        .replace('uA', 'uw')
        .replace(/u(\d)$/, 'i$1');
    case 'present':
    case 'imperative':
      return presentTemplate;
    case 'presentPassive':
      return 'u' + presentTemplate.slice(1).replace(/[iu]/g, 'a');
    default:
      return template;
  }
}

/** The imperative is the present without its prefix, helped by a hamza if it then starts still. */
export function toImperative(present: string, pattern: Pattern): string {
  const rest = present.slice(1);
  if (pattern.template === "'a12a3") return `'a${rest}`;
  if (/^.[aiu]/.test(rest)) return rest;
  return (rest === '12u3' ? 'Eu' : 'Ei') + rest;
}

const SHORT_IMPERATIVES = ['ءخذ', 'ءكل', 'ءمر'];

function makeImperative(draft: Draft, { root, pattern }: Word): void {
  draft.template = toImperative(draft.template, pattern);
  if (SHORT_IMPERATIVES.includes(root)) draft.apply(/^Eu12/, '2', 'firstHamzaDropped');
  if (root[0] === 'ء') draft.apply(/^'a12/, '$&', 'hamzaLengthened', 1, 'ا');
  if (root[0] === 'و') draft.apply(/^Ei12/, '$&', 'wawToYaAfterKasra', 1, 'ي');
}

const WEAK_END = /(a[اىAY]|i[يy]|uو)$/;
const weakEndOf = (sounds: string) => (WEAK_END.test(sounds) ? sounds[sounds.length - 2] : '');

function finish(draft: Draft, root: string, closed?: Stem): Stem {
  const { sounds, template, changes } = draft;
  const glide = root[2] === 'و' && sounds.endsWith('ا') && /^1[aiu]2a3$/.test(template) ? 'و' : 'ي';
  const mayEndWeak = isWeak(root[root.length - 1]) || root[2] === 'ء' || /[AYy]$/.test(template);
  return { sounds, template, changes, weakEnd: mayEndWeak ? weakEndOf(sounds) : '', glide, closed };
}

function shortenHollow(draft: Draft, { root, pattern }: Word, kind: StemKind): void {
  if (kind === 'past' && isFormOne(pattern)) {
    const takesDamma = root[1] === 'و' && pattern.template !== '1a2i3';
    draft.apply(/a23$/, takesDamma ? 'u3' : 'i3', 'middleDropped');
  } else {
    draft.apply(/([aiu])23$/, '$013', 'middleDropped');
  }
}

/** ليس has only a past, and its yāʾ is stilled instead of turning into alif. */
export const LAYSA = 'ليس';

function verbStem(word: Word, kind: StemKind): Stem {
  if (word.root === LAYSA) {
    const closed = finish(new Draft('1a3', [...LAYSA], ['middleDropped']), LAYSA);
    return finish(new Draft('1a23', [...LAYSA]), LAYSA, closed);
  }
  const open = draftStem(templateOf(word.pattern, kind), word);
  const closed = open.copy();
  if (isHollow(word)) shortenHollow(closed, word, kind);
  mergeTwins(open, word);
  const differ = open.template !== closed.template;
  if (kind === 'imperative') {
    makeImperative(open, word);
    if (differ) makeImperative(closed, word);
  }
  return finish(open, word.root, differ ? finish(closed, word.root) : undefined);
}

/** A weak end turns into wāw before the nisba ending: نَبَوِيّ، مَعْنَوِيّ، صَحْرَاوِيّ، يَدَوِيّ. */
function addNisba(stem: Stem, { root, traits }: Lexeme): Stem {
  const host = !root
    ? stem.sounds.replace(/(i?ي{1,2}aا|a[اى]|iي)$/, '')
    : stem.sounds
        .replace(/(a[اى]|iy?ي)$/, 'aو')
        .replace(/a[AY]$/, 'aw')
        .replace(/A'$/, traits & Trait.unchanged ? "A'" : 'Aw');
  const restored = /^1[aiu]2$/.test(stem.template) ? 'aو' : '';
  const template = stem.template + (restored && 'a3');
  return { ...stem, sounds: `${host}${restored}iyy`, template, weakEnd: '' };
}

function makeStem(lexeme: Lexeme, kind: StemKind): Stem {
  const { root, pattern, listed, traits } = lexeme;
  if (pattern?.kind === 'verb') return verbStem({ root, pattern, traits }, kind);
  const sounds = listed?.sounds ?? '';
  const stem: Stem = pattern
    ? finish(draftStem(pattern.template, { root, pattern, traits }), root)
    : { sounds, template: '', changes: [], weakEnd: weakEndOf(sounds), glide: 'ي' };
  return traits & Trait.nisba ? addNisba(stem, lexeme) : stem;
}

const stemsByLexeme = new WeakMap<Lexeme, Stem[]>();

export function stemOf(lexeme: Lexeme, kind: StemKind): Stem {
  let stems = stemsByLexeme.get(lexeme);
  if (!stems) stemsByLexeme.set(lexeme, (stems = []));
  return (stems[STEM_KINDS.indexOf(kind)] ??= makeStem(lexeme, kind));
}

export function stemKindsOf({ root, pattern, listed }: Lexeme): StemKind[] {
  if (pattern?.kind === 'verb') return STEM_KINDS.slice(0, root === LAYSA ? 1 : 5);
  return [listed?.particle ? 'particle' : 'noun'];
}

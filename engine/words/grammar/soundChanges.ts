/** Iʿlāl, ibdāl and idghām inside a stem. What an ending does to a stem is with the endings. */
import { Trait } from '../types';
import { isFormOne, type Pattern } from './patterns';
import { fillTemplate, isWeak } from './sounds';

export type Change =
  | 'firstToTa'
  | 'infixToTa'
  | 'infixToDal'
  | 'firstDropped'
  | 'firstHamzaDropped'
  | 'hamzaLengthened'
  | 'middleHamzaDropped'
  | 'wawToYaAfterKasra'
  | 'yaToWaw'
  | 'wawMeetsYa'
  | 'middleToAlif'
  | 'middleToHamza'
  | 'wawToHamza'
  | 'passiveKasra'
  | 'vowelMoved'
  | 'vowelMovedToAlif'
  | 'vowelMovedToYa'
  | 'participleWawDropped'
  | 'alifReplacedByTa'
  | 'dammaToKasra'
  | 'middleDropped'
  | 'lastToAlif'
  | 'lastToYa'
  | 'lastToWaw'
  | 'lastToHamza'
  | 'lightenedPlural'
  | 'merged';

/** A stem on its way from the bare pattern to what is said. */
export class Draft {
  constructor(
    public template: string,
    readonly radicals: string[],
    readonly changes: Change[] = [],
  ) {}

  /** If the template has `shape`, rewrites it and turns the radical at `place` into `letter`. */
  apply(shape: RegExp, result: string, change?: Change, place = 0, letter = ''): boolean {
    if (!shape.test(this.template)) return false;
    const before = this.template;
    const replacesLetter = place > 0 && this.radicals[place - 1] !== letter;
    if (result !== SAME) this.template = before.replace(shape, result);
    if (replacesLetter) this.radicals[place - 1] = letter;
    if (change && (replacesLetter || this.template !== before)) this.changes.push(change);
    return true;
  }

  copy(): Draft {
    return new Draft(this.template, this.radicals.slice(), this.changes.slice());
  }

  get sounds(): string {
    return fillTemplate(this.template, this.radicals);
  }
}

const SAME = '$&';

export interface Word {
  root: string;
  pattern: Pattern;
  traits: number;
}

function assimilateInfix(draft: Draft, { root }: Word): void {
  const first = root[0];
  if (isWeak(first) || root === 'ءخذ') draft.apply(/1t/, SAME, 'firstToTa', 1, 'ت');
  else if ('صضطظ'.includes(first)) draft.apply(/1t/, '1T', 'infixToTa');
  else if (first === 'ز') draft.apply(/1t/, '1d', 'infixToDal');
  else if (first === 'د' || first === 'ذ') draft.apply(/1t/, '1d', 'infixToDal', 1, 'د');
}

function losesFirstWaw({ root, pattern }: Word): boolean {
  if (!isFormOne(pattern) || root[1] === root[2]) return false;
  if (pattern.presentTemplate === 'a12i3') return true;
  const opensForGuttural = pattern.template === '1a2a3' || ['وسع', 'وطء', 'وذر'].includes(root);
  return pattern.presentTemplate === 'a12a3' && opensForGuttural;
}

function changeFirstRadical(draft: Draft, word: Word): void {
  const first = draft.radicals[0];
  if (first === 'و') {
    if (losesFirstWaw(word)) draft.apply(/^a12/, 'a2', 'firstDropped');
    draft.apply(/i12/, SAME, 'wawToYaAfterKasra', 1, 'ي');
  } else if (first === 'ي') {
    draft.apply(/u12/, SAME, 'yaToWaw', 1, 'و');
  } else if (first === 'ء') {
    draft.apply(/^'a12/, SAME, 'hamzaLengthened', 1, 'ا');
    draft.apply(/^'i12/, SAME, 'hamzaLengthened', 1, 'ي');
    draft.apply(/^'u12/, SAME, 'hamzaLengthened', 1, 'و');
  }
}

/** The weak middle radical hands its vowel to the still letter before it: يَقْوُل becomes يَقُول. */
function moveMiddleVowel(draft: Draft): void {
  const fromWaw = draft.radicals[1] === 'و';
  draft.apply(/12a3$/, '1a23', 'vowelMovedToAlif', 2, 'ا');
  draft.apply(/12i3$/, '1i23', fromWaw ? 'vowelMovedToYa' : 'vowelMoved', 2, 'ي');
  draft.apply(/12u3$/, '1u23', 'vowelMoved', 2, 'و');
}

function changeHollowVerb(draft: Draft): void {
  draft.apply(/a2[aiu]3$/, 'a23', 'middleToAlif', 2, 'ا');
  draft.apply(/u2i3$/, 'i23', 'passiveKasra', 2, 'ي');
  moveMiddleVowel(draft);
}

function changeHollowNoun(draft: Draft, { root, pattern, traits }: Word): void {
  const isWaw = root[1] === 'و';
  if (isWaw) {
    draft.apply(/^1[au]2uw3/, SAME, 'wawToHamza', 2, 'ء');
    draft.apply(/i2(3|a3$|aA3$)/, SAME, 'wawToYaAfterKasra', 2, 'ي');
    draft.apply(root[0] === 'ي' ? /[1y]2/ : /y2/, SAME, 'wawMeetsYa', 2, 'ي');
  } else if (!draft.apply(/^1u23aY/, SAME, 'yaToWaw', 2, 'و')) {
    draft.apply(/^1u23/, '1i23', 'dammaToKasra');
  }
  draft.apply(/a2[ai]3$/, 'a23', 'middleToAlif', 2, 'ا');
  draft.apply(/^1(aw)?aA2i3$/, SAME, 'middleToHamza', 2, 'ء');
  draft.apply(/^ma12uw3$/, isWaw ? 'ma1u23' : 'ma1i23', 'participleWawDropped');
  if (/^[my][au]/.test(draft.template)) moveMiddleVowel(draft);
  if (pattern.verb && traits & (Trait.ta | Trait.nisba))
    draft.apply(/12aA3$/, '1aA3', 'alifReplacedByTa');
}

/**
 * An alif is written ا when it is third and comes from wāw, or follows yāʾ; otherwise ى.
 * Custom gives ى to some words of the first kind too: ضُحَى، خُطَى.
 */
function finalAlif({ template, radicals }: Draft, { traits }: Word): string {
  const last = radicals.length - 1;
  const isThirdFromWaw = radicals[last] === 'و' && /^1[aiu]2a3$/.test(template);
  return (isThirdFromWaw && !(traits & Trait.unchanged)) || radicals[last - 1] === 'ي' ? 'ا' : 'ى';
}

function changeDefectiveNoun(draft: Draft, { root, traits }: Word): void {
  const last = root.length;
  const unchanged = (traits & Trait.unchanged) !== 0;
  draft.apply(/A'i3$/, 'Aya3', 'lightenedPlural', 3, 'ا');
  if (root[1] === 'و' && draft.apply(/waA2i3$/, 'waA2a3', 'lightenedPlural', 3, 'ا')) {
    draft.radicals[1] = 'ي';
  }
  draft.apply(/u([34])$/, 'i$1', 'dammaToKasra');
  // Before ة the weak letter is no longer last, and usually stays: هداية beside عباءة.
  if (unchanged === ((traits & (Trait.ta | Trait.nisba)) === Trait.ta)) {
    draft.apply(/A[34]$/, SAME, 'lastToHamza', last, 'ء');
  }
  if (root[last - 1] === 'ي' || unchanged) {
    draft.apply(/uw([34])$/, 'iy$1', 'wawMeetsYa', last, 'ي');
  }
  draft.apply(/y[34]/, SAME, 'wawMeetsYa', last, 'ي');
  draft.apply(/i3aA'$/, SAME, 'wawToYaAfterKasra', 3, 'ي');
  if (root.endsWith('وي')) draft.apply(/[ai]23/, SAME, 'wawMeetsYa', 2, 'ي');
  else if (!unchanged) {
    draft.apply(/^1u23aY/, SAME, 'lastToYa', 3, 'ي');
    draft.apply(/^1a23aY/, SAME, 'lastToWaw', 3, 'و');
  }
  if (draft.radicals[2] === 'ي') draft.apply(/3aY$/, '3aA');
}

function changeLastRadical(draft: Draft, word: Word): void {
  const last = draft.radicals.length;
  if (!isWeak(draft.radicals[last - 1])) return;
  draft.apply(/a[34]$/, SAME, 'lastToAlif', last, finalAlif(draft, word));
  draft.apply(/i[34]$/, SAME, 'wawToYaAfterKasra', last, 'ي');
  draft.apply(/u[34]$/, SAME, 'yaToWaw', last, 'و');
}

function changeHamzatedRoot(draft: Draft, { root, pattern }: Word): void {
  if (root === 'رءي' && (pattern.kind === 'verb' || pattern.verb)) {
    draft.apply(/^('?[au]|mu)12(?=[ai]3)/, '$011', 'middleHamzaDropped');
  }
  if (root[2] !== 'ء') return;
  draft.apply(/A'i3$/, 'Aya3', 'lightenedPlural', 3, 'ا');
  if (isWeak(root[1]) && draft.radicals[1] === 'ء') draft.apply(/2i3$/, SAME, undefined, 3, 'ي');
}

/** Merges two like letters at the stem's end, as they are before a vowel: مَدَد becomes مَدّ. */
export function mergeTwins(draft: Draft, { root, pattern, traits }: Word): void {
  if (isWeak(root[root.length - 1])) return;
  draft.apply(/a3[ai]3$/, 'a33');
  draft.apply(/34([ai])4$/, '3$0144');
  if (root.length > 3 || root[1] !== root[2] || traits & Trait.unchanged) return;
  // Short nouns keep both letters: سَبَب، سُنَن، سُرُر.
  if (pattern.kind !== 'verb' && /^1[aiu]2[aiu]3/.test(draft.template)) return;
  draft.apply(/12([aiu])3(?!3)/, '1$0123', 'merged');
  draft.apply(/([aiuAw])2[aiu]3(?!3)/, '$0123', 'merged');
}

export const isHollow = ({ root, traits }: Word) =>
  root.length === 3 && isWeak(root[1]) && !isWeak(root[2]) && !(traits & Trait.unchanged);

const MAY_CHANGE = /[ءوي]/;

/** Pours a root into a template and applies every change but the merging of a verb's twins. */
export function draftStem(template: string, word: Word): Draft {
  const { root, pattern } = word;
  const draft = new Draft(template, [...root]);
  const isVerb = pattern.kind === 'verb';
  if (template.includes('1t')) assimilateInfix(draft, word);
  if (!isVerb) mergeTwins(draft, word);
  if (!MAY_CHANGE.test(root)) return draft;
  if (isHollow(word)) {
    if (isVerb) changeHollowVerb(draft);
    else changeHollowNoun(draft, word);
  }
  if (isWeak(root[root.length - 1])) {
    if (!isVerb) changeDefectiveNoun(draft, word);
    changeLastRadical(draft, word);
  }
  changeHamzatedRoot(draft, word);
  changeFirstRadical(draft, word);
  return draft;
}

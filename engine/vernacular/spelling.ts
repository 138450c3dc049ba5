import { hidesVowelAfter } from '../meter/classical/spelling';

/** What the dialects' loose spelling allows, where particles are joined or left apart at will. */

const PARTICLES = '[وف]?(?:[بكلعهمفيش]|يا|ما|لا|[بلف]ه)?';
const BEFORE_STEM = new RegExp(`^${PARTICLES}(?:[اأآ]?ل)?$|^عبد$`);
const BEFORE_ARTICLE_LAM = new RegExp(`^(?:(?:${PARTICLES}|عبد|ا[بف])[اأإآ]|[وف]?[لبعه])$`);
const DEFINITE = /^[وف]?(?:[بكهف]?ال|عال.|لل)../;
const SUN_LETTERS = 'تثدذرزسشصضطظلنچژ';

/** Whether only particles or the article stand before this letter. */
export function followsParticles(bare: string, index: number): boolean {
  return BEFORE_STEM.test(bare.slice(0, index));
}

/** The cost of reading this letter as an article's lām that merges into the next letter. */
export function assimilationCost(bare: string, index: number): number {
  if (bare[index] !== 'ل' || index > bare.length - 3) return Infinity;
  const next = bare[index + 1];
  // ج is a sun letter in Iraq and Lebanon, and is also typed for چ.
  const cost = SUN_LETTERS.includes(next) ? -3 : next === 'ج' ? 3 : Infinity;
  if (cost === Infinity || !BEFORE_ARTICLE_LAM.test(bare.slice(0, index))) return Infinity;
  return 'بعه'.includes(bare[index - 1]) ? cost + 6 : cost;
}

/** The unwritten alif of هذا, لكن and الله, but not the اله of حاله or رجالها. */
export function hidesAlifAfter(bare: string, index: number): boolean {
  const isPronoun = bare.startsWith('اله', index - 1) && !/^و?(?:ال|لل|يا)?اله[يى]?$/.test(bare);
  return !isPronoun && hidesVowelAfter(bare, index);
}

export const mayTakeTanwin = (bare: string) => !DEFINITE.test(bare);

export const isAlif = (char: string) => 'اأإآ'.includes(char);

export const isWeak = (char: string) => 'ويى'.includes(char);

export const isHa = (char: string) => char === 'ه' || char === 'ة';

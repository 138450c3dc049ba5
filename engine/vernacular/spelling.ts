import { hidesVowelAfter } from '../meter/classical/spelling';

/** What the dialects' loose spelling allows, where particles are joined or left apart at will. */

const PARTICLES = '[وف]?(?:[بكلعهمفيش]|يا|ما|لا|[بلف]ه)?';
const BEFORE_STEM = new RegExp(`^${PARTICLES}(?:[اأآ]?ل)?$|^عبد$`);
const BEFORE_ARTICLE_LAM = new RegExp(`^(?:(?:${PARTICLES}|عبد|ا[بف])[اأإآ]|[وف]?[لبعه])$`);
const DEFINITE = /^[وف]?(?:[بكهف]?ال|عال.|لل)../;
const NEVER_NUNATED =
  /^و?(?:م[عن]|عن|وش|بس|عشان|[اأإ]نت|(?:ما)?ه[وي]|(?:ما)?(?:[بل]|في|علي|من|عن|عند)(?:[يكه]|[كه]م))$/;
const ENDS_IN_PRONOUN = /...(?:ها|هم|كم)$|....ني$/;
/** Common words whose first و belongs to their root. */
const ROOT_WAW = /^و(?:حد|قت|طن|جه|جو?د|رو?د|لد|صا?ل|عد|سط|صف|جن|د|ين|لي?ف)ت?(?:[هةيك]|ها|هم|نا)?$/;
/** بالي, مالك and عاله only look as if they held the article. */
const FALSE_ARTICLE = /^و?[بعمفكهلش]ال[يىهكة]$/;
const SUN_LETTERS = 'تثدذرزسشصضطظلنچژ';

/** Whether only particles or the article stand before this letter. */
export function followsParticles(bare: string, index: number): boolean {
  return BEFORE_STEM.test(bare.slice(0, index)) && !FALSE_ARTICLE.test(bare);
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

export const mayTakeTanwin = (bare: string) =>
  ![DEFINITE, NEVER_NUNATED, ENDS_IN_PRONOUN].some((pattern) => pattern.test(bare));

export const mayOpenWithAnd = (bare: string) => bare[0] === 'و' && !ROOT_WAW.test(bare);

/** مع and أنت, which are also said معا and أنتا. */
export const mayEndInAlif = (bare: string) => /^و?(?:مع|[اأإ]نت)$/.test(bare);

export const isAlif = (char: string) => 'اأإآ'.includes(char);

export const isWeak = (char: string) => 'ويى'.includes(char);

export const isHa = (char: string) => char === 'ه' || char === 'ة';

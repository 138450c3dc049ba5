/** Words whose spelling hides a sound or writes a silent letter, and the places of waṣl. */

/** Each matches a word up to the letter that an unwritten long vowel follows. */
const HIDDEN_VOWELS = [
  /^(?:أي|يا|ما|[أا]?[وف]?[بلك]?)ه(?=ذا|ذه|ذ[يى]|ؤلا|كذا)/,
  /^[أا]?[وف]?[بلك]?ذ(?=لك)/,
  /^[وف]?ل(?=كن)/,
  /[أا]ول(?=ئك)/,
  /[إا]ل(?=ه)/,
  /لل(?=هم?$)/,
  /رحم(?=ن)/,
  /سم(?=وات|عيل)/,
  /[إا](?:سح(?=ق)|بر(?=هيم))/,
  /^[وف]?[بلك]?(?:ط(?=ه$)|ه(?=رون))/,
  /^[وف]?[بلك]?طه$/,
  /(?:داو(?=د)|[طن]او(?=س)|رؤ(?=[سف]))/,
];
const MAY_HIDE_VOWEL = new RegExp(HIDDEN_VOWELS.map(({ source }) => source).join('|'));

const SILENT_LETTER =
  /^[وف]?[بلك]?(?:عمرو$|(?:ال)?[أا]و(?=ل(?:ئك|اء|ا?ك|ات|[ويى]ا?$)))|ما(?=ئ[ةهت])/;
const BEFORE_WASL = /^(?:[أا]?[وف]?(?:[بلكت]|[بك]?ال|لل)?|[وف]?(?:يا|ما|لا)|عبد)$/;
const BEFORE_ARTICLE_LAM =
  /^(?:(?:[أا]?[وف]?[بكتل]?|[وف]?(?:يا|ما|لا)|عبد)[اأ]|[أا]?[وف]?ل|يال|آ)$/;
const SUN_LETTERS = 'تثدذرزسشصضطظلنچژ';

export function hidesVowelAfter(bare: string, index: number): boolean {
  if (!'هذلمحرطوؤ'.includes(bare[index]) || !MAY_HIDE_VOWEL.test(bare)) return false;
  return HIDDEN_VOWELS.some((pattern) => endsAt(pattern, bare, index));
}

/** The و of عمرو and أولئك, and the alif of مائة. */
export function mayBeUnspoken(bare: string, index: number): boolean {
  return endsAt(SILENT_LETTER, bare, index);
}

/** Whether only particles stand before this alif, so that it may be a hamzat al-waṣl. */
export function mayBeWasl(bare: string, index: number): boolean {
  return index < bare.length - 1 && BEFORE_WASL.test(bare.slice(0, index));
}

export function mayBeSunLam(bare: string, index: number): boolean {
  return (
    bare[index] === 'ل' &&
    SUN_LETTERS.includes(bare[index + 1]) &&
    BEFORE_ARTICLE_LAM.test(bare.slice(0, index))
  );
}

function endsAt(pattern: RegExp, bare: string, index: number): boolean {
  const match = pattern.exec(bare);
  return !!match && match.index + match[0].length === index + 1;
}

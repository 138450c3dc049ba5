import { type Lexeme, type ListedWord, Trait } from '../types';
import { type Enclitic, ENCLITICS, hasPreposition, type Proclitic, PROCLITICS } from './clitics';
import { conjugate } from './conjugation';
import { decline, NounSlot } from './declension';
import type { Inflection, Joined } from './inflection';
import { letterAt } from './sounds';
import { type Letter, spellStem, toLetters } from './spelling';
import { type Stem, stemKindsOf, stemOf } from './stems';

/** Everything around a stem. */
export interface Frame {
  proclitics: readonly Proclitic[];
  inflection: Inflection;
  enclitics: readonly Enclitic[];
}

/** A whole word, as the sounds of each of its pieces in order. */
export interface BuiltWord extends Joined {
  proclitics: string[];
  personPrefix: string;
  enclitics: string[];
}

const SUN_LETTERS = 'تثدذرزسشصضطظلن';

function article(body: string): string {
  if (body[0] === 'E') return 'Eli';
  return SUN_LETTERS.includes(letterAt(body, 0)) ? `EL${body[0]}` : 'El';
}

/** After the particle لـ the article loses its alif, and its lām too before another: لِلَّيْل. */
export const afterLam = (sounds: string) => sounds.replace(/^EL(?=ل)|^E(?=[lLل])/, '');

function attachProclitics(word: BuiltWord, proclitics: readonly Proclitic[]): void {
  let previous = '';
  for (const proclitic of proclitics) {
    let { sounds } = PROCLITICS[proclitic];
    if (proclitic === 'al') sounds = article(word.body);
    if (proclitic === 'command' && previous) sounds = 'l';
    word.proclitics.push(previous === 'li' || previous === 'la' ? afterLam(sounds) : sounds);
    previous = sounds;
  }
  if (previous === 'li' || previous === 'la') word.body = afterLam(word.body);
  if (previous === 'wa' || previous === 'fa') word.body = word.body.replace(/^E[iu](?=ء[^t])/, '');
  if (previous === "'a") word.body = word.body.replace(/^E[iu]/, '');
}

/** The speaker's yāʾ swallows a case vowel, and takes a fatḥa after a long vowel or a glide. */
function attachSpeakerYa(word: BuiltWord, { slot }: Inflection): void {
  if (slot === NounSlot.bare) word.ending = '';
  word.ending = word.ending
    .replace(/[aiu]$/, '')
    .replace(/uw$/, 'iy')
    .replace(/w$/, 'y');
  if (!word.ending) word.body = word.body.replace(/[aiu]$/, '');
  word.enclitics.push(/([Aا]|[ai][yي])$/.test(word.body + word.ending) ? 'ya' : 'iy');
}

function attachEnclitics(word: BuiltWord, { enclitics, inflection }: Frame): void {
  if (!word.ending) word.body = word.body.replace(/ى$/, 'ا').replace(/Y$/, 'A');
  word.ending = word.ending.replace('H', 't').replace('O', '').replace(/^tum$/, 'tumuw');
  let before = word.body + word.ending;
  enclitics.forEach((enclitic, index) => {
    if (enclitic === 'i') return attachSpeakerYa(word, inflection);
    let { sounds } = ENCLITICS[enclitic];
    if (sounds.startsWith('hu') && /[iyي]$/.test(before)) sounds = `hi${sounds.slice(2)}`;
    if (enclitics[index - 1] === 'i' && word.enclitics[0] === 'iy') sounds = `a${sounds}`;
    if (enclitic === 'kum' && index < enclitics.length - 1) sounds += 'uw';
    word.enclitics.push(sounds);
    before = sounds;
  });
}

function joinParticle({ particle }: ListedWord, stem: Stem, frame: Frame): Joined | undefined {
  if (!particle || (hasPreposition(frame.proclitics) && !particle.afterPreposition))
    return undefined;
  // هو and هي lose their first vowel only after a conjunction: وَهْوَ.
  if (/^ه[وي]/.test(stem.sounds) && !frame.proclitics.length) return undefined;
  const enclitic: Enclitic | undefined = frame.enclitics[0];
  // A word of one letter is never written alone.
  if (!enclitic || enclitic === 'rhymeAlif')
    return stem.sounds.length > 2 ? { stem, body: stem.sounds, ending: '' } : undefined;
  const isSpeaker = enclitic === 'i' || enclitic === 'ni';
  if (!particle.host || (isSpeaker && !particle.firstPerson.includes(enclitic))) return undefined;
  return { stem, body: particle.host, ending: '' };
}

function join(lexeme: Lexeme, frame: Frame): Joined | undefined {
  const { inflection } = frame;
  const stem = stemOf(lexeme, inflection.kind);
  if (inflection.kind === 'noun') return decline(lexeme, stem, inflection);
  return lexeme.listed ? joinParticle(lexeme.listed, stem, frame) : conjugate(stem, inflection);
}

/** The one generator: analysis, too, builds each candidate here and compares it with the input. */
export function buildWord(lexeme: Lexeme, frame: Frame): BuiltWord | undefined {
  const joined = join(lexeme, frame);
  if (!joined) return undefined;
  const { stem, body, ending } = joined;
  if (
    frame.enclitics[0] === 'rhymeAlif' &&
    !(lexeme.listed?.particle ? body : ending).endsWith('a')
  )
    return undefined;
  const personPrefix = frame.inflection.prefix;
  const word: BuiltWord = { proclitics: [], personPrefix, stem, body, ending, enclitics: [] };
  if (frame.enclitics.length) attachEnclitics(word, frame);
  if (frame.proclitics.length) attachProclitics(word, frame.proclitics);
  return word;
}

export function lettersOf(word: BuiltWord): Letter[] {
  let sounds = '';
  for (const proclitic of word.proclitics) sounds += proclitic;
  const wordStart = sounds.length;
  sounds += word.personPrefix + word.body + word.ending;
  for (const enclitic of word.enclitics) sounds += enclitic;
  return toLetters(sounds, wordStart);
}

function withTa(sounds: string): string {
  return /a[اى]$/.test(sounds) ? `${sounds.slice(0, -1)}اH` : `${sounds}aH`;
}

/** The vowelled dictionary form of the lexeme itself, with no final vowel. */
export function citationOf(lexeme: Lexeme): string {
  const { sounds } = stemOf(lexeme, stemKindsOf(lexeme)[0]);
  return spellStem(lexeme.traits & Trait.ta ? withTa(sounds) : sounds);
}

import { narrow } from '../meter/classical/letterChoices';
import { mayBeUnspoken } from '../meter/classical/spelling';
import type { Choice, LetterChoices, Place } from '../meter/mode';
import { DOUBLED, MOVING, SILENT, STILL, type Sound } from '../meter/sounds';
import { alifChoices } from './alif';
import { choice, endsLine, settingAfter, tanwinChoices, UNSPOKEN, type Setting } from './choices';
import {
  DOUBLED_WITH_ALIF,
  HELPED,
  HELPED_DESPITE_SUKUN,
  PROSTHETIC,
  SHORTENED,
  UNCOUNTED,
  WITH_ALIF,
} from './sounds';
import {
  assimilationCost,
  followsParticles,
  hidesAlifAfter,
  isAlif,
  isHa,
  isWeak,
  mayOpenWithAnd,
} from './spelling';
import { obeysMarks } from './typedMarks';
import { lastLetterChoices, loneLetterChoices } from './wordEnd';

/** A word may open on two consonants: the first leans back, or takes a prosthetic i-. */
function firstLetterChoices(
  { word: { bare }, opensLine, follower }: Place,
  index: number,
): Choice[] {
  const choices = [choice(MOVING)];
  const next = bare[index + 1];
  const isShort = bare.length - index < 3;
  const mayLeanBack = !isShort || (follower === 'still' && !isWeak(next));
  if (mayLeanBack && !'اىآ'.includes(next))
    choices.push(opensLine ? choice(PROSTHETIC, 3) : choice(STILL, 1.5));
  if (!index && !isShort && mayOpenWithAnd(bare))
    choices.push(choice(UNCOUNTED, opensLine ? 2 : 4));
  return choices;
}

/** A letter moves before a long vowel, unless that alif is a hamza typed bare. */
function stillCost(place: Place, index: number): number {
  const { bare } = place.word;
  const next = bare[index + 1];
  if (index === bare.length - 2) {
    if (next === 'ا' || next === 'ى') return Infinity;
    if (isWeak(bare[index]) || bare.endsWith('وجه')) return 0;
    if (isHa(next)) return endsLine(place) ? Infinity : 3;
    return isWeak(next) ? 3 : 0;
  }
  if (next !== 'ا') return 0;
  if (followsParticles(bare, index + 1)) return 0.5;
  return bare.startsWith('سال', index) ? 1 : Infinity;
}

function innerLetterChoices(place: Place, index: number, setting: Setting): Choice[] {
  const { bare, letters } = place.word;
  const next = bare[index + 1];
  const mayBeLongVowel = isWeak(bare[index]) && setting === 'vowel' && !'اى'.includes(next);
  const choices = [choice(MOVING, mayBeLongVowel ? 2.5 : Number(setting === 'dropped'))];
  if (setting !== 'still') {
    choices.push(choice(DOUBLED, 3));
    const cost = stillCost(place, index);
    if (cost < Infinity) choices.push(choice(STILL, cost));
  }
  if (mayBeLongVowel && index < bare.length - 2) choices.push(choice(SHORTENED, 6));
  if (index < bare.length - 2) return choices;
  if (mayBeLongVowel && place.follower === 'moving') choices.push(choice(SHORTENED, 5));
  const bearsTanwin = next === 'ا' || (letters[index].hasTanwin && 'ىآ'.includes(next));
  return bearsTanwin ? choices.concat(tanwinChoices(place, index, setting, 6)) : choices;
}

/** The و of a plural verb, which ends the word although an alif is written after it. */
function pluralWawChoices(place: Place, index: number): Choice[] {
  const choices = [
    choice(place.follower === 'still' ? SILENT : STILL),
    choice(MOVING, 1),
    choice(DOUBLED, 4),
  ];
  if (place.follower === 'moving') choices.push(choice(SHORTENED, 4.5));
  return place.word.letters[index].hasTanwin ? tanwinChoices(place, index, 'vowel', 0) : choices;
}

function spelledChoices(place: Place, index: number, previous: Sound | undefined): Choice[] {
  const { bare, letters } = place.word;
  const setting = settingAfter(previous);
  if (bare.length === 1) return loneLetterChoices(place);
  if (previous?.mark === 'tanwin') return UNSPOKEN;
  if (isAlif(bare[index])) return alifChoices(place, index, setting);
  if (index === bare.length - 1) return lastLetterChoices(place, index, setting);

  const hidesVowel = letters[index].hasDaggerAlif || hidesAlifAfter(bare, index);
  if (previous === SILENT && bare[index - 1] === 'ل')
    return hidesVowel ? [choice(DOUBLED), choice(DOUBLED_WITH_ALIF, 1)] : [choice(DOUBLED)];
  if (index === bare.length - 2 && setting === 'vowel' && bare.endsWith('وا'))
    return pluralWawChoices(place, index);

  const choices =
    setting === 'start'
      ? firstLetterChoices(place, index)
      : innerLetterChoices(place, index, setting);
  // Emiratis spell the conjunction أو.
  if (index === 1 && bare[1] === 'و' && setting === 'dropped') choices.push(choice(UNCOUNTED, 2));
  if (hidesVowel) choices.push(choice(WITH_ALIF, -3));
  if (bare[index] === 'و' && mayBeUnspoken(bare, index)) choices.push(choice(SILENT, 2));
  const cost = setting === 'still' ? Infinity : assimilationCost(bare, index);
  return cost < Infinity ? choices.concat(choice(SILENT, cost)) : choices;
}

/** Whether a sound obeys its own letter's marks, and leaves the next letter a way to obey its. */
function suitsMarks(sound: Sound, place: Place, index: number): boolean {
  if (!obeysMarks(sound, place, index)) return false;
  if (index >= place.word.letters.length - 1) return true;
  const next = place.word.letters[index + 1];
  // A sukūn cannot be read literally after a still letter, so it need not be obeyed there.
  if (next.hasSukun && !next.hasShadda && sound === STILL) return true;
  return spelledChoices(place, index + 1, sound).some((each) =>
    obeysMarks(each.sound, place, index + 1),
  );
}

/** How a letter of vernacular verse may sound, by its spelling and the marks typed on it. */
export const vernacularLetterChoices: LetterChoices = (place, index, previous) => {
  let choices = spelledChoices(place, index, previous);
  if (place.opensLine && index === 1 && !previous?.beats)
    choices = narrow(choices, (sound) => sound.beats[0] === '1' || sound === UNCOUNTED);
  if (!place.word.markedLetters) return choices;
  choices = narrow(choices, (sound) => suitsMarks(sound, place, index));
  if (!place.word.letters[index].hasSukun) return choices;
  return choices.map(({ sound, cost }) =>
    choice(sound === HELPED || sound === MOVING ? HELPED_DESPITE_SUKUN : sound, cost),
  );
};

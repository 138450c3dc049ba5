import type { Choice, Place } from '../meter/mode';
import { DOUBLED, DOUBLED_LONG, LONG, MOVING, SILENT, STILL } from '../meter/sounds';
import { NO_VOWEL } from '../meter/words';
import { choice, endsLine, tanwinChoices, type Setting } from './choices';
import {
  DOUBLED_HELPED,
  HELPED,
  PAUSED,
  PROSTHETIC,
  SHORTENED,
  UNCOUNTED,
  WITH_ALIF,
} from './sounds';
import { isHa, isWeak, mayEndInAlif } from './spelling';

/** A word of one letter: a particle written apart, or a tanwīn spelled ن. */
export function loneLetterChoices(place: Place): Choice[] {
  const char = place.word.bare;
  if (endsLine(place)) return place.opensLine ? [choice(LONG)] : [choice(STILL), choice(LONG, 2)];
  if (place.follower === 'still') return [choice(MOVING)];
  const choices = [choice(MOVING), choice(LONG, 3.5)];
  choices.push(place.opensLine ? choice(PROSTHETIC, 2) : choice(STILL, char === 'ن' ? -3 : 0.5));
  if (char === 'و') choices.push(choice(UNCOUNTED, place.opensLine ? 1 : 3));
  return choices;
}

/** A line stops on a still letter. A rhyme vowel is rare unless it is typed. */
function closingChoices(place: Place, index: number, setting: Setting): Choice[] {
  const { bare, letters } = place.word;
  if (setting === 'still' && isWeak(bare[index]) && !'اآ'.includes(bare[index - 1]))
    return [choice(STILL), choice(LONG, 1)];
  const cost = letters[index].vowel === NO_VOWEL || isWeak(bare[index]) ? 6 : -2;
  const choices = [choice(STILL), choice(LONG, cost)];
  if (setting !== 'still' && !isHa(bare[index])) choices.push(choice(DOUBLED_LONG, cost + 1));
  return choices.concat(tanwinChoices(place, index, setting, 2));
}

/** A last letter has no case ending: it is still, or takes a helper vowel where it has to. */
export function lastLetterChoices(place: Place, index: number, setting: Setting): Choice[] {
  if (endsLine(place)) return closingChoices(place, index, setting);
  const { char, vowel } = place.word.letters[index];
  const isVowelled = vowel !== NO_VOWEL;
  const [moving, doubled] = isVowelled ? [MOVING, DOUBLED] : [HELPED, DOUBLED_HELPED];
  const choices = tanwinChoices(place, index, setting, isWeak(char) ? 5 : 3);
  if (setting !== 'still' && !isHa(char)) choices.push(choice(doubled, isWeak(char) ? 4.5 : 3.5));

  if (place.follower === 'still') {
    if (setting === 'still') return choices.concat(choice(moving));
    choices.push(choice(moving, isWeak(char) ? 3 : 0));
    if (isWeak(char) || isHa(char)) choices.push(choice(SILENT, isHa(char) ? 2.5 : 0));
    return choices;
  }
  if (mayEndInAlif(place.word.bare)) choices.push(choice(WITH_ALIF, 3));
  else if (isVowelled) choices.push(choice(LONG, 3));
  if (isVowelled || setting === 'still') choices.push(choice(moving));
  if (setting === 'still') {
    if (isHa(char) || char === 'ء') choices.push(choice(SILENT, isHa(char) ? 3 : 0));
    return choices.concat(choice(PAUSED, 2));
  }
  if ((isWeak(char) || isHa(char)) && setting === 'vowel') choices.push(choice(SHORTENED, 4));
  if (char === 'و' && setting === 'dropped') choices.push(choice(HELPED, 1), choice(UNCOUNTED, 2));
  return choices.concat(choice(STILL));
}

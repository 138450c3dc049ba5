import { hidesVowelAfter, mayBeUnspoken } from '../meter/classical/spelling';
import type { Choice, LetterChoices, Place } from '../meter/mode';
import {
  DOUBLED,
  DOUBLED_LINKED,
  DOUBLED_LONG,
  DOUBLED_NUNATED,
  LINKED,
  LONG,
  MOVING,
  NUNATED,
  SILENT,
  STILL,
  type Sound,
} from '../meter/sounds';
import { NO_VOWEL, type Letter } from '../meter/words';
import {
  DOUBLED_HELPED,
  HELPED,
  HELPED_DESPITE_SUKUN,
  PAUSED,
  PROSTHETIC,
  SHORTENED,
  UNCOUNTED,
} from './sounds';
import { assimilationCost, followsParticles, mayTakeTanwin } from './spelling';

const choice = (sound: Sound, cost = 0): Choice => ({ sound, cost });

const UNSPOKEN = [choice(SILENT)];

/** What the previous letter left: nothing yet, a vowel, a closed syllable, or a dropped letter. */
type Setting = 'start' | 'vowel' | 'still' | 'dropped';

function settingAfter(previous: Sound | undefined): Setting {
  if (!previous || previous === UNCOUNTED) return 'start';
  if (!previous.beats) return 'dropped';
  return previous.beats.endsWith('1') ? 'vowel' : 'still';
}

const endsLine = ({ follower }: Place) => follower === 'caesura' || follower === 'rhyme';

function tanwinChoices(place: Place, letter: Letter, mayDouble: boolean): Choice[] {
  if (!letter.hasTanwin && (endsLine(place) || !mayTakeTanwin(place.word.bare))) return [];
  const [single, doubled, cost] =
    place.follower === 'still' ? [LINKED, DOUBLED_LINKED, 4] : [NUNATED, DOUBLED_NUNATED, 2.5];
  return mayDouble ? [choice(single, cost), choice(doubled, cost + 2)] : [choice(single, cost)];
}

/** A word of one letter: a particle written apart, or a tanwīn spelled ن. */
function loneLetterChoices(place: Place): Choice[] {
  const char = place.word.bare;
  if (endsLine(place)) return place.opensLine ? [choice(LONG)] : [choice(STILL), choice(LONG, 2)];
  if (place.follower === 'still') return [choice(MOVING)];
  const choices = [choice(MOVING), choice(LONG, 2.5)];
  choices.push(place.opensLine ? choice(PROSTHETIC, 2) : choice(STILL, char === 'ن' ? -3 : 0.5));
  if (char === 'و') choices.push(choice(UNCOUNTED, place.opensLine ? 1 : 3));
  return choices;
}

function firstLetterChoices(place: Place, index: number): Choice[] {
  const { bare } = place.word;
  const choices = [choice(MOVING)];
  if (!'اىآ'.includes(bare[index + 1]) && bare.length - index > 2) {
    choices.push(place.opensLine ? choice(PROSTHETIC, 3) : choice(STILL, 1.5));
  }
  if (index || bare.length < 3) return choices;
  if (bare[0] === 'و') choices.push(choice(UNCOUNTED, place.opensLine ? 1.5 : 3.5));
  else if (place.opensLine && !'اىآوي'.includes(bare[1])) choices.push(choice(UNCOUNTED, 5));
  return choices;
}

function innerLetterChoices(place: Place, index: number, setting: Setting): Choice[] {
  const { bare, letters } = place.word;
  const [char, next] = [bare[index], bare[index + 1]];
  const isWeak = char === 'و' || char === 'ي' || char === 'ى';
  const isBeforeLast = index === bare.length - 2;
  const choices = [choice(MOVING, isWeak && setting === 'vowel' ? 1.5 : 0)];
  if (setting !== 'still') {
    choices.push(choice(DOUBLED, setting === 'dropped' ? 1.5 : 2.5));
    if (next !== 'ا' && !(isBeforeLast && (next === 'ى' || next === 'ة')))
      choices.push(choice(STILL));
    else if (!isBeforeLast)
      choices.push(choice(STILL, followsParticles(bare, index + 1) ? 0.5 : 5));
    else if (next === 'ة' && !endsLine(place)) choices.push(choice(STILL, 3));
  }
  if (isWeak && setting === 'vowel' && next !== 'ا') choices.push(choice(SHORTENED, 4.5));
  if (isBeforeLast && (next === 'ا' || (next === 'ى' && letters[index].hasTanwin))) {
    const tanwin = tanwinChoices(place, letters[index], setting !== 'still');
    choices.push(...tanwin.map(({ sound, cost }) => choice(sound, cost + 3)));
  }
  return choices;
}

function closingChoices(place: Place, letter: Letter, setting: Setting): Choice[] {
  const isWeak = 'ويى'.includes(letter.char);
  if (setting === 'still' && isWeak && place.word.bare.at(-2) !== 'ا')
    return [choice(STILL, 3), choice(LONG)];
  const choices = [choice(STILL), choice(LONG, 5)];
  if (setting !== 'still') choices.push(choice(DOUBLED_LONG, 6));
  return choices.concat(tanwinChoices(place, letter, setting !== 'still'));
}

function lastLetterChoices(place: Place, letter: Letter, setting: Setting): Choice[] {
  if (endsLine(place)) return closingChoices(place, letter, setting);
  const { char } = letter;
  const isWeak = 'ويى'.includes(char);
  const isHa = char === 'ه' || char === 'ة';
  const isVowelled = letter.vowel !== NO_VOWEL;
  const [moving, doubled] = isVowelled ? [MOVING, DOUBLED] : [HELPED, DOUBLED_HELPED];
  const choices = tanwinChoices(place, letter, setting !== 'still' && !isHa);
  if (isVowelled && place.follower === 'moving') choices.push(choice(LONG, 2));
  if (setting === 'still') {
    choices.push(choice(moving));
    if (place.follower === 'moving') choices.push(choice(PAUSED, 2));
    if (char === 'ه' && place.follower === 'moving') choices.push(choice(SILENT, 3));
    if (char === 'ء' && place.follower === 'moving') choices.push(choice(SILENT));
    return choices;
  }
  if (!isHa) choices.push(choice(doubled, isWeak ? 3.5 : 2));
  if (place.follower === 'still') {
    choices.push(choice(moving, isWeak ? 2.5 : 0));
    if (isWeak || isHa || char === 'ء') choices.push(choice(SILENT, isHa ? 2.5 : 0));
    return choices;
  }
  choices.push(choice(STILL));
  if (isVowelled) choices.push(choice(MOVING));
  if ((isWeak || isHa) && setting === 'vowel') choices.push(choice(SHORTENED, 4));
  return choices;
}

/** An alif, with or without a hamza or madda, since people type any of them for any other. */
function alifChoices(place: Place, index: number, setting: Setting): Choice[] {
  const { bare } = place.word;
  const char = bare[index];
  const hasHamza = char === 'أ' || char === 'إ';
  const madda = choice(LONG, char === 'آ' ? -1 : 5);
  if (index === bare.length - 1) {
    if (setting !== 'vowel')
      return hasHamza ? [choice(place.follower === 'still' ? MOVING : LONG)] : UNSPOKEN;
    if (place.follower === 'still')
      return hasHamza ? [choice(SILENT), choice(HELPED, 1)] : UNSPOKEN;
    return endsLine(place) ? [choice(STILL)] : [choice(STILL), choice(SHORTENED, 4)];
  }
  if (setting === 'start') {
    if (place.opensLine) return [choice(MOVING), madda, choice(SILENT, 4)];
    const isArticle = !hasHamza && bare[index + 1] === 'ل';
    return [choice(SILENT), choice(MOVING, isArticle ? 4 : 1), madda];
  }
  const opensStem = followsParticles(bare, index);
  if (setting !== 'vowel') return [choice(MOVING), madda];
  if (!opensStem) {
    return [
      choice(STILL),
      choice(MOVING, hasHamza ? 0 : 5),
      choice(SHORTENED, 4.5),
      ...(char === 'آ' ? [choice(LONG)] : []),
    ];
  }
  const isArticle = !hasHamza && bare[index + 1] === 'ل';
  return [
    choice(SILENT),
    choice(STILL, isArticle ? 2 : hasHamza ? 1.5 : 0),
    choice(MOVING, hasHamza ? 1 : 3),
    madda,
  ];
}

function spelledChoices(place: Place, index: number, previous: Sound | undefined): Choice[] {
  const { bare, letters } = place.word;
  const letter = letters[index];
  const setting = settingAfter(previous);
  if (bare.length === 1) return loneLetterChoices(place);
  if (previous?.mark === 'tanwin') return UNSPOKEN;
  if ('اأإآ'.includes(bare[index])) return alifChoices(place, index, setting);
  if (index === bare.length - 1) return lastLetterChoices(place, letter, setting);

  const hidesVowel = letter.hasDaggerAlif || hidesVowelAfter(bare, index);
  if (previous === SILENT && bare[index - 1] === 'ل') {
    return hidesVowel ? [choice(DOUBLED), choice(DOUBLED_LONG, 1)] : [choice(DOUBLED)];
  }
  if (bare.endsWith('وا') && index === bare.length - 2 && setting === 'vowel') {
    return [
      choice(place.follower === 'still' ? SILENT : STILL),
      choice(MOVING, 1),
      choice(DOUBLED, 3),
      ...(place.follower === 'moving' ? [choice(SHORTENED, 4.5)] : []),
      ...(letter.hasTanwin ? tanwinChoices(place, letter, true) : []),
    ];
  }
  const choices =
    setting === 'start'
      ? firstLetterChoices(place, index)
      : innerLetterChoices(place, index, setting);
  if (hidesVowel) choices.push(choice(LONG, -2));
  if (bare[index] === 'و' && mayBeUnspoken(bare, index)) choices.push(choice(SILENT, 2));
  const assimilation = setting === 'still' ? Infinity : assimilationCost(bare, index);
  if (assimilation < Infinity) choices.push(choice(SILENT, assimilation));
  return choices;
}

function obeysMarks(sound: Sound, letter: Letter, closesLine: boolean): boolean {
  // Where the line stops, a doubled letter counts once and a case ending may go unsaid.
  if (closesLine && sound === STILL) return true;
  if (letter.hasShadda && !sound.isDoubled) return letter.hasSukun && sound === STILL;
  if (letter.hasTanwin) return sound.mark === 'tanwin';
  if (letter.vowel !== NO_VOWEL) return sound.mark === 'vowel';
  return !letter.hasSukun || sound.mark === 'sukun' || sound.mark === 'none';
}

function narrow(choices: Choice[], isKept: (sound: Sound) => boolean): Choice[] {
  const kept = choices.filter(({ sound }) => isKept(sound));
  return kept.length ? kept : choices;
}

/** How a letter of vernacular verse may sound, by its spelling and the marks typed on it. */
export const vernacularLetterChoices: LetterChoices = (place, index, previous) => {
  const { letters, markedLetters } = place.word;
  let choices = spelledChoices(place, index, previous);
  if (place.opensLine && index === 1 && !previous?.beats)
    choices = narrow(choices, ({ beats }) => beats[0] === '1');
  if (!markedLetters) return choices;
  const letter = letters[index];
  if ('اىأإآ'.includes(letter.char)) return choices;
  const isLast = index === letters.length - 1;
  const closesLine = isLast && endsLine(place);
  choices = narrow(
    choices,
    (sound) =>
      obeysMarks(sound, letter, closesLine) ||
      (isLast && sound === STILL && letter.hasShadda && letter.vowel === NO_VOWEL),
  );
  if (!letter.hasSukun) return choices;
  return choices.map((each) =>
    each.sound === HELPED || each.sound === MOVING ? choice(HELPED_DESPITE_SUKUN, each.cost) : each,
  );
};

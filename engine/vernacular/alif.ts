import type { Choice, Place } from '../meter/mode';
import { MOVING, SILENT, STILL } from '../meter/sounds';
import { choice, endsLine, UNSPOKEN, type Setting } from './choices';
import { HELPED, SHORTENED, WITH_ALIF } from './sounds';
import { followsParticles } from './spelling';

function lastAlifChoices(place: Place, hasHamza: boolean, setting: Setting): Choice[] {
  const isLinked = place.follower === 'still';
  if (setting !== 'vowel') return hasHamza ? [choice(isLinked ? MOVING : WITH_ALIF)] : UNSPOKEN;
  if (isLinked) return hasHamza ? [choice(SILENT), choice(HELPED, 1)] : UNSPOKEN;
  return endsLine(place) ? [choice(STILL)] : [choice(STILL), choice(SHORTENED, 4)];
}

/** A madda is often left untyped, and أنا is also said آنا. */
function maddaChoices(bare: string, char: string): Choice[] {
  if (char === 'آ') return [choice(WITH_ALIF, -1)];
  if (/^و?[اأ]نا$/.test(bare)) return [choice(WITH_ALIF, 1)];
  return char === 'ا' ? [choice(WITH_ALIF, 6)] : [];
}

/** A hamza may drop or stay, and people type any of ا أ إ آ for any other. */
export function alifChoices(place: Place, index: number, setting: Setting): Choice[] {
  const { bare } = place.word;
  const char = bare[index];
  const hasHamza = char === 'أ' || char === 'إ';
  if (index === bare.length - 1) return lastAlifChoices(place, hasHamza, setting);

  const madda = maddaChoices(bare, char);
  const isArticle = !hasHamza && bare[index + 1] === 'ل';
  if (setting === 'start' && place.opensLine)
    return [choice(MOVING), choice(SILENT, bare[1] === 'و' ? 1 : 4), ...madda];
  if (setting === 'start') return [choice(SILENT), choice(MOVING, isArticle ? 4 : 1), ...madda];
  if (setting !== 'vowel') return [choice(MOVING), ...madda];
  if (followsParticles(bare, index)) {
    const long = choice(STILL, isArticle || hasHamza ? 2 : -1);
    return [choice(SILENT), long, choice(MOVING, hasHamza ? 1 : 4), ...madda];
  }
  const isClosing = index === bare.length - 2 && place.follower !== 'moving';
  const choices = isClosing ? [choice(STILL)] : [choice(STILL), choice(SHORTENED, 5.5)];
  return char === 'ا' ? choices : choices.concat(hasHamza ? choice(MOVING) : madda);
}

import type { Choice, Place } from '../meter/mode';
import {
  DOUBLED_LINKED,
  DOUBLED_NUNATED,
  LINKED,
  NUNATED,
  SILENT,
  type Sound,
} from '../meter/sounds';
import { UNCOUNTED } from './sounds';
import { isHa, mayTakeTanwin } from './spelling';

/** What the previous letter left: nothing yet, a vowel, a closed syllable, or no sound. */
export type Setting = 'start' | 'vowel' | 'still' | 'dropped';

export const choice = (sound: Sound, cost = 0): Choice => ({ sound, cost });

export const UNSPOKEN = [choice(SILENT)];

export const endsLine = ({ follower }: Place) => follower === 'caesura' || follower === 'rhyme';

export function settingAfter(previous: Sound | undefined): Setting {
  if (!previous || previous === UNCOUNTED) return 'start';
  if (!previous.beats) return 'dropped';
  return previous.beats.endsWith('1') ? 'vowel' : 'still';
}

/** The dialects' one tanwīn, -in, is optional and is seldom written. */
export function tanwinChoices(
  place: Place,
  index: number,
  setting: Setting,
  cost: number,
): Choice[] {
  const { bare, letters } = place.word;
  const isTyped = letters[index].hasTanwin;
  if (!isTyped && (endsLine(place) || !mayTakeTanwin(bare))) return [];
  // A noun before the article is mostly in construct, which takes no tanwīn.
  if (place.after?.bare.startsWith('ال')) cost += 2;
  const isLinked = place.follower === 'still';
  const single = isLinked ? choice(LINKED, cost + 1.5) : choice(NUNATED, cost);
  if (setting === 'still' || isHa(bare[index])) return [single];
  return [single, choice(isLinked ? DOUBLED_LINKED : DOUBLED_NUNATED, single.cost + 3)];
}

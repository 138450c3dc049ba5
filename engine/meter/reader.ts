import { BITS_PER_SOUND } from './features';
import type { Mode, Place } from './mode';
import { Network } from './network';
import { eitherCost } from './softmax';
import type { Sound } from './sounds';
import type { Weights } from './weights';

/** One way to say a word in its place. */
export interface Reading {
  place: Place;
  /** A sound for each letter. */
  sounds: Sound[];
  beats: string;
  cost: number;
}

/** A word's plausible readings, one for each rhythm, likeliest first. */
export type Reader = (place: Place) => Reading[];

interface Prefix {
  earlier: Prefix | undefined;
  sound: Sound | undefined;
  history: number;
  beats: string;
  cost: number;
}

const MAX_READINGS = 10;
const START: Prefix = { earlier: undefined, sound: undefined, history: 0, beats: '', cost: 0 };
const FORCED = [0];

export const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

export function extendHistory(history: number, sound: Sound): number {
  return ((history << BITS_PER_SOUND) | (sound.id + 1)) & 0x3fffffff;
}

function soundsOf({ earlier, sound }: Prefix): Sound[] {
  if (!earlier || !sound) return [];
  const sounds = soundsOf(earlier);
  sounds.push(sound);
  return sounds;
}

function mergeByRhythm(place: Place, prefixes: Prefix[]): Reading[] {
  const readings: Reading[] = [];
  for (const prefix of prefixes) {
    const { beats, cost } = prefix;
    const twin = readings.find((reading) => reading.beats === beats);
    if (twin) twin.cost = eitherCost(twin.cost, cost);
    else readings.push({ place, sounds: soundsOf(prefix), beats, cost });
  }
  return readings.sort(byCost);
}

export function createReader({ letterChoices, readingBeam }: Mode, weights: Weights): Reader {
  const network = new Network(weights);

  function extend(prefixes: Prefix[], place: Place, index: number): Prefix[] {
    const extended: Prefix[] = [];
    let limit = Infinity;
    let isEntered = false;
    for (const earlier of prefixes) {
      if (earlier.cost > limit) break;
      const choices = letterChoices(place, index, earlier.sound);
      if (choices.length > 1 && !isEntered) {
        network.enterLetter(place, index);
        isEntered = true;
      }
      const costs = choices.length > 1 ? network.price(choices, earlier.history) : FORCED;
      for (let i = 0; i < choices.length; i++) {
        const cost = earlier.cost + costs[i];
        if (cost > limit) continue;
        if (cost + readingBeam < limit) limit = cost + readingBeam;
        const { sound } = choices[i];
        const history = extendHistory(earlier.history, sound);
        extended.push({ earlier, sound, history, beats: earlier.beats + sound.beats, cost });
      }
    }
    return extended
      .filter(({ cost }) => cost <= limit)
      .sort(byCost)
      .slice(0, MAX_READINGS);
  }

  return (place) => {
    network.enterWord(place);
    let prefixes = [START];
    for (let i = 0; i < place.word.letters.length; i++) prefixes = extend(prefixes, place, i);
    return mergeByRhythm(place, prefixes);
  };
}

import type { Choice, Place } from '../mode';
import { SILENT, type Sound } from '../sounds';
import { NO_VOWEL, parseWord, type Letter } from '../words';
import { classicalLetterChoices } from './letterChoices';

const UNTYPED_MARK_COST = 10;

/** A choice's cost where every shadda and tanwīn is typed, and most vowels are. */
function literalCost({ sound, cost }: Choice, letter: Letter): number {
  const lacksMark =
    (sound.isDoubled && !letter.hasShadda) || (sound.mark === 'tanwin' && !letter.hasTanwin);
  const lacksVowel = sound.mark === 'vowel' && letter.vowel === NO_VOWEL;
  return cost + (lacksMark ? UNTYPED_MARK_COST : 0) + Number(lacksVowel);
}

function cheapestSounds(place: Place): Sound[] {
  let prefixes = [{ sounds: [] as Sound[], cost: 0 }];
  place.word.letters.forEach((letter, index) => {
    const best = new Map<Sound, (typeof prefixes)[number]>();
    for (const prefix of prefixes) {
      const previous: Sound | undefined = prefix.sounds[index - 1];
      for (const choice of classicalLetterChoices(place, index, previous)) {
        const { sound } = choice;
        const clashes =
          sound.beats[0] === '0'
            ? previous?.beats.endsWith('0')
            : previous === SILENT && !letter.hasShadda;
        const cost = prefix.cost + literalCost(choice, letter) + (clashes ? 1.5 : 0);
        if (cost < (best.get(sound)?.cost ?? Infinity))
          best.set(sound, { sounds: [...prefix.sounds, sound], cost });
      }
    }
    prefixes = [...best.values()];
  });
  return prefixes.reduce((best, prefix) => (prefix.cost < best.cost ? prefix : best)).sounds;
}

/**
 * The rhythm of a fully vowelled word in mid-line before a moving letter, as `1` and `0`, by rule
 * alone. One that opens with `0` has a hamzat al-waṣl.
 */
export function vowelledBeats(text: string): string {
  const sounds = cheapestSounds({
    word: parseWord(text),
    before: undefined,
    after: undefined,
    opensLine: false,
    follower: 'moving',
    marking: 4,
  });
  return sounds.map((sound) => sound.beats).join('');
}

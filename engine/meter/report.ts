import type { Path } from './aligner';
import type { Arc } from './lattice';
import type { Match } from './matcher';
import type { Reading } from './reader';
import type { Break, FootScan, HemistichScan, Variation, WordScan } from './types';
import type { Vowel } from './vowels';
import { fullyMarkedLetters, markedLetters, prosodicLetters } from './writing';

export type HemistichReport = Omit<HemistichScan, 'isRecognised'>;

export const toPattern = (beats: string) => beats.replace(/1/g, '/');

/** How many beats two rhythms share at their start, and then at their end. */
function sharedEnds(heard: string, expected: string): { head: number; tail: number } {
  const most = Math.min(heard.length, expected.length);
  let tail = 0;
  while (tail < most && heard[heard.length - 1 - tail] === expected[expected.length - 1 - tail])
    tail++;
  let head = 0;
  while (head + tail < most && heard[head] === expected[head]) head++;
  return { head, tail };
}

function licencesOf({ readings }: Arc): { licence: Variation; beat: number }[] {
  const found = [];
  let beat = 0;
  for (const { licence, beats } of readings.flatMap(({ sounds }) => sounds)) {
    if (licence) found.push({ licence, beat });
    beat += beats.length;
  }
  return found;
}

/** One entry for a word, or two when it was typed split between the hemistichs. */
function wordScans(
  reading: Reading,
  vowels: Vowel[],
  parts: Match['sadr'],
  isUnusual: boolean,
): WordScan[] {
  const letters = (isUnusual ? fullyMarkedLetters : markedLetters)(reading, vowels);
  const beats = reading.sounds.map((sound) => sound.beats);
  return parts.map(({ text, bare }) => ({
    text,
    marked: letters.splice(0, bare.length).join(''),
    pattern: toPattern(beats.splice(0, bare.length).join('')),
    isUnusual,
  }));
}

/** Lays a path's words over its feet, and says what each hemistich shows. */
export function reportHemistichs(
  { sadr, ajuz }: Match,
  path: Path,
  vowelsOf: (reading: Reading) => Vowel[],
  unusualCost: number,
): HemistichReport[] {
  const halves = ajuz.length ? [sadr, ajuz] : [sadr];
  const typed = halves.flat();
  const expectedBeats = path.feet.map(({ shape }) => shape.beats).join('');
  const footOfBeat = path.feet.flatMap(({ shape }, index) => [...shape.beats].map(() => index));
  const feet: FootScan[] = path.feet.map(({ shape: { name, baseName, beats, variations } }) => ({
    text: '',
    pattern: '',
    expectedPattern: toPattern(beats),
    name,
    baseName,
    variations,
    isBroken: false,
  }));
  const words: WordScan[] = [];
  const breaks: Break[][] = [[], []];

  function noteBreak(arc: Arc, kind: Break['kind'], footIndex: number, expected: string): void {
    const { half, position } = path.feet[footIndex];
    // In tadwīr the word may be typed in the other hemistich than its broken foot.
    const wordIndex = half
      ? Math.max(arc.wordIndex - sadr.length, 0)
      : Math.min(arc.wordIndex, sadr.length - 1);
    const { length } = arc.readings[0].beats;
    const gaps = {
      missingBefore: expected.slice(0, -length),
      missingAfter: expected.slice(length),
    };
    const needed = kind === 'missingBefore' || kind === 'missingAfter' ? gaps[kind] : expected;
    breaks[half].push({
      kind,
      wordIndex,
      word: arc.readings[0].place.word.bare,
      footIndex: position,
      expectedPattern: toPattern(needed),
    });
  }

  function spell(reading: Reading): string[] {
    const vowels = vowelsOf(reading);
    const partCount = reading.place.word === typed[words.length] ? 1 : 2;
    const parts = typed.slice(words.length, words.length + partCount);
    words.push(...wordScans(reading, vowels, parts, reading.cost > unusualCost));
    const letters = prosodicLetters(reading, vowels);
    if (letters.length) letters[letters.length - 1] += ' ';
    return letters;
  }

  let start = 0;
  for (const arc of path.arcs) {
    const heard = arc.readings.map(({ beats }) => beats).join('');
    const expected = expectedBeats.slice(start, start + arc.length);
    const { head, tail } =
      arc.breakKind === 'missingAfter'
        ? { head: heard.length, tail: 0 }
        : sharedEnds(heard, expected);
    const room = expected.length - head - tail;
    // Extra beats at the very end of a hemistich stay with its last foot.
    const nextFoot = path.feet[footOfBeat[start + head]];
    const opensAjuz = nextFoot?.half && !path.feet[footOfBeat[start + head - 1]].half;
    const faultAt =
      start + head - Number(!room && (!nextFoot || (opensAjuz && arc.wordIndex < sadr.length)));
    const placeOf = (beat: number) => {
      if (beat < head) return start + beat;
      if (beat >= heard.length - tail) return start + beat + expected.length - heard.length;
      return faultAt + Math.max(Math.min(beat - head, room - 1), 0);
    };
    arc.readings.flatMap(spell).forEach((letter, beat) => {
      const foot = feet[footOfBeat[placeOf(beat)]];
      foot.text += letter;
      foot.pattern += heard[beat] === '1' ? '/' : '0';
    });
    for (const { licence, beat } of licencesOf(arc)) {
      const foot = feet[footOfBeat[placeOf(beat)] ?? feet.length - 1];
      if (!foot.variations.includes(licence)) foot.variations = [...foot.variations, licence];
    }
    if (arc.breakKind) noteBreak(arc, arc.breakKind, footOfBeat[faultAt], expected);
    start += arc.length;
  }

  return halves.map((own, half) => {
    const ownFeet = feet.filter((_, index) => path.feet[index].half === half);
    const prosodicText = ownFeet
      .map(({ text }) => text)
      .join('')
      .trim();
    for (const foot of ownFeet) {
      foot.text = foot.text.trim();
      foot.isBroken = foot.pattern !== foot.expectedPattern;
    }
    const brokenFootIndexes = ownFeet.flatMap(({ isBroken }, index) => (isBroken ? [index] : []));
    return {
      text: own.map(({ text }) => text).join(' '),
      prosodicText,
      pattern: ownFeet.map(({ pattern }) => pattern).join(''),
      feet: ownFeet,
      confidence: 1 - brokenFootIndexes.length / ownFeet.length,
      brokenFootIndexes,
      brokenWordIndexes: [
        ...new Set(
          breaks[half].flatMap(({ kind, wordIndex }) =>
            kind === 'swappedWords' && wordIndex + 1 < own.length
              ? [wordIndex, wordIndex + 1]
              : wordIndex,
          ),
        ),
      ],
      breaks: breaks[half],
      words: words.splice(0, own.length),
    };
  });
}

import type { FaceMetrics } from './fit';
import type { Measure } from './wrap';

const TATWEEL = '\u0640';
const MAX_TATWEELS_A_WORD = 4;

/** A letter that joins the next one, with its marks. Lām and alif are one shape, never parted. */
const JOIN = /(?:[بتثجحخسشصضطظعغفقكمنهيئ]\p{M}*(?=[آ-غف-ي])|ل\p{M}*(?=[ؤئب-غف-ي]))/gu;
/** Faces draw the name of God as one ligature. */
const DIVINE_NAME = /ل\p{M}*ل\p{M}*ه/u;

export interface Justified {
  text: string;
  /** Added to each space, in ems. */
  wordGap: number;
  width: number;
}

/** Where a scribe would draw the word out: at its last join. */
function kashidaPoint(word: string): number | null {
  if (DIVINE_NAME.test(word) || word.includes(TATWEEL)) return null;
  const last = [...word.matchAll(JOIN)].pop();
  return last ? last.index + last[0].length : null;
}

function drawOut(text: string, width: number, measure: Measure): string {
  const words = text.split(' ');
  const points = words.map(kashidaPoint);
  const places = points.filter((point) => point !== null).length;

  /** Shares the tatweels out among the words, the rhyme word first. */
  function lengthened(total: number) {
    let place = 0;
    return words
      .map((word, index) => {
        const point = points[index];
        if (point === null) return word;
        const share = Math.floor((total + place++) / places);
        return word.slice(0, point) + TATWEEL.repeat(share) + word.slice(point);
      })
      .join(' ');
  }

  let [fitting, tooMany] = [0, places * MAX_TATWEELS_A_WORD + 1];
  while (tooMany - fitting > 1) {
    const total = Math.floor((fitting + tooMany) / 2);
    if (measure(lengthened(total)) <= width) fitting = total;
    else tooMany = total;
  }
  return lengthened(fitting);
}

export const unjustified = (text: string, measure: Measure): Justified => ({
  text,
  wordGap: 0,
  width: measure(text),
});

/** Brings a line to this width as a dīwān does, or leaves it alone if it is far too short. */
export function justify(
  line: string,
  width: number,
  { measure, takesKashida }: FaceMetrics,
  maxWordGap: number,
): Justified {
  const spaces = line.split(' ').length - 1;
  const isNearlyFull = width - measure(line) < 0.08 * spaces;
  const text = takesKashida && !isNearlyFull ? drawOut(line, width, measure) : line;
  const wordGap = (width - measure(text)) / spaces;
  if (spaces > 0 && wordGap <= maxWordGap) return { text, wordGap, width };
  return unjustified(line, measure);
}

/** The width of one line of text, as a multiple of its size. */
export type Measure = (text: string) => number;

/** No word is this long. A run that is gets broken like several, so that it can still wrap. */
const WORD = /(?:\S\p{M}*){1,20}/gu;

const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

function fill(words: string[], widths: number[], space: number, limit: number): string[] {
  const lines: string[] = [];
  let used = Infinity;
  words.forEach((word, index) => {
    used += space + widths[index];
    if (used <= limit) {
      lines[lines.length - 1] += ` ${word}`;
    } else {
      lines.push(word);
      used = widths[index];
    }
  });
  return lines;
}

/** Breaks text into at most this many lines, as even in width as its words allow. */
export function wrapEvenly(text: string, count: number, measure: Measure): string[] {
  if (count === 1) return [text];
  const words = wordsOf(text);
  const widths = words.map(measure);
  const space = measure('ا ا') - 2 * measure('ا');
  let [tooNarrow, enough] = [0, widths.reduce((sum, width) => sum + width + space, 1)];
  while (enough - tooNarrow > 0.05) {
    const limit = (tooNarrow + enough) / 2;
    if (fill(words, widths, space, limit).length <= count) enough = limit;
    else tooNarrow = limit;
  }
  return fill(words, widths, space, enough);
}

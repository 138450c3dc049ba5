import { stripMarks } from '../../../engine/text/marks';
import { clamp, type Box } from '../geometry';
import type { Look } from '../look';
import { arrange, arrangementFor, type Block } from './arrange';
import { justify, unjustified, type Justified } from './justify';
import type { Passage } from './passage';
import { wrapEvenly, type Measure } from './wrap';

/** What setting needs to know of a face. Its measures are multiples of the text's size. */
export interface FaceMetrics {
  measure: Measure;
  rise: number;
  lineHeight: number;
  takesKashida: boolean;
}

export interface SetLine extends Justified {
  /** The middle of the line. */
  x: number;
  baseline: number;
  size: number;
}

/** A passage placed on its page, in page units. */
export interface Setting {
  lines: SetLine[];
  dividers: { x: number; y: number; width: number }[];
  /** The size of the verses' text. */
  size: number;
  bounds: Box;
  /** False where the verses only fit at a size too small to read. */
  isLegible: boolean;
}

// Text sizes on a page 360 wide.
const SMALLEST = 7.5;
const COMFORTABLE = 16;
const LARGEST = 33;

const MAX_LINES_EACH = 6;
/** In ems: room for a first kāf or a last tail that reaches past its line. */
const OVERHANG = 0.6;
const CAPTION_GAP = 0.7;

/** A title or a poet's name, on as few lines as keep it near the size wanted. */
function caption(text: string, wanted: number, width: number, face: FaceMetrics) {
  if (text === '') return { texts: [], size: 0, height: 0 };
  const count = clamp(Math.ceil((face.measure(text) * wanted * 0.8) / width), 1, 2);
  const texts = wrapEvenly(text, count, face.measure);
  const size = Math.min(wanted, width / (Math.max(...texts.map(face.measure)) + OVERHANG));
  return { texts, size, height: (texts.length * face.lineHeight + CAPTION_GAP) * size };
}

/** Fits a passage to its box. Hemistichs stay whole for as long as that leaves them readable. */
export function typeset(passage: Passage, look: Look, box: Box, face: FaceMetrics): Setting {
  const shown = (text?: string | null) =>
    (look.showsMarks ? (text ?? '') : stripMarks(text ?? '')).replace(/\s+/g, ' ').trim();
  const verses = passage.verses.map(({ sadr, ajuz }) => ({ sadr: shown(sadr), ajuz: shown(ajuz) }));
  const [titleText, poetText] = [shown(passage.title), shown(passage.poet)];
  const captionsAt = (size: number) => ({
    title: caption(titleText, Math.min(size * 1.5, 12 + size * 0.3), box.width, face),
    poet: caption(poetText, Math.min(size, 8.5 + size * 0.27), box.width, face),
  });

  function heightAt(block: Block, size: number) {
    const { title, poet } = captionsAt(size);
    return title.height + block.height * size + poet.height;
  }

  const fits: { block: Block; size: number }[] = [];
  function fitWith(linesEach: number) {
    const block = arrange(verses, arrangementFor(look.arrangement, verses.length), linesEach, face);
    let size = Math.min(box.width / (block.width + OVERHANG), box.height / block.height);
    while (heightAt(block, size) > box.height) size *= 0.98;
    return { block, size };
  }

  /** The fewest lines that reach this size or, if none do, those that come nearest. */
  function reach(wanted: number) {
    let best = (fits[1] ??= fitWith(1));
    for (let linesEach = 2; best.size < wanted && linesEach <= MAX_LINES_EACH; linesEach++) {
      const fit = (fits[linesEach] ??= fitWith(linesEach));
      if (fit.size < best.size) break;
      if (fit.size > best.size * 1.08) best = fit;
    }
    return best;
  }

  const natural = Math.min(LARGEST, reach(verses.length > 1 ? SMALLEST : COMFORTABLE).size);
  const wanted = Math.max(Math.min(natural, SMALLEST), natural * (look.fontSize / 100));
  const { block, size: most } = reach(wanted);
  const size = Math.min(wanted, most);

  const { title, poet } = captionsAt(size);
  const height = heightAt(block, size);
  const middle = box.x + box.width / 2;
  const top = box.y + (box.height - height) / 2;
  const versesTop = top + title.height;

  const setCaption = ({ texts, size }: typeof title, from: number) =>
    texts.map((text, row) => ({
      ...unjustified(text, face.measure),
      size,
      x: middle,
      baseline: from + (row * face.lineHeight + face.rise) * size,
    }));
  const lines: SetLine[] = [
    ...setCaption(title, top),
    ...block.lines.map((line) => ({
      ...(block.linesEach === 1
        ? justify(line.text, block.column, face.measure, face.takesKashida)
        : unjustified(line.text, face.measure)),
      size,
      x: middle + line.x * size,
      baseline: versesTop + (line.top + face.rise) * size,
    })),
    ...setCaption(poet, versesTop + block.height * size + CAPTION_GAP * poet.size),
  ];
  const width = Math.max(block.width * size, ...lines.map((line) => line.width * line.size));

  return {
    lines,
    dividers: block.dividers.map(({ y, width }) => ({
      x: middle,
      y: versesTop + y * size,
      width: width * size,
    })),
    size,
    bounds: { x: middle - width / 2, y: top, width, height },
    isLegible: natural >= SMALLEST,
  };
}

import { stripMarks } from '../../../engine/text/marks';
import type { Box } from '../geometry';
import type { Look } from '../look';
import type { Block } from './arrange';
import { CAPTION_GAP, fit, type FaceMetrics } from './fit';
import { justify, unjustified, type Justified } from './justify';
import type { Passage } from './passage';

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
  /** True where the box has no room for the size that was asked for. */
  isHeldBack: boolean;
}

/** The most ems added to a space. Straight margins are worth looser lines among several verses. */
const MAX_WORD_GAP = { alone: 0.45, several: 0.9 };

function asShown({ verses, title = '', poet = '' }: Passage, showsMarks: boolean): Passage {
  const shown = (text: string) =>
    (showsMarks ? text : stripMarks(text)).replace(/\s+/g, ' ').trim();
  return {
    verses: verses.map(({ sadr, ajuz }) => ({ sadr: shown(sadr), ajuz: ajuz && shown(ajuz) })),
    title: shown(title),
    poet: shown(poet),
  };
}

/** Places every line of a passage, in the middle of its box. */
export function typeset(passage: Passage, look: Look, box: Box, face: FaceMetrics): Setting {
  const { block, size, height, title, poet, isLegible, isHeldBack } = fit(
    asShown(passage, look.showsMarks),
    look,
    box,
    face,
  );
  const maxWordGap = passage.verses.length > 1 ? MAX_WORD_GAP.several : MAX_WORD_GAP.alone;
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

  function setVerseLine({ text, x, top }: Block['lines'][number]): SetLine {
    const isWhole = block.linesEach === 1;
    const line =
      isWhole && isLegible
        ? justify(text, block.column, face, maxWordGap)
        : unjustified(text, face.measure);
    // A hemistich left short keeps to its outer margin, so that openings and rhymes still align.
    const outwards = isWhole ? (Math.sign(x) * (block.column - line.width)) / 2 : 0;
    return {
      ...line,
      size,
      x: middle + (x + outwards) * size,
      baseline: versesTop + (top + face.rise) * size,
    };
  }

  const lines = [
    ...setCaption(title, top),
    ...block.lines.map(setVerseLine),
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
    isLegible,
    isHeldBack,
  };
}

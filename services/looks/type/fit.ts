import { clamp, type Size } from '../geometry';
import type { Look } from '../look';
import { arrange, arrangementFor, type Block } from './arrange';
import type { Passage } from './passage';
import { wrapEvenly, type Measure } from './wrap';

/** What setting needs to know of a face. Its measures are multiples of the text's size. */
export interface FaceMetrics {
  measure: Measure;
  rise: number;
  lineHeight: number;
  takesKashida: boolean;
}

// Text sizes on a page 360 wide.
const SMALLEST = 7.5;
const COMFORTABLE = 16;
const WORTH_WRAPPING = 21;
const LARGEST = 50;
/** Of its box's height. The rest is air, and room for a larger size. */
const LONE_VERSE_SHARE = 0.76;

const MAX_LINES_EACH = 6;
/** In ems: room for a first kāf or a last tail that reaches past its line. */
const OVERHANG = 0.6;
export const CAPTION_GAP = 0.7;

/** A title or a poet's name, on as few lines as keep it near the size wanted. */
function caption(text: string, wanted: number, width: number, face: FaceMetrics) {
  if (text === '') return { texts: [], size: 0, height: 0 };
  const count = clamp(Math.ceil((face.measure(text) * wanted * 0.8) / width), 1, 2);
  const texts = wrapEvenly(text, count, face.measure);
  const size = Math.min(wanted, width / (Math.max(...texts.map(face.measure)) + OVERHANG));
  return { texts, size, height: (texts.length * face.lineHeight + CAPTION_GAP) * size };
}

/** Sizes and breaks a passage for its box. Hemistichs stay whole while that leaves them readable. */
export function fit(
  { verses, title = '', poet = '' }: Passage,
  look: Look,
  box: Size,
  face: FaceMetrics,
) {
  const captionsAt = (size: number) => ({
    title: caption(title, Math.min(size * 1.5, 12 + size * 0.3), box.width, face),
    poet: caption(poet, Math.min(size, 8.5 + size * 0.27), box.width, face),
  });

  function heightAt(block: Block, size: number) {
    const captions = captionsAt(size);
    return captions.title.height + block.height * size + captions.poet.height;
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
      const next = (fits[linesEach] ??= fitWith(linesEach));
      if (next.size < best.size) break;
      if (next.size > best.size * 1.08) best = next;
    }
    return best;
  }

  function naturalSize() {
    if (verses.length > 1) return Math.min(LARGEST, reach(SMALLEST).size);
    const whole = reach(0);
    const { block, size } = whole.size >= COMFORTABLE ? whole : reach(WORTH_WRAPPING);
    return Math.min(LARGEST, size, (box.height * LONE_VERSE_SHARE) / block.height);
  }

  const natural = naturalSize();
  const wanted = Math.max(Math.min(natural, SMALLEST), natural * (look.fontSize / 100));
  const { block, size: most } = reach(wanted);
  const size = Math.min(wanted, most);

  return {
    ...captionsAt(size),
    block,
    size,
    height: heightAt(block, size),
    isLegible: natural >= SMALLEST,
    isHeldBack: most < wanted,
  };
}

import {
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkFont,
  type SkTextStyle,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { FACES } from '../../../constants/faces';
import { FACE_IDS, type FaceId } from '../../../constants/lookIds';
import { lazily } from '../../lazily';
import type { ReadAsset } from '../../ports';
import type { FaceMetrics } from './fit';
import type { SetLine } from './typeset';

/** A loaded face, able to measure and write a line. */
export interface Type extends FaceMetrics {
  write(canvas: SkCanvas, line: SetLine, style: Pick<SkTextStyle, 'color' | 'shadows'>): void;
}

interface Cut {
  id: FaceId;
  typeface: SkTypeface;
  font: SkFont;
}

/** Lines are shaped at one size and scaled, so a preview and its card break and space alike. */
const SHAPING_SIZE = 100;
const UNBOUNDED = 100_000;
const MAX_REMEMBERED_WIDTHS = 4000;
/** Has every Arabic letter and sign. */
const LAST_RESORT: FaceId = 'amiri';

const covers = ({ font }: Cut, text: string) => !font.getGlyphIDs(text).includes(0);

/**
 * A word with a letter that the face lacks is set whole in the next face that has it, so that it
 * still joins. A sign that none has, such as an emoji, is left out rather than shown as a box.
 */
function runsOf(text: string, cuts: Cut[]) {
  if (covers(cuts[0], text)) return [{ text, cut: cuts[0] }];
  const last = cuts[cuts.length - 1];
  return text
    .split(/( )/)
    .filter(Boolean)
    .map((typed) => {
      const word = [...typed].filter((sign) => cuts.some((cut) => covers(cut, sign))).join('');
      return { text: word, cut: (word && cuts.find((cut) => covers(cut, word))) || last };
    });
}

function createType(cuts: Cut[]): Type {
  const { id } = cuts[0];
  const { opticalSize, rise, drop, takesKashida } = FACES[id];
  const provider = Skia.TypefaceFontProvider.Make();
  cuts.forEach((cut) => provider.registerFont(cut.typeface, cut.id));
  const builder = Skia.ParagraphBuilder.Make(
    { textDirection: TextDirection.RTL, textAlign: TextAlign.Left },
    provider,
  );
  const widths = new Map<string, number>();

  function shape(text: string, wordGap = 0, style?: SkTextStyle) {
    const wordSpacing = (FACES[id].wordGap + wordGap) * SHAPING_SIZE;
    builder.reset();
    for (const run of runsOf(text, cuts)) {
      const fontFamilies = [run.cut, ...cuts].map((cut) => cut.id);
      const fontSize = SHAPING_SIZE * FACES[run.cut.id].opticalSize;
      builder
        .pushStyle({ ...style, fontFamilies, fontSize, wordSpacing, locale: 'ar' })
        .addText(run.text)
        .pop();
    }
    const paragraph = builder.build();
    paragraph.layout(UNBOUNDED);
    return paragraph;
  }

  return {
    takesKashida,
    rise: rise * opticalSize,
    lineHeight: (rise + drop) * opticalSize,
    measure(text) {
      let width = widths.get(text);
      if (width === undefined) {
        const paragraph = shape(text);
        width = Math.max(0, paragraph.getLongestLine()) / SHAPING_SIZE;
        paragraph.dispose();
        if (widths.size >= MAX_REMEMBERED_WIDTHS) widths.clear();
        widths.set(text, width);
      }
      return width;
    },
    write(canvas, { text, wordGap, width, x, baseline, size }, style) {
      const paragraph = shape(text, wordGap, style);
      canvas.save();
      canvas.translate(x - (width * size) / 2, baseline);
      canvas.scale(size / SHAPING_SIZE, size / SHAPING_SIZE);
      paragraph.paint(canvas, 0, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
      canvas.restore();
      paragraph.dispose();
    },
  };
}

function lazilyByFace<Value>(load: (id: FaceId) => Promise<Value>) {
  const loaders = Object.fromEntries(FACE_IDS.map((id) => [id, lazily(() => load(id))]));
  return (id: FaceId) => loaders[id]();
}

/** Gives a function that reads a face from the app's assets the first time it is asked for. */
export function createTypecase(readAsset: ReadAsset) {
  const loadCut = lazilyByFace(async (id): Promise<Cut> => {
    const data = Skia.Data.fromBytes(await readAsset(FACES[id].file));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`The face ${id} could not be read`);
    return { id, typeface, font: Skia.Font(typeface, SHAPING_SIZE) };
  });
  return lazilyByFace(async (id) => {
    const ids = new Set([id, FACES[id].understudy, LAST_RESORT]);
    return createType(await Promise.all([...ids].map(loadCut)));
  });
}

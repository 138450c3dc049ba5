import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { EXAMPLE_VERSES } from '../../../constants/exampleVerses';
import { ARRANGEMENTS, FACE_IDS, FRAME_IDS, ORNAMENT_IDS } from '../../../constants/lookIds';
import { readFont } from '../../../test/support/headlessSkia';
import { backdropPicture, versePicture } from '../draw/pictures';
import { pixelsOf } from '../draw/skia';
import { DEFAULT_LOOK } from '../readyLooks';
import { setStage } from '../stage';
import { justify } from './justify';
import { createTypecase } from './typecase';
import { typeset } from './typeset';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).headlessSkia(),
);

const loadType = createTypecase(readFont);
const SCREENS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];
const CARD = { width: 1080, height: 1080 };
const [VERSE] = EXAMPLE_VERSES;
// Lines of Imruʾ al-Qays, run together to some eighty letters.
const EIGHTY =
  'كَأَنِّي غَدَاةَ الْبَيْنِ يَوْمَ تَحَمَّلُوا لَدَى سَمُرَاتِ الْحَيِّ نَاقِفُ حَنْظَلِ وُقُوفًا بِهَا صَحْبِي عَلَيَّ مَطِيَّهُمْ يَقُولُونَ لَا تَهْلِكْ أَسًى';

async function set(verses, changes = {}, surface = SCREENS[1]) {
  const look = { ...DEFAULT_LOOK, ...changes };
  return typeset({ verses }, look, setStage(look, surface).textBox, await loadType(look.fontId));
}

test('a face is read only when it is asked for, and only once', async () => {
  const read = vi.fn(readFont);
  const load = createTypecase(read);
  expect(read).not.toHaveBeenCalled();
  await load('amiri');
  await Promise.all([load('ruqaa'), load('ruqaa')]);
  expect(read).toHaveBeenCalledTimes(2);
});

test.each(FACE_IDS)('no ink of %s leaves its box, at the largest size', async (fontId) => {
  const type = await loadType(fontId);
  for (const screen of SCREENS) {
    for (const verse of [{ sadr: 'آهٍ لَأَنْتِ', ajuz: null }, VERSE, { sadr: EIGHTY, ajuz: EIGHTY }]) {
      const stage = setStage({ ...DEFAULT_LOOK, fontId, fontSize: 160 }, screen);
      const pixels = pixelsOf(screen, (canvas) =>
        canvas.drawPicture(versePicture(stage, verse, type)),
      );
      const { x, y, width, height } = stage.textBox;
      let [inside, outside] = [0, 0];
      for (let index = 0; index < pixels.length / 4; index++) {
        if (pixels[index * 4 + 3] < 64) continue;
        const [across, down] = [
          (index % screen.width) / stage.scale - x,
          index / screen.width / stage.scale - y,
        ];
        if (across > -2 && across < width + 2 && down > -2 && down < height + 2) inside++;
        else outside++;
      }
      expect(inside).toBeGreaterThan(200);
      expect(outside).toBe(0);
    }
  }
});

test('two eighty-letter hemistichs stay readable on the smallest phone', async () => {
  for (const fontId of FACE_IDS) {
    expect(
      (await set([{ sadr: EIGHTY, ajuz: EIGHTY }], { fontId }, SCREENS[0])).size,
    ).toBeGreaterThanOrEqual(16);
  }
});

test('each step of the size makes a verse larger', async () => {
  let last = 0;
  for (let fontSize = 50; fontSize <= 160; fontSize += 10) {
    const { size } = await set([VERSE], { fontSize });
    expect(size).toBeGreaterThan(last);
    last = size;
  }
});

test('in columns, first hemistichs line up on the right and second ones on the left', async () => {
  const { lines } = await set([VERSE, EXAMPLE_VERSES[3]], { arrangement: 'columns' }, CARD);
  expect(lines[0].x).toBeGreaterThan(lines[1].x);
  expect([lines[2].x, lines[3].x]).toEqual([lines[0].x, lines[1].x]);
  expect(lines[1].baseline).toBe(lines[0].baseline);
  expect(new Set(lines.map(({ width }) => width)).size).toBe(1);
});

test('too many verses are said to be, and a taller card holds more', async () => {
  const verses = Array(20).fill(VERSE);
  expect((await set(verses, {}, CARD)).isLegible).toBe(false);
  expect((await set(verses, {}, { width: 1080, height: 1920 })).isLegible).toBe(true);
});

test('marks can be hidden', async () => {
  const { lines } = await set([{ sadr: 'عَلَى قَدْرِ', ajuz: null }], { showsMarks: false });
  expect(lines[0].text).toBe('على قدر');
});

test('kashida keeps every letter, and parts neither lām-alif nor the name of God', async () => {
  const amiri = await loadType('amiri');
  const line = 'سَلَامٌ عَلَيْكُمْ وَاللَّهِ دَارُ';
  const { text } = justify(line, amiri.measure(line) + 1, amiri, 0.5);
  expect(text).toContain('ـ');
  expect(text.replaceAll('ـ', '')).toBe(line);
  expect(text).toMatch(/لَا.* وَاللَّهِ دَارُ$/);
});

test('a word with a letter that the face lacks is set whole in another', async () => {
  const [tajawal, plex] = await Promise.all([loadType('tajawal'), loadType('plex')]);
  for (const word of ['گلبي', 'يحبچ'])
    expect(tajawal.measure(word)).toBeCloseTo(plex.measure(word), 3);
  expect(tajawal.measure('قلبي')).not.toBeCloseTo(plex.measure('قلبي'), 3);
  expect(tajawal.measure('قلبي😀')).toBe(tajawal.measure('قلبي'));
});

test('any text fits any look on any screen', async () => {
  const type = await loadType('tajawal');
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60 }),
    fc.constantFrom(EIGHTY, 'س'.repeat(400), '\u064E', ''),
  );
  const look = fc.record({
    arrangement: fc.constantFrom(...ARRANGEMENTS),
    ornament: fc.constantFrom(null, ...ORNAMENT_IDS),
    frame: fc.constantFrom(null, ...FRAME_IDS),
    showsMarks: fc.boolean(),
  });
  const fits = (sadr, ajuz, poet, changes, screen) => {
    const stage = setStage({ ...DEFAULT_LOOK, ...changes }, screen);
    backdropPicture(stage, null).dispose();
    versePicture(stage, { sadr, ajuz, poet }, type).dispose();
    const { bounds, size } = typeset(
      { verses: [{ sadr, ajuz }], poet },
      stage.look,
      stage.textBox,
      type,
    );
    return size > 0 && bounds.width <= stage.textBox.width && bounds.height <= stage.textBox.height;
  };
  fc.assert(fc.property(text, text, text, look, fc.constantFrom(...SCREENS, CARD), fits), {
    seed: 3,
    numRuns: 250,
  });
});

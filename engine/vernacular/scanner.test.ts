import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { VERNACULAR_VERSES } from '../../scripts/bench/vernacularVerses';
import { readAsset } from '../../scripts/dataFiles';
import { validateHemistich } from '../text/hemistich';
import { stripMarks } from '../text/marks';
import { VERNACULAR_METERS } from './meters';
import { createVernacularScanner } from './scanner';

// Every line here is model-written.
const scanner = createVernacularScanner(readAsset('engine/vernacular.bin'));
const [{ sadr: SADR, ajuz: AJUZ }] = VERNACULAR_VERSES;

function scan(verse, meter) {
  const [sadr, ajuz] = verse.split(' * ');
  return scanner.scan({ sadr, ajuz, meter });
}
const verdict = ({ meter, hemistichs }) => [
  meter?.id,
  ...hemistichs.map((each) => each.confidence),
];
const lineOf = (text, meter) => scan(text, meter).hemistichs[0];
const variationsOf = ({ feet }) => feet.flatMap(({ variations }) => variations.map(({ id }) => id));

describe('meters', () => {
  it.each(VERNACULAR_VERSES)('names $meter from bare text', ({ meter, sadr, ajuz }) => {
    expect(verdict(scanner.scan({ sadr, ajuz }))).toEqual([meter, 1, 1]);
  });

  it('has a sample of every meter with feet', () => {
    const ids = VERNACULAR_METERS.filter(({ syllables }) => !syllables).map(({ id }) => id);
    expect(VERNACULAR_VERSES.map(({ meter }) => meter)).toEqual(ids);
  });

  it.each([
    ['abudhiyya', 'sakhri', 'حبيبي ليش تبعد وانته روحي * وتتركني وحيد بهالاذيه'],
    ['nassari', 'sakhri', 'علينه الليل طول والگمر غاب * وگلبي من فراگك يا ولف ذاب'],
    ['ataba', 'sakhri', 'على درب الجبل قلبي سبقني * ومن كتر الهوى والشوق داب'],
    ['zuhayri', 'hijayni_long', 'يا صاحبي ما نسيت ايامنا الحلوه * والروح من غيبتك ما ذاقت السلوى'],
    [
      'mawwal',
      'hijayni_long',
      'يا عين صبرك على اللي راح وفات الدار * والقلب من بعدهم قايد عليه النار',
    ],
    ['muanna', 'rajaz3', 'شو حلوه ايام الصبا بضيعتنا * لما القمر يسهر على خيمتنا'],
  ])('scans %s as %s, pinned by that name or not', (alias, id, verse) => {
    expect(verdict(scan(verse, alias))).toEqual([id, 1, 1]);
    expect(verdict(scan(verse))).toEqual([id, 1, 1]);
  });

  it('knows the short line that closes an ʿatābā', () => {
    expect(scan('على درب الجبل قلبي سبقني * ومن كتر الهوى والشوق داب').meter.form).toBe('qafla');
  });

  it('lets either hemistich end in an extra still letter', () => {
    expect(scan(`${SADR} * ${AJUZ}`).hemistichs[0].feet[2].name).toBe('فَاعِلَاتَانْ');
    expect(scan(`${AJUZ} * ${SADR}`).hemistichs[1].feet[2].name).toBe('فَاعِلَاتَانْ');
  });
});

describe('dārmī', () => {
  const FIRST = 'بالليل اعد نجوم وانطر خيالك';

  it('pauses on two still letters, and offers masḥūb', () => {
    const { hemistichs, alternatives } = scan(`${FIRST} * قلبي يظل مشغول يسال شحالك`);
    expect(hemistichs.map(({ feet }) => feet[1].pattern)).toEqual(['/0/00', '/0/00']);
    expect(alternatives.map(({ id }) => id)).toEqual(['mashub']);
  });

  it('clips last vowels as Iraqis do', () => {
    const verse = 'ما اكدر على الهجران يا نور عيني * تجري دموعي سيول لو تنسى ديني';
    expect(verdict(scan(verse))).toEqual(['darmi', 1, 1]);
  });

  it('is masḥūb without the rhyme', () => {
    expect(verdict(scan(`${FIRST} * قلبي يظل مشغول طول الليالي`))).toEqual(['mashub', 1, 1]);
  });
});

describe('qarrādī', () => {
  it.each([
    ['بدي ارجع عالضيعه', 7],
    ['يا حلوه', 3],
    ['يا حلوه قومي نمشي صوب الوادي', 11],
  ])('counts the syllables of %s and shows no feet', (text, count) => {
    expect(lineOf(text, 'qarradi')).toMatchObject({
      syllables: { count, usual: 7 },
      isRecognised: true,
      feet: [],
      breaks: [],
    });
  });

  it('is never named unless it is pinned', () => {
    expect(scan('بدي ارجع عالضيعه').costs.map(({ meter }) => meter)).not.toContain('qarradi');
  });
});

describe('pronunciation', () => {
  it.each([
    ['no case ending', SADR, 'السهر', 'سسهر', '0//0'],
    ['no lengthened last letter', SADR, 'غاب', 'غاب', '/00'],
    ['a helper vowel', AJUZ, 'الهواجيس', 'لهواجيس', '0//0/0/'],
    ['an unwritten tanwīn', 'في مجلس ما فيه غير النشامى', 'مجلس', 'مجلسن', '/0//0'],
    ['an opening cluster', 'يا صاحبي جتني علومك من بعيد', 'بعيد', 'بعيد', '0/00'],
    ['the alif of هذا', 'هذا حبيب القلب يا ناس جاني', 'هذا', 'هاذا', '/0/0'],
    ['no article in بالي', 'بالي على الغالي طوال الليالي', 'بالي', 'بالي', '/0/0'],
    ['اللي after a vowel', 'يا اللي سكن قلبي وزود غلاهم', 'اللي', 'للي', '0/0'],
  ])('hears %s', (_, text, word, written, pattern) => {
    const line = lineOf(text, 'mashub');
    expect(line.confidence).toBe(1);
    expect(line.words.find((each) => each.text === word).pattern).toBe(pattern);
    expect(stripMarks(line.prosodicText)).toContain(written);
  });

  it('writes no vowel on a last letter', () => {
    const words = VERNACULAR_VERSES.flatMap((verse) => scanner.scan(verse).hemistichs).flatMap(
      (each) => each.words,
    );
    expect(words.filter(({ marked }) => /..[\u064C\u064E-\u0650]\u0651?$/.test(marked))).toEqual(
      [],
    );
  });

  it.each(['مجلسٍ', 'مجلسن', 'مجلس(ن)', 'مجلس ٍ'])('reads the tanwīn of %s', (word) => {
    const patternWith = (spelling) => lineOf(`في ${spelling} ما فيه غير النشامى`).pattern;
    expect(patternWith(word)).toBe(patternWith('مجلس'));
  });

  it.each([
    'ياصاحبي طال السهر و القمر غاب',
    'يـــا صاحبى طآل السهر ، والقمر غآب ..',
    'يا صاحِبي طالْ السّهَرْ والگمَرْ غابْ',
  ])('scans %s as the clean line', (text) => {
    expect(lineOf(text).pattern).toBe(lineOf(SADR).pattern);
  });

  it('says so when it moves a letter that was typed still', () => {
    expect(variationsOf(lineOf(AJUZ.replace('القلب', 'القلبْ')))).toEqual(['helper']);
    expect(variationsOf(lineOf(AJUZ))).toEqual([]);
  });

  it('says so when a و is not counted', () => {
    expect(variationsOf(lineOf(`و${SADR}`, 'mashub'))).toContain('uncounted');
  });

  it('offers other readings, whose spellings force them', () => {
    const options = scanner.otherReadings({ sadr: SADR, ajuz: AJUZ }, 0, 3);
    const forced = options.map(({ spelling }) =>
      scan(`${SADR.replace('السهر', spelling)} * ${AJUZ}`),
    );
    expect(options.map(({ pattern }) => pattern)).toContain('0/0/');
    expect(forced.map(({ hemistichs }) => hemistichs[0].words[3].pattern)).toEqual(
      options.map(({ pattern }) => pattern),
    );
  });
});

describe('breaks', () => {
  it.each([
    ['من كثر الهواجيس تايه', 'missing'],
    ['والقلب من كثر الهواجيس دايم تايه', 'extraWord'],
  ])('finds the slip in %s', (ajuz, kind) => {
    const { meter, hemistichs } = scan(`${SADR} * ${ajuz}`);
    expect(meter.id).toBe('mashub');
    expect(hemistichs.map(({ breaks }) => breaks.map((each) => each.kind))).toEqual([
      [],
      [expect.stringContaining(kind)],
    ]);
  });

  it('does not recognise prose', () => {
    expect(
      scan('اعلنت وزارة الصحة اليوم عن خطة جديدة * لتطوير المستشفيات في المحافظات').meter,
    ).toBeNull();
  });
});

it('gives any valid text a result, in any meter', () => {
  const hemistich = fc
    .string({
      unit: fc.constantFrom(...'االلوويىةهآأإبشنگ    ٍَِّْ'),
      minLength: 2,
      maxLength: 90,
      size: 'max',
    })
    .filter((raw) => validateHemistich(raw).ok);
  const meter = fc.constantFrom('', '', '', 'darmi', 'qarradi', 'wanna', 'shaybani');
  const holds = fc.property(
    hemistich,
    fc.oneof(hemistich, fc.constant('')),
    meter,
    (sadr, ajuz, pinned) => {
      const { hemistichs } = scanner.scan({ sadr, ajuz, meter: pinned });
      const letterCounts = hemistichs.map(
        ({ prosodicText }) => stripMarks(prosodicText).replaceAll(' ', '').length,
      );
      expect(letterCounts).toEqual(hemistichs.map(({ pattern }) => pattern.length));
      expect(hemistichs).toHaveLength(ajuz ? 2 : 1);
    },
  );
  fc.assert(holds, {
    seed: 1,
    numRuns: 150,
    examples: [
      [SADR, 'بالإتِّحادْ', 'radh'],
      ['و و', 'او', ''],
    ],
  });
});

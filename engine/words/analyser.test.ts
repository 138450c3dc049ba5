import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { loadWordAnalyser } from '../../scripts/engine/words';
import { stripMarks } from '../text/marks';

const analyser = loadWordAnalyser();
const analyses = (word) => analyser.analyse(word).analyses;
const best = (word) => analyses(word)[0];
const vowelled = ({ pieces }) => pieces.map(({ text }) => text).join('');

describe('words that other analysers get wrong', () => {
  test('فهم is both ف ه م and ف + هم', () => {
    expect(analyses('فهم')).toContainEqual(
      expect.objectContaining({ root: 'ف ه م', pattern: 'فَعِلَ' }),
    );
    expect(analyses('فهم')).toContainEqual(
      expect.objectContaining({ root: '', prefixes: ['ف'], pos: 'ضمير منفصل' }),
    );
  });

  test('يارب is يا + رب', () => {
    expect(best('يارب')).toMatchObject({ root: 'ر ب ب', prefixes: ['يا'] });
  });

  test('لَأُكْرِمَنَّ has the emphatic nūn', () => {
    const { root, suffixes, roles } = best('لَأُكْرِمَنَّ');
    expect([root, suffixes, roles.suffixes]).toEqual(['ك ر م', ['ن'], ['نون التوكيد الثقيلة']]);
  });

  test('فاطفالهم is ف + أطفال + هم', () => {
    expect(best('فاطفالهم')).toMatchObject({
      root: 'ط ف ل',
      pattern: 'أَفْعَال',
      prefixes: ['ف'],
      suffixes: ['هم'],
    });
  });

  test('بعثر is quadriliteral', () => {
    expect(best('بعثر')).toMatchObject({ root: 'ب ع ث ر', pattern: 'فَعْلَلَ', prefixes: [] });
  });
});

test.each([
  ['استغفر', 'غ ف ر', 'اسْتَفْعَلَ', 'فعل ماضٍ', 'است'],
  ['مكتوب', 'ك ت ب', 'مَفْعُول', 'اسم مفعول', 'مو'],
  ['الشعراء', 'ش ع ر', 'فُعَلَاء', 'جمع تكسير', 'اء'],
  ['المسلمات', 'س ل م', 'مُفْعِل', 'اسم فاعل، جمع مؤنث سالم', 'م'],
  ['عَلَّمَ', 'ع ل م', 'فَعَّلَ', 'فعل ماضٍ', 'ل'],
  ['قُلْ', 'ق و ل', 'فُلْ', 'فعل أمر', ''],
  ['يَعِدُ', 'و ع د', 'يَعِلُ', 'فعل مضارع', ''],
  ['يؤذي', 'ء ذ ي', 'يُفْعِلُ', 'فعل مضارع', ''],
  ['رَمَوْا', 'ر م ي', 'فَعَوْا', 'فعل ماضٍ', ''],
  ['قَاضٍ', 'ق ض ي', 'فَاعٍ', 'اسم فاعل', 'ا'],
  ['استقامة', 'ق و م', 'اسْتِفَالَة', 'مصدر', 'استا'],
  ['قِيلَ', 'ق و ل', 'فُعِلَ', 'فعل ماضٍ، مبني للمجهول', ''],
  ['ميزان', 'و ز ن', 'مِفْعَال', 'اسم آلة', 'ما'],
  ['اطمأن', 'ط م ء ن', 'افْعَلَلَّ', 'فعل ماضٍ', 'ان'],
])('%s: root, pattern, part of speech and augments', (word, root, pattern, pos, augments) => {
  expect(best(word)).toMatchObject({ root, pattern, pos, augments: [...augments] });
});

test.each([
  ['قال', 'قَوَلَ', 'إعلال'],
  ['اضطرب', 'اضْتَرَبَ', 'إبدال'],
  ['مَدَّ', 'مَدَدَ', 'إدغام'],
  ['اتصل', 'اوْتَصَلَ', 'إبدال'],
  ['سماء', 'سَمَاو', 'إعلال'],
  ['آمَنَ', 'أَأْمَنَ', 'إبدال'],
])('the note on %s gives its origin %s', (word, origin, change) => {
  expect(best(word).derivation).toContain(`«${origin}»`);
  expect(best(word).derivation).toContain(change);
});

test('the pieces of a word are coloured by their part', () => {
  const pieces = best('واستغفروا').pieces.map(({ text, part }) => [stripMarks(text), part]);
  expect(pieces).toEqual([
    ['و', 'prefix'],
    ['است', 'augment'],
    ['غفر', 'stem'],
    ['وا', 'suffix'],
  ]);
});

test('vowel marks narrow the analyses', () => {
  expect(analyses('كتب').length).toBeGreaterThan(2);
  expect(analyses('كُتُب').map(({ pos }) => pos)).toEqual(['جمع تكسير']);
});

test('case endings share one analysis, which shows a case only when it is certain', () => {
  expect(
    analyses('القمر')
      .map(vowelled)
      .filter((word) => word.startsWith('الْقَمَر')),
  ).toEqual(['الْقَمَر']);
  expect(vowelled(best('بالقمر'))).toBe('بِالْقَمَرِ');
});

test.each([
  ['مدرسه', 'د ر س'],
  ['الاسلام', 'س ل م'],
  ['مسئول', 'س ء ل'],
  ['إستغفار', 'غ ف ر'],
  ['شئ', 'ش ي ء'],
  ['شاطىء', 'ش ط ء'],
  ['كتاباً', 'ك ت ب'],
  ['\u200F«ﻛـﺎﺗﺐ»', 'ك ت ب'],
])('%s is understood as typed', (word, root) => {
  expect(best(word).root).toBe(root);
});

test.each([
  ['على', 'حرف جر'],
  ['نحن', 'ضمير منفصل'],
  ['للذين', 'اسم موصول'],
  ['التلفزيون', 'اسم معرَّب'],
  ['إبراهيم', 'اسم علم'],
])('%s is named and given no root', (word, pos) => {
  expect(best(word)).toMatchObject({ root: '', pattern: '', pos, isApproximate: false });
});

test('a meaning put together from a relative is marked approximate', () => {
  expect(best('غفر').isApproximate).toBe(false);
  expect(best('المستغفرين')).toMatchObject({
    isApproximate: true,
    meaning: expect.stringContaining('طلب العفو'),
  });
});

test.each([
  [' ', 'empty'],
  ['poem', 'notArabic'],
  ['بيت الشعر', 'manyWords'],
  ['قِ', 'tooShort'],
  ['كلام'.repeat(4), 'tooLong'],
  ['ضصثقث', 'unknown'],
  ['كِتُبِ', 'wrongMarks'],
])('"%s" is refused as %s', (input, problem) => {
  expect(analyser.analyse(input)).toEqual({ problem });
});

test('a huge paste is refused', () => {
  expect(analyser.analyse('ﷺ'.repeat(1_000_000))).toEqual({ problem: 'tooLong' });
});

test('any input gets a refusal, or one to five whole analyses with different labels', () => {
  const from = (letters, maxLength) => fc.string({ unit: fc.constantFrom(...letters), maxLength });
  const inputs = fc.oneof(
    fc.string({ unit: 'binary' }),
    from('اأآءئىةويلمنتسبكهقدعر', 7),
    from('اويلمنتهقد\u064B\u064E\u064F\u0650\u0651\u0652\u0670', 8),
  );
  fc.assert(
    fc.property(inputs, (input) => {
      const outcome = analyser.analyse(input);
      if (outcome.problem) return;
      const labels = outcome.analyses.map(({ label }) => label);
      expect(new Set(labels).size).toBe(labels.length);
      expect([1, 2, 3, 4, 5]).toContain(labels.length);
      for (const { pieces, roles, isApproximate, ...texts } of outcome.analyses) {
        expect(
          `${vowelled({ pieces })} ${Object.values(roles)} ${Object.values(texts)}`,
        ).not.toMatch(/[A-Za-z0-9']/);
      }
    }),
    { seed: 6, numRuns: 3000 },
  );
}, 60_000);

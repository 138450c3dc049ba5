import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readAsset } from '../../scripts/dataFiles';
import { createClassicalScanner } from '../meter/classical/scanner';
import { cleanHemistich, validateHemistich } from '../text/hemistich';
import { stripMarks } from '../text/marks';
import { classicalRhyme, vernacularRhyme } from './poemRhyme';
import { qafiyaOf } from './qafiya';
import { classicalEnding } from './rawi';

/** A poem from its last words, with `ṣadr/ʿajuz` where the ṣadr's matters. */
const poem = (words) =>
  words.split(' ').map((word) => {
    const [ajuz, sadr = 'غيث'] = word.split('/').reverse();
    return { sadr, ajuz };
  });

const strays = ({ verses }, half = 'last') => verses.flatMap((v, n) => (v[half]?.strays ? n : []));

describe('the rawī of one line', () => {
  test.each([
    ['فحوملِ', 'ل'],
    ['غلابا', 'ب'],
    ['فرجامُها', 'م'],
    ['لِيَبْتَلِي', 'ل'],
    ['ذَهَبُوا', 'ب'],
    ['رَوَاحِلُهْ', 'ل'],
    ['مَنْزِلٍ', 'ل'],
    ['جَمِيلًا', 'ل'],
    ['القَضَاءُ', 'ء'],
    ['دَائِي', 'ء'],
    ['الوَرَى', 'ر'],
    ['الهَوَى', 'و'],
    ['بَاقِيَا', 'ي'],
    ['العَافِيَة', 'ي'],
    ['هَوَايَ', 'ي'],
    ['يَرَاهَا', 'ه'],
    ['فِيهِ', 'ه'],
    ['مِنْهُ', 'ه'],
    ['الحَيَاةِ', 'ت'],
  ])('%s rests on %s, with its marks or without', (word, rawi) => {
    expect(classicalEnding(word).rawis[0]).toBe(rawi);
    expect(classicalEnding(stripMarks(word)).rawis[0]).toBe(rawi);
  });
});

describe('the rawī of a classical poem', () => {
  test.each([
    ['a written and an unwritten waṣl', 'فحومل ليبتلي وتجملي', 'ل', []],
    ['a maqṣūra', 'الدجى الغضا فانجلى الورى', 'ا', []],
    ['a maqṣūra that favours one consonant', 'الندى الوغى الصدى الفدا مدى', 'ا', []],
    ['a tāʾ of both shapes', 'مقلتي جلت بنظرة نشوتي', 'ت', []],
    ['a doubled yāʾ without its shadda', 'الولي علي الوفي', 'ي', []],
    ['an undotted yāʾ', 'وحدى المجد التحدى', 'د', []],
    ['a lightened hamza', 'الورى تقرأ جرى', 'ر', []],
    ['a second section', 'قمر سهر وتر مطر شجر حجر غرام سلام كلام', 'ر', []],
    ['a muzdawij', 'القوت/يموت البيوت/السكوت فذر/القدر', null, []],
    ['another consonant', 'فحومل تزود ليبتلي', 'ل', [1]],
    ['another consonant before the same alif', 'غلابا ركابا سلاما', 'ب', [2]],
    ['another consonant before the same ها', 'فرجامها سلامها ديارها', 'م', [2]],
    ['the second of two verses', 'المكارم تزود', 'م', [1]],
  ])('%s', (_, words, rawi, flagged) => {
    const rhyme = classicalRhyme(poem(words));
    expect([rhyme.rawi, strays(rhyme), rhyme.sadrRawi]).toEqual([rawi, flagged, null]);
  });
});

describe('the two rhymes of a Nabaṭī poem', () => {
  test.each([
    ['both kept', 'البال/سنين الحال/حنين قال/العين', 'ل', []],
    ['a ṣadr that strays', 'البال/سنين الشوق/حنين قال/العين', 'ل', [1]],
    ['an opening ṣadr on the ʿajuz rhyme', 'الزين/سنين الحال/حنين قال/العين', 'ل', []],
    ['ة with ه', 'مثيله/سنين ثقيلةٍ/حنين دليله/العين', 'ل', []],
    ['ض with ظ', 'فاض/سنين غاظ/حنين الرياض/العين', 'ض', []],
    ['ṣadrs left unrhymed', 'البال/سنين الشوق/حنين درب/العين', null, []],
  ])('%s', (_, words, sadrRawi, flagged) => {
    const rhyme = vernacularRhyme(poem(words));
    expect([rhyme.rawi, strays(rhyme)]).toEqual(['ن', []]);
    expect([rhyme.sadrRawi, strays(rhyme, 'sadr')]).toEqual([sadrRawi, flagged]);
  });

  test('an abūdhiyya closes on another rhyme by rule', () => {
    expect(strays(vernacularRhyme(poem('وردها/وردها وردها/عليه')))).toEqual([]);
  });
});

describe('the qāfiya', () => {
  const scanner = createClassicalScanner(readAsset('engine/classical.bin'));
  test.each([
    ['Imruʾ al-Qays', 'بِسِقْطِ اللِّوَى بَيْنَ الدَّخُولِ فَحَوْمَلِ', 'حَوْمَلِي'],
    ['Imruʾ al-Qays', 'كَجُلْمُودِ صَخْرٍ حَطَّهُ السَّيْلُ مِنْ عَلِ', 'مِنْ عَلِي'],
    ['Ṭarafa', 'ويأتيك بالأخبار من لم تزود', 'زوّد'],
    ['Labīd', 'بِمِنًى تَأَبَّدَ غَوْلُهَا فَرِجَامُهَا', 'جَامُهَا'],
  ])('%s: %s', (_, line, qafiya) => {
    expect(qafiyaOf(scanner.scan({ sadr: cleanHemistich(line) }).hemistichs[0])).toBe(qafiya);
  });
});

test('any valid lines get one letter each, and most of them are never flagged', () => {
  const half = fc
    .string({ unit: fc.constantFrom(...'اىويهةءآلمگ َِّْٰ'), minLength: 2 })
    .filter((text) => validateHemistich(text).ok)
    .map(cleanHemistich);
  const lines = fc.array(fc.record({ sadr: half, ajuz: half }, { requiredKeys: ['sadr'] }));
  const judges = fc.constantFrom(classicalRhyme, vernacularRhyme);
  const property = fc.property(lines, judges, (poem, judge) => {
    const rhyme = judge(poem);
    expect(rhyme.verses.map(({ last }) => last.rawi.length)).toEqual(poem.map(() => 1));
    expect(strays(rhyme).length).toBeLessThanOrEqual(poem.length / 2);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadMorphology } from '../../scripts/engine/words';
import { VERB_INFLECTIONS } from './grammar/conjugation';

const morphology = loadMorphology();

function inFormOf(model, lemma) {
  const [reading] = morphology.read(model);
  const [lexeme] = morphology.lookUp(lemma, reading.wordClass);
  return morphology.inflect(lexeme, reading).map(({ text }) => text);
}

test('a reading gives the lemma, the clitics and the features', () => {
  expect(morphology.read('فسيكتبونها')[0]).toMatchObject({
    text: 'فَسَيَكْتُبُونَهَا',
    lemma: 'كَتَب',
    wordClass: 'verb',
    proclitics: ['fa', 'future'],
    enclitics: ['ha'],
    features: { person: 3, number: 'plural', tense: 'present', mood: 'indicative' },
  });
  expect(morphology.read('الشمس')[0].features.gender).toBe('feminine');
});

test.each([
  ['كَتَبْتُ', 'قَالَ', 'قُلْتُ'],
  ['كَتَبْتُ', 'خَافَ', 'خِفْتُ'],
  ['كَتَبْتُ', 'مَدَّ', 'مَدَدْتُ'],
  ['كَتَبْتُ', 'بَاتَ', 'بِتُّ'],
  ['كَتَبَتْ', 'دَعَا', 'دَعَتْ'],
  ['كَتَبُوا', 'نَسِيَ', 'نَسُوا'],
  ['كَتَبُوا', 'جَاءَ', 'جَاؤُوا'],
  ['كَتَبَهُ', 'رَأَى', 'رَآهُ'],
  ['كُتِبَ', 'سَأَلَ', 'سُئِلَ'],
  ['كَتَبْتُمُوهُ', 'أَعْطَى', 'أَعْطَيْتُمُوهُ'],
  ['يَكْتُبُونَ', 'سَعَى', 'يَسْعَوْنَ'],
  ['يَكْتُبُهُ', 'وَقَى', 'يَقِيهِ'],
  ['تَكْتُبِينَ', 'رَأَى', 'تَرَيْنَ'],
  ['أَكْتُبُ', 'أَكَلَ', 'آكُلُ'],
  ['يَكْتُبْ', 'اِسْتَطَاعَ', 'يَسْتَطِعْ'],
  ['يَكْتُبُ', 'اِزْدَهَرَ', 'يَزْدَهِرُ'],
  ['يَكْتُبُ', 'أَيْقَنَ', 'يُوقِنُ'],
  ['يَكْتُبُ', 'آمَنَ', 'يُؤْمِنُ'],
  ['اُكْتُبْ', 'أَخَذَ', 'خُذْ'],
  ['اُكْتُبْ', 'أَقَامَ', 'أَقِمْ'],
  ['اُكْتُبُوا', 'رَمَى', 'ارْمُوا'],
  ['وَبِقُلُوبِهِمْ', 'فُؤَاد', 'وَبِأَفْئِدَتِهِمْ'],
  ['لِلْقَلْبِ', 'لَيْل', 'لِلَّيْلِ'],
  ['قَلْبِي', 'هَوًى', 'هَوَايَ'],
  ['قَلْبِهِ', 'أَخ', 'أَخِيهِ'],
  ['قَلْبُهُ', 'سَمَاء', 'سَمَاؤُهُ'],
  ['قَلْبُهَا', 'حَيَاة', 'حَيَاتُهَا'],
  ['قَلْبًا', 'شَيْء', 'شَيْئًا'],
  ['قَلْبَانِ', 'فَتًى', 'فَتَيَانِ'],
  ['بِقُلُوبٍ', 'مَسْجِد', 'بِمَسَاجِدَ'],
  ['قُلُوبٌ', 'نَظْرَة', 'نَظَرَاتٌ'],
  ['الْجَمِيلَةُ', 'أَحْمَر', 'الْحَمْرَاءُ'],
  ['جَمِيلٌ', 'عَالٍ', 'عَالٍ'],
])('in the form of %s, %s is %s', (model, lemma, expected) => {
  expect(inFormOf(model, lemma)[0]).toBe(expected);
});

test('a plural leads to the other plurals of its singular', () => {
  const [reading] = morphology.read('الْكُرَمَاءِ');
  const plurals = morphology.inflect(reading.lexeme, reading).map(({ text }) => text);
  expect(plurals).toContain('الْكِرَامِ');
});

test('every verb form that is generated is read back', () => {
  const verbs = 'نَصَرَ وَعَدَ بَاعَ دَعَا رَضِيَ رَدَّ قَرَأَ أَمَرَ طَوَى أَرَادَ اِهْتَدَى اِسْتَعَدَّ تَدَحْرَجَ'.split(' ');
  fc.assert(
    fc.property(
      fc.constantFrom(...verbs),
      fc.constantFrom(...VERB_INFLECTIONS),
      (verb, { features }) => {
        const [lexeme] = morphology.lookUp(verb, 'verb');
        const [{ text }] = morphology.inflect(lexeme, {
          proclitics: ['wa'],
          features,
          enclitics: [],
        });
        const readings = morphology
          .read(text, Infinity)
          .filter((reading) => reading.lexeme === lexeme);
        expect(readings.map((reading) => reading.features)).toContainEqual(features);
      },
    ),
    { seed: 7, numRuns: 800 },
  );
}, 60_000);

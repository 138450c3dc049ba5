import { expect, test } from 'vitest';

import { loadRegister } from '../../../scripts/engine/rewording';
import { stripMarks } from '../../text/marks';
import { readProse } from '../versify/prose';
import { finish } from '../work';
import { parse } from './parse';

const { sensesOf } = loadRegister('classical').language;

const vowel = (text) =>
  finish(parse(finish(readProse(text, sensesOf)).tokens))
    .map(({ sense }) => sense.reading.text)
    .join(' ');

test.each([
  ['subject and object', 'فَتَحَ الْحَارِسُ الْبَابَ'],
  ['iḍāfa and its adjective', 'قَرَأْتُ كِتَابَ الشَّاعِرِ الْكَبِيرِ'],
  ['إنّ', 'إِنَّ الطَّرِيقَ طَوِيلٌ'],
  ['كان, said once for two subjects', 'كَانَ الْبَحْرُ هَادِئًا وَالْهَوَاءُ بَارِدًا'],
  ['a diptote', 'صَلَّيْنَا فِي مَسَاجِدَ قَدِيمَةٍ'],
  ['a sound feminine plural', 'سَمِعْنَا الْحِكَايَاتِ'],
  ['the subjunctive, over و', 'أُرِيدُ أَنْ أَكْتُبَ وَأَقْرَأَ'],
  ['the jussive', 'لَمْ أَسْمَعْ صَوْتَكَ'],
  ['a prohibition', 'لَا تَتْرُكْ صَدِيقَكَ'],
  ['a delayed topic', 'فِي الْحَدِيقَةِ شَجَرَةٌ كَبِيرَةٌ'],
  ['the لا that denies a kind', 'لَا خَيْرَ فِي الْكَذِبِ'],
  ['wonder', 'مَا أَجْمَلَ الرَّبِيعَ'],
  ['a woman who is called', 'أُحِبُّكِ يَا أُمِّي'],
  ['ت as the speaker and as a feminine', 'شَرِبْتُ الْقَهْوَةَ وَغَابَتْ الشَّمْسُ'],
  ['places and names that refuse tanwīn', 'سَافَرَ عُثْمَانُ مِنْ حَلَبَ إِلَى مِصْرَ'],
  ['a second verb of the same subject', 'طَبَخَتْ جَدَّتِي الطَّعَامَ وَغَسَلَتْ الثِّيَابَ'],
  ['the ف of consequence', 'لَا تُهْمِلْ دَرْسَكَ فَتَنْدَمَ'],
  ['two answers to a command', 'تَعَالَ نَجْلِسْ وَنَشْرَبْ الشَّايَ'],
  ['a weak verb of the speaker', 'اشْتَرَيْتُ كِتَابًا'],
])('vowels %s', (_, vowelled) => {
  expect(vowel(stripMarks(vowelled))).toBe(vowelled.normalize('NFC'));
});

test('obeys a typed mark', () => {
  expect(vowel('شربتَ الماء')).toBe('شَرِبْتَ الْمَاءَ');
});

test('spells a small number for the gender of what it counts', () => {
  expect(stripMarks(vowel('قرأت 3 كتب في ٥ ساعات'))).toBe('قرأت ثلاثة كتب في خمس ساعات');
});

import type { ClassicalMeterId } from '../engine/meter/classical/meters';

interface ExampleVerse {
  sadr: string;
  ajuz: string;
  poet: string;
  meter: ClassicalMeterId;
}

/** Famous old lines, shown where the user has no verse of their own yet. */
export const EXAMPLE_VERSES: readonly ExampleVerse[] = [
  {
    sadr: 'عَلَى قَدْرِ أَهْلِ العَزْمِ تَأْتِي العَزَائِمُ',
    ajuz: 'وَتَأْتِي عَلَى قَدْرِ الكِرَامِ المَكَارِمُ',
    poet: 'المتنبي',
    meter: 'tawil',
  },
  {
    sadr: 'دَعِ الأَيَّامَ تَفْعَلُ مَا تَشَاءُ',
    ajuz: 'وَطِبْ نَفْسًا إِذَا حَكَمَ القَضَاءُ',
    poet: 'الشافعي',
    meter: 'wafir',
  },
  {
    sadr: 'نَقِّلْ فُؤَادَكَ حَيْثُ شِئْتَ مِنَ الهَوَى',
    ajuz: 'مَا الحُبُّ إِلَّا لِلْحَبِيبِ الأَوَّلِ',
    poet: 'أبو تمام',
    meter: 'kamil',
  },
  {
    sadr: 'أَضْحَى التَّنَائِي بَدِيلًا مِنْ تَدَانِينَا',
    ajuz: 'وَنَابَ عَنْ طِيبِ لُقْيَانَا تَجَافِينَا',
    poet: 'ابن زيدون',
    meter: 'basit',
  },
  {
    sadr: 'سَتُبْدِي لَكَ الأَيَّامُ مَا كُنْتَ جَاهِلًا',
    ajuz: 'وَيَأْتِيكَ بِالأَخْبَارِ مَنْ لَمْ تُزَوِّدِ',
    poet: 'طرفة بن العبد',
    meter: 'tawil',
  },
  {
    sadr: 'جَادَكَ الغَيْثُ إِذَا الغَيْثُ هَمَى',
    ajuz: 'يَا زَمَانَ الوَصْلِ بِالأَنْدَلُسِ',
    poet: 'لسان الدين بن الخطيب',
    meter: 'ramal',
  },
  {
    sadr: 'أَرَاكَ عَصِيَّ الدَّمْعِ شِيمَتُكَ الصَّبْرُ',
    ajuz: 'أَمَا لِلْهَوَى نَهْيٌ عَلَيْكَ وَلَا أَمْرُ',
    poet: 'أبو فراس الحمداني',
    meter: 'tawil',
  },
];

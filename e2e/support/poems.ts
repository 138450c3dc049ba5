import { finished, newPoem } from '../../services/poems/poem';
import { seedRecords } from './seed';

const verses = (...lines) => lines.map(([sadr, ajuz]) => ({ sadr, ajuz }));

export const MUTANABBI = {
  title: 'على قدر أهل العزم',
  poet: 'المتنبي',
  verses: verses(
    ['على قدر أهل العزم تأتي العزائم', 'وتأتي على قدر الكرام المكارم'],
    ['وتعظم في عين الصغير صغارها', 'وتصغر في عين العظيم العظائم'],
    ['وقفت وما في الموت شك لواقف', 'كأنك في جفن الردى وهو نائم'],
  ),
};

export const SHAFII = {
  title: 'دع الأيام',
  poet: 'الشافعي',
  meter: 'wafir',
  verses: verses(
    ['دَعِ الأَيَّامَ تَفْعَلُ مَا تَشَاءُ', 'وَطِبْ نَفْسًا إِذَا حَكَمَ القَضَاءُ'],
    ['وَلَا تَجْزَعْ لِحَادِثَةِ اللَّيَالِي', 'فَمَا لِحَوَادِثِ الدُّنْيَا بَقَاءُ'],
  ),
};

/** The records of these poems, which get the ids poem-1, poem-2 and so on. */
export function poemRecords(contents) {
  const poems = contents.map((content, n) => finished(newPoem(`poem-${n + 1}`, content)));
  return Object.fromEntries(poems.map((poem) => [`poem:${poem.id}`, poem]));
}

export const seedPoems = (page, contents) => seedRecords(page, poemRecords(contents));

import { createPoems } from '../../services/poems/poems';
import { createRecords } from '../../services/storage/records';
import { memoryServices, memoryStorage } from './memoryServices';

export const verses = (...lines) => lines.map(([sadr, ajuz = null]) => ({ sadr, ajuz }));

/** The poems service as a launch over this storage would find it. */
export function launchPoems(storage = memoryStorage()) {
  const services = { ...memoryServices(), storage };
  return createPoems(services, createRecords(services));
}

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

/** Imruʾ al-Qays's opening with a word added to its third verse, then a verse of Ṭarafa's. */
export const FLAWED = {
  title: 'قفا نبك',
  poet: 'امرؤ القيس',
  verses: verses(
    ['قفا نبك من ذكرى حبيب ومنزل', 'بسقط اللوى بين الدخول فحومل'],
    ['مكر مفر مقبل مدبر معا', 'كجلمود صخر حطه السيل من عل'],
    ['وليل كموج البحر أرخى سدوله', 'علي بأنواع الهموم كلها ليبتلي'],
    ['ستبدي لك الأيام ما كنت جاهلا', 'ويأتيك بالأخبار من لم تزود'],
  ),
};

export const RAKAN = {
  title: 'يا ما حلا الفنجال',
  poet: 'راكان بن حثلين',
  verses: verses(
    ['يا ما حلا الفنجال مع سيحة البال', 'في مجلس ما فيه نفس ثقيله'],
    ['هذا ولد عم وهذا ولد خال', 'وهذا رفيق ما لقينا مثيله'],
  ),
};

/** Model-written masḥūb, in words that fuṣḥā does not have. */
export const COLLOQUIAL = {
  title: 'يا صاحبي',
  verses: verses(
    ['يا صاحبي وش فيك ما عاد تقرا', 'خط اللي بقلبه من الشوق زايد'],
    ['ابغى اشوفك بس لو كان بكرا', 'ماني على فرقاك يا زين قايد'],
  ),
};

/** Model-written: the nouns and verbs whose place in a sentence their form does not tell. */
import type { Reading } from '../../words/types';
import { skeletonSet, wordSet } from '../lexicon/wordSet';

/** Adverbs of place and time that govern a genitive, as a preposition does. */
export const isLocative = wordSet(`
  عِنْد بَعْد قَبْل بَيْن فَوْق تَحْت أَمَام خَلْف وَرَاء دُون حَوْل نَحْو خِلَال طَوَال طِوَال طِيلَة رَغْم
  أَثْنَاء تُجَاه صَوْب قُرْب عَبْر ضِدّ وَسْط وَسَط دَاخِل خَارِج عَقِب إِثْر قُبَيْل وَحْد جَنْب ضِمْن أَجْل`);

export const isTime = wordSet(`
  يَوْم لَيْل لَيْلَة نَهَار صَبَاح مَسَاء صُبْح فَجْر ظُهْر عَصْر غَد أَمْس آن عَام سَنَة شَهْر أُسْبُوع سَاعَة
  دَقِيقَة لَحْظَة حِين وَقْت مَرَّة زَمَن زَمَان دَهْر بَارِحَة بَارِح صَيْف شِتَاء مُدَّة فَتْرَة عَشِيَّة`);

export const isPlace = wordSet(`
  بَيْت دَار مَنْزِل غُرْفَة مَدْرَسَة جَامِعَة مَسْجِد سُوق شَارِع طَرِيق دَرْب حَدِيقَة بُسْتَان حَقْل مَزْرَعَة قَرْيَة
  مَدِينَة بَلَد بَلْدَة وَطَن أَرْض سَمَاء بَحْر نَهْر وَادِي صَحْرَاء غَابَة مَكَان حَيّ مَكْتَب مَكْتَبَة مَطَار مَحَطَّة
  مَطْبَخ مَقْهَى مَلْعَب سَاحَة قَلْب صَدْر دُنْيَا عَالَم أُفُق مُسْتَشْفَى`);

/** Feelings and qualities. */
export const isAbstract = wordSet(`
  حُبّ حُزْن فَرَح شَوْق أَمَل صَبْر خَيْر سَعَادَة رَاحَة تَعَب خَوْف هَمّ أَلَم حِقْد نُور ظَلَام جَمَال كَرَم نَجَاح
  أَمَان أَمْن سَلَام صِحَّة عِلْم شُكْر مَحَبَّة حَنَان هُدُوء شِدَّة ظُلْم عَدْل يَأْس غَضَب وَفَاء رَحْمَة شِفَاء
  وَحْدَة اِنْتِظَار مَلَل قَلَق نَدَم فَخْر سُرُور سَكِينَة دِفْء حَنِين تَوْفِيق`);

/** Nouns that take their gender and their part in the sentence from their genitive. */
export const isQuantifier = wordSet('كُلّ بَعْض جَمِيع مُعْظَم أَيّ أَغْلَب نِصْف طُول ذَات آخِر أَوَّل');

/** Nouns that never stand without a genitive, and stay indefinite before one. */
export const isComparer = wordSet('مِثْل غَيْر سِوَى');

/** A noun that names something, and does no particle's work. */
export const isPlainNoun = ({ wordClass, lemma }: Reading) =>
  wordClass === 'noun' &&
  !isLocative(lemma) &&
  !isQuantifier(lemma) &&
  !isComparer(lemma) &&
  lemma !== 'خَيْر' &&
  lemma !== 'شَرّ';

/** Adjectives that the lexicon files as nouns. */
export const isQualifier = wordSet('أُولَى أُخْرَى آخَر ذُو ذَا ذِي ذَات وَاحِد ثَانِي ثَالِث');

/** In the indefinite accusative these are adverbs or whole sentences. */
export const isAdverbial = wordSet(`
  جِدّ أَيْض دَائِم دَوْم أَبَد كَثِير قَلِيل حَقّ فِعْل طَبْع أَخِير أَوَّل جَمِيع سَرِيع بَاكِر مُبَكِّر طَوِيل
  قَرِيب بَعِيد فَجْأَة جَيِّد تَمَام غَالِب عَادَة خُصُوص فَوْر مُجَدَّد قَدِيم حَتْم صُدْفَة سَوِيّ مُطْلَق`);

export const isGreeting = wordSet('شُكْر عَفْو عُذْر أَهْل سَهْل مَرْحَب وَدَاع هَنِيء مَهْل صَبْر حَمْد رَجَاء');

/** Counts after which the counted noun is a singular accusative. */
export const isTens = (word: string) => /(?:عشر|ثلاث|أربع|خمس|ست|سبع|ثمان|تسع)[وي]ن$/.test(word);

/** People, where the lexicon does not say so. */
export const isPerson = wordSet(`
  نَاس إِنْسَان قَوْم أَهْل اِبْن اِبْنَة بِنْت أُخْت أَخ أَب أُمّ جَدّ جَدَّة عَمّ خَال زَوْج زَوْجَة وَلَد طِفْل رَجُل
  اِمْرَأَة مَرْأَة مَرْء نِسَاء صَدِيق صَاحِب جَار ضَيْف حَبِيب طَالِب مُعَلِّم أُسْتَاذ طَبِيب شَيْخ شَابّ فَتَى فَتَاة
  عَامِل فَلَّاح شَاعِر أَحَد رَبّ وَالِد وَالِدَة تِلْمِيذ زَمِيل مُدِير جُنْدِيّ صَيَّاد عَدُوّ بَشَر رَفِيق`);

/** Singulars that name many people, and so may agree as plurals. */
export const isCollective = wordSet('نَاس قَوْم أَهْل بَشَر شَبَاب جَمِيع نِسَاء');

export const isEitherGender = wordSet('طَرِيق سَبِيل سُوق حَال رُوح سِكِّين دَرْب');

/** كان and her sisters. */
export const isCopula = skeletonSet('كان ليس صار أصبح أمسى أضحى بات ظلّ زال دام بقي بدا');

/** Those of them that often need no predicate: يبقى الأثر. */
export const mayBeWhole = skeletonSet('بقي بدا');

/** Verbs that a present verb completes: بدأ يكتب. */
export const isAuxiliary = skeletonSet('بدأ أخذ راح كاد جعل عاد شرع مضى');

export const isSaying = skeletonSet('قال سأل صاح نادى همس أجاب');

export const isGiving = skeletonSet('أعطى منح وهب أهدى رزق');

export const takesTwoObjects = skeletonSet(`
  أعطى منح وهب أهدى علّم جعل ظنّ حسب وجد سمّى رزق سقى أطعم كسا زاد جزى سأل اعتبر أرى ألهم أسكن بلّغ ملأ`);

export const isIntransitive = skeletonSet(`
  ذهب خرج جلس نام قام وقف سافر عاد رجع مشى جرى ركض طار غاب طلع أشرق غرب نزل هطل سقط مات ضحك ابتسم
  بكى فرح حزن غضب تعب مرض نجح فشل اشتاق استيقظ انتهى انكسر انقطع تفتّح تأخّر تغيّر تعطّل اجتمع اقترب
  ابتعد ارتفع اشتدّ هبّ مرّ مضى رحل ضاع كبر طال سار صبر فكّر نظر استمع تحدّث اتّصل شعر بحث حصل فاز
  اجتهد سكت صمت هدأ ذبل نما لمع تساقط اختفى توقّف ازداد امتلأ انطفأ احترق ضاق حنّ هرب أثمر أزهر أمطر أظلم دمع فاح صفا حيي`);

/** These often bear a pronoun, but a noun after them is mostly their subject. */
export const mayTakeGoal = skeletonSet('جاء أتى دخل وصل سكن حضر زاد');

export const isTransitive = skeletonSet(`
  أحبّ أراد شرب أكل قرأ كتب اشترى باع رأى سمع وجد فتح أغلق زار نسي تذكّر أخذ أعطى طلب حمل زرع حصد
  بنى صنع طبخ غسل لبس ركب فقد ترك نال حقّق ساعد شاهد قابل انتظر أرسل رسم حفظ فهم عرف استطاع تمنّى
  رحم جمع ملأ وضع قضى أنهى أعدّ شكر كره احترم ملك أضاع ضيّع قطف سقى أطعم تناول ودّع استقبل بذل أطال أدام أسعد`);

export const isHumanAct = skeletonSet(`
  جلس سافر مشى ركض ضحك ابتسم بكى فرح حزن غضب تعب مرض اشتاق استيقظ صبر فكّر نظر استمع تحدّث اتّصل شعر
  بحث اجتهد سكت خاف ندم اعتذر صلّى سهر لعب حلم أسرع`);

/** Things do these too, but seldom without being named as the subject. */
export const isErrand = skeletonSet('خرج ذهب رجع عاد دخل قام نام وقف');

/** What a thing, and not only a person, commonly does to something. */
export const suitsThings = skeletonSet(`
  ملأ جعل أضاء أنار غطّى حمل أسعد أحزن أتعب أعجب رفع بنى هدم قتل علّم زاد جمع فرّق شفى غيّر فتح منح
  أعطى ذكّر حرّك سقى روى أيقظ أشبه غسل قطع أراح جلب صنع أخذ أصاب غمر زيّن داوى آلم
  كسر كسّر اقتلع أحرق أغرق أطفأ أسقط بلّل هزّ ترك أغلق دمّر حجب أخفى منع أفسد نشر لمس ضرب أنقذ`);

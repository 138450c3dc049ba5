export interface VerbForm {
  past: string;
  present: string;
  /** What an augmented form adds to its root's meaning. */
  sense?: string;
  /** Active participle, passive participle, then the verbal nouns. Form I lists its own as nouns. */
  nouns?: string;
}

export const TRILITERAL_FORMS: VerbForm[] = [
  { past: 'فَعَل', present: 'يَفْعُل' },
  { past: 'فَعَل', present: 'يَفْعِل' },
  { past: 'فَعَل', present: 'يَفْعَل' },
  { past: 'فَعِل', present: 'يَفْعَل' },
  { past: 'فَعُل', present: 'يَفْعُل' },
  { past: 'فَعِل', present: 'يَفْعِل' },
  { past: 'فَعَّل', present: 'يُفَعِّل', nouns: 'مُفَعِّل مُفَعَّل تَفْعِيل تَفْعِلَة', sense: 'التعدية أو التكثير' },
  { past: 'فَاعَل', present: 'يُفَاعِل', nouns: 'مُفَاعِل مُفَاعَل مُفَاعَلَة', sense: 'المشاركة أو الموالاة' },
  { past: 'أَفْعَل', present: 'يُفْعِل', nouns: 'مُفْعِل مُفْعَل إِفْعَال', sense: 'التعدية أو الدخول في الشيء' },
  {
    past: 'تَفَعَّل',
    present: 'يَتَفَعَّل',
    nouns: 'مُتَفَعِّل مُتَفَعَّل تَفَعُّل',
    sense: 'المطاوعة أو التكلّف أو التدرّج',
  },
  {
    past: 'تَفَاعَل',
    present: 'يَتَفَاعَل',
    nouns: 'مُتَفَاعِل مُتَفَاعَل تَفَاعُل',
    sense: 'التشارك أو التدرّج أو التظاهر',
  },
  {
    past: 'اِنْفَعَل',
    present: 'يَنْفَعِل',
    nouns: 'مُنْفَعِل مُنْفَعَل اِنْفِعَال',
    sense: 'المطاوعة، أي قبول أثر الفعل',
  },
  {
    past: 'اِفْتَعَل',
    present: 'يَفْتَعِل',
    nouns: 'مُفْتَعِل مُفْتَعَل اِفْتِعَال',
    sense: 'المطاوعة أو الاتخاذ أو الاجتهاد',
  },
  { past: 'اِفْعَلَل', present: 'يَفْعَلِل', nouns: 'مُفْعَلِل مُفْعَلَل اِفْعِلَال', sense: 'قوة اللون أو العيب' },
  {
    past: 'اِسْتَفْعَل',
    present: 'يَسْتَفْعِل',
    nouns: 'مُسْتَفْعِل مُسْتَفْعَل اِسْتِفْعَال',
    sense: 'الطلب أو التحوّل أو اعتقاد الصفة',
  },
  { past: 'اِفْعَوْعَل', present: 'يَفْعَوْعِل', nouns: 'مُفْعَوْعِل مُفْعَوْعَل اِفْعِيعَال', sense: 'المبالغة' },
];

export const QUADRILITERAL_FORMS: VerbForm[] = [
  { past: 'فَعْلَل', present: 'يُفَعْلِل', nouns: 'مُفَعْلِل مُفَعْلَل' },
  {
    past: 'تَفَعْلَل',
    present: 'يَتَفَعْلَل',
    nouns: 'مُتَفَعْلِل مُتَفَعْلَل تَفَعْلُل',
    sense: 'المطاوعة، أي قبول أثر الفعل',
  },
  {
    past: 'اِفْعَنْلَل',
    present: 'يَفْعَنْلِل',
    nouns: 'مُفْعَنْلِل مُفْعَنْلَل اِفْعِنْلَال',
    sense: 'المطاوعة، أي قبول أثر الفعل',
  },
  { past: 'اِفْعَلْلَل', present: 'يَفْعَلْلِل', nouns: 'مُفْعَلْلِل مُفْعَلْلَل اِفْعِلْلَال', sense: 'المبالغة' },
];

import type { Form, Meter, Slot } from '../meter/table';
import {
  BEFORE_PAUSE,
  FIRST,
  INNER,
  LAST,
  LAST_SYLLABLES,
  MUFAALATUN,
  seldom,
  SYLLABLE,
} from './feet';

type FootId = keyof typeof INNER;

/** Every foot of a hemistich but its last. */
const hashwOf = (first: FootId, ...rest: FootId[]) => [
  FIRST[first],
  ...rest.map((id) => INNER[id]),
];

const repeated = (id: FootId, count: number) => hashwOf(id, ...Array<FootId>(count - 1).fill(id));

/** The ʿajuz's last foot names a form. The ṣadr ends alike, or seldom in one of `otherAruds`. */
function feet(hashw: Slot[], darb: Slot, ...otherAruds: Slot[]): Pick<Form, 'hashw' | 'endings'> {
  const endings = [darb, ...otherAruds.map(seldom)].map((arud) => ({ arud, darbs: [darb] }));
  return { hashw, endings };
}

function meter(
  id: string,
  name: string,
  usual: ReturnType<typeof feet>,
  { forms = [], ...rest }: Partial<Meter> = {},
): Meter {
  return { id, name, forms: [{ id, name, ...usual }, ...forms], ...rest };
}

const TAWIL = hashwOf('faulun', 'mafailun', 'faulun');
const BASIT = hashwOf('mustafilun', 'failun', 'mustafilun');
const WAFIR = repeated('mafailun', 2).map((slot) => [...slot, ...MUFAALATUN]);

/**
 * Meters are keyed by their feet, since one name may cover several rhythms and one rhythm has
 * several names. Those with a name of their own come first; the rest go by their classical kin.
 */
export const VERNACULAR_METERS: Meter[] = [
  meter('mashub', 'المسحوب', feet(repeated('mustafilun', 2), LAST.failatun, LAST.failun), {
    note: 'أشهر طروق الشعر النبطي، وأقرب بحور الفصيح إليه السريع.',
  }),
  meter('hilali', 'الهلالي', feet(TAWIL, LAST.maqbud, LAST.hazajFaulun), {
    note: 'على تفاعيل الطويل. يُختلف في حدّه، ومنهم من يسمّي هذا الوزن منكوسًا.',
    forms: [
      { id: 'mahdhuf', name: 'الهلالي المحذوف', ...feet(TAWIL, LAST.hazajFaulun, LAST.maqbud) },
    ],
  }),
  meter('mankus', 'المنكوس', feet(TAWIL, LAST.mafailun), {
    note: 'على تفاعيل الطويل تامّةً، ومنهم من يعدّه من الهلالي.',
  }),
  meter('sakhri', 'الصخري (الأبوذية، العتابا)', feet(WAFIR, LAST.hazajFaulun), {
    aliases: ['abudhiyya', 'nassari', 'ataba'],
    note: 'على تفاعيل الوافر. وهو وزن الأبوذية والنصّاري في العراق والعتابا في الشام.',
  }),
  meter('shaybani', 'الشيباني', feet(repeated('mafailun', 3), LAST.mafailun), {
    note: 'هزج بأربع تفعيلات في الشطر.',
  }),
  meter(
    'hijayni_short',
    'الهجيني القصير',
    feet(hashwOf('mustafilun', 'failun'), LAST.falun, LAST.failun),
    {
      note: 'أقرب بحور الفصيح إليه البسيط. والهجيني لحن يُغنّى على أوزان أخرى أيضًا.',
      forms: [
        {
          id: 'failun',
          name: 'الهجيني القصير على فاعلن',
          ...feet(hashwOf('mustafilun', 'failun'), LAST.failun, LAST.falun),
        },
      ],
    },
  ),
  meter('hijayni_long', 'البسيط (الهجيني الطويل، الزهيري)', feet(BASIT, LAST.falun, LAST.failun), {
    aliases: ['basit_failun', 'zuhayri', 'mawwal', 'nayil'],
    note: 'وزن الزهيري والموّال والنايل. وفي تسميته بالهجيني الطويل خلاف.',
    forms: [{ id: 'failun', name: 'البسيط على فاعلن', ...feet(BASIT, LAST.failun, LAST.falun) }],
  }),
  meter(
    'wanna',
    'الونّة',
    {
      hashw: [FIRST.wanna],
      endings: [
        { arud: LAST.wanna, darbs: [LAST.shortWanna, seldom(LAST.wanna)] },
        { arud: seldom(LAST.shortWanna), darbs: [LAST.shortWanna] },
      ],
    },
    { note: 'وزن إماراتي قريب من منهوك الرجز، وعجزه أقصر من صدره بمقطع في الغالب.' },
  ),
  meter('radh', 'الردح', feet(hashwOf('mustafilun'), LAST.mustafilatun), {
    note: 'وزن إماراتي على مجزوء الرجز المرفَّل.',
  }),
  meter('darmi', 'الدارمي', feet([FIRST.mustafilun, BEFORE_PAUSE], LAST.mustafilatun), {
    note: 'بيت عراقي مقفّى الشطرين، في وسط كل شطر وقفة. وفي ردّه إلى بحور الخليل خلاف.',
  }),
  meter('qarradi', 'القرّادي', feet(Array<Slot>(6).fill(SYLLABLE), LAST_SYLLABLES), {
    syllables: 7,
    note: 'زجل شامي يُعدّ بالمقاطع لا بالتفاعيل: سبعة في الشطر، وقد تكون ثمانية.',
  }),

  meter('hida', 'الرجز الثنائي', feet(hashwOf('mustafilun'), LAST.mustafilun), {
    note: 'يسمّى الحداء، ومنهم من يجعل الحداء ثلاث تفعيلات أو أربعًا.',
  }),
  meter(
    'rajaz3',
    'الرجز الثلاثي (المعنّى)',
    feet(repeated('mustafilun', 2), LAST.mustafilun, LAST.mafulun),
    {
      aliases: ['rajaz3_maqtu', 'muanna'],
      note: 'عليه أكثر المعنّى في الزجل الشامي، ويسمّيه بعض أهل النبط الحداء.',
      forms: [
        {
          id: 'maqtu',
          name: 'الرجز الثلاثي المقطوع',
          ...feet(repeated('mustafilun', 2), LAST.mafulun, LAST.mustafilun),
        },
      ],
    },
  ),
  meter('rajaz_falun', 'الرجز الأحذّ', feet(repeated('mustafilun', 2), LAST.rajazFalun)),
  meter('rajaz4', 'الرجز الرباعي', feet(repeated('mustafilun', 3), LAST.mustafilun), {
    note: 'يسمّيه بعضهم الحداء، وفي ذلك خلاف.',
  }),
  meter('sari', 'السريع', feet(repeated('mustafilun', 2), LAST.failun, LAST.failatun)),
  meter('ramal2', 'الرمل الثنائي', feet(hashwOf('failatun'), LAST.failatun)),
  meter(
    'ramal2_failun',
    'الرمل الثنائي المحذوف',
    feet(hashwOf('failatun'), LAST.ramalFailun, LAST.failatun),
  ),
  meter('ramal3', 'الرمل الثلاثي', feet(repeated('failatun', 2), LAST.failatun, LAST.ramalFailun)),
  meter(
    'ramal3_failun',
    'الرمل الثلاثي المحذوف',
    feet(repeated('failatun', 2), LAST.ramalFailun, LAST.failatun),
    {
      note: 'تُنشد عليه العرضة، وليس للعرضة وزن واحد.',
    },
  ),
  meter('ramal4', 'الرمل الرباعي', feet(repeated('failatun', 3), LAST.failatun, LAST.ramalFailun), {
    note: 'يعدّه بعضهم من الهجيني الطويل.',
  }),
  meter(
    'ramal4_failun',
    'الرمل الرباعي المحذوف',
    feet(repeated('failatun', 3), LAST.ramalFailun, LAST.failatun),
  ),
  meter('ramal4_mafulun', 'الرمل الرباعي المشعَّث', feet(repeated('failatun', 3), LAST.ramalMafulun)),
  meter('ramal_mafailun', 'الرمل على مفاعيلن', feet(repeated('failatun', 2), LAST.mafailun)),
  meter('madid', 'المديد', feet(hashwOf('failatun', 'failun'), LAST.failatun, LAST.ramalFailun), {
    note: 'يعدّه بعضهم من الهجيني، ويُقطَّع أيضًا: فاعلاتن فاعلاتن فعولن.',
    forms: [
      {
        id: 'mahdhuf',
        name: 'المديد المحذوف',
        ...feet(hashwOf('failatun', 'failun'), LAST.ramalFailun, LAST.failatun),
      },
    ],
  }),
  meter('madid_falun', 'المديد الأبتر', feet(hashwOf('failatun', 'failun'), LAST.ramalFalun), {
    note: 'شائع في الشعر الإماراتي، ويُقطَّع أيضًا: فاعلن مستفعلن فعْلن.',
  }),
  meter('madid4', 'المديد الرباعي', feet(hashwOf('failatun', 'failun', 'failatun'), LAST.failun), {
    note: 'يعدّه بعضهم من الهجيني الطويل.',
  }),
  meter(
    'mumtadd3',
    'الممتدّ الثلاثي',
    feet(hashwOf('failun', 'failatun'), LAST.failatun, LAST.ramalFailun),
    {
      note: 'أحد الأوزان التي تسمّى اللعبونية.',
      forms: [
        {
          id: 'mahdhuf',
          name: 'الممتدّ الثلاثي المحذوف',
          ...feet(hashwOf('failun', 'failatun'), LAST.ramalFailun, LAST.failatun),
        },
      ],
    },
  ),
  meter(
    'mumtadd_short',
    'الممتدّ على مفاعيلن',
    feet(hashwOf('failatun', 'mafailun'), LAST.mafailun),
    {
      note: 'يعدّه بعضهم من الهجيني.',
    },
  ),
  meter(
    'mumtadd4',
    'الممتدّ الرباعي',
    feet(hashwOf('failun', 'failatun', 'failun'), LAST.ramalFailun, LAST.failatun),
    {
      forms: [
        {
          id: 'salim',
          name: 'الممتدّ الرباعي السالم',
          ...feet(hashwOf('failun', 'failatun', 'failun'), LAST.failatun, LAST.ramalFailun),
        },
      ],
    },
  ),
  meter('hazaj2', 'الهزج الثنائي', feet(hashwOf('mafailun'), LAST.mafailun)),
  meter('hazaj3', 'الهزج الثلاثي', feet(repeated('mafailun', 2), LAST.mafailun)),
  meter('mujtathth', 'المجتثّ', feet(hashwOf('mustafilun'), LAST.failatun), {
    note: 'يُنسب إليه فنّ الواو في صعيد مصر.',
  }),
  meter(
    'mujtathth4',
    'المجتثّ الرباعي',
    feet(hashwOf('mustafilun', 'failatun', 'mustafilun'), LAST.failatun),
    {
      note: 'يسمّيه بعضهم السامري، والسامري لحن له أوزان عدّة.',
    },
  ),
  meter('mutadarik', 'المتدارك', feet(repeated('failun', 3), LAST.failun)),
  meter('mutaqarib', 'المتقارب', feet(repeated('faulun', 3), LAST.faulun, LAST.fau), {
    forms: [
      {
        id: 'mahdhuf',
        name: 'المتقارب المحذوف',
        ...feet(repeated('faulun', 3), LAST.fau, LAST.faulun),
      },
    ],
  }),
  meter('khafif', 'الخفيف', feet(hashwOf('failatun', 'mustafilun'), LAST.failatun)),
  meter('rajaz4_maqtu', 'الرجز الرباعي المقطوع', feet(repeated('mustafilun', 3), LAST.mafulun)),
  meter('basit3', 'مجزوء البسيط', feet(hashwOf('mustafilun', 'failun'), LAST.mustafilun)),
];

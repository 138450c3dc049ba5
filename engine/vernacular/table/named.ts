import type { Meter, Slot } from '../../meter/table';
import {
  BEFORE_PAUSE,
  FIRST,
  KHARM,
  LAST,
  LAST_SYLLABLES,
  MUFAALATUN,
  seldom,
  SYLLABLE,
} from './feet';
import { feet, hashwOf, meter, repeated } from './forms';

const TAWIL = hashwOf('faulun', 'mafailun', 'faulun');
/** Not for a hilālī that ends in فعولن: without its first letter, that is masḥūb. */
const TAWIL_WITH_KHARM = [[...FIRST.faulun, ...KHARM], ...TAWIL.slice(1)];
const BASIT = hashwOf('mustafilun', 'failun', 'mustafilun');
const SHORT_BASIT = hashwOf('mustafilun', 'failun');
const WAFIR = repeated('mafailun', 2).map((slot) => [...slot, ...MUFAALATUN]);
const WANNA = {
  hashw: [FIRST.wanna],
  endings: [
    { arud: LAST.wanna, darbs: [LAST.shortWanna, seldom(LAST.wanna)] },
    { arud: seldom(LAST.shortWanna), darbs: [LAST.shortWanna] },
  ],
};

/** The meters that poets know by a name of their own. */
export const NAMED_METERS: Meter[] = [
  meter('mashub', 'المسحوب', feet(repeated('mustafilun', 2), LAST.failatun), {
    note: 'أشهر طروق الشعر النبطي، وأقرب بحور الفصيح إليه السريع.',
  }),
  meter('hilali', 'الهلالي', feet(TAWIL_WITH_KHARM, LAST.maqbud), {
    note: 'على تفاعيل الطويل. يُختلف في حدّه، ومنهم من يسمّي هذا الوزن منكوسًا.',
    forms: [
      {
        id: 'mahdhuf',
        name: 'الهلالي المحذوف',
        hashw: TAWIL,
        endings: [
          { arud: LAST.hazajFaulun, darbs: [LAST.hazajFaulun] },
          { arud: LAST.maqbud, darbs: [LAST.hazajFaulun] },
        ],
      },
    ],
  }),
  meter('mankus', 'المنكوس', feet(TAWIL_WITH_KHARM, LAST.mafailun), {
    note: 'على تفاعيل الطويل سالمةً، ومنهم من يعدّه من الهلالي.',
  }),
  meter('sakhri', 'الصخري (الأبوذية، العتابا)', feet(WAFIR, LAST.hazajFaulun), {
    aliases: ['abudhiyya', 'nassari', 'ataba'],
    note: 'على تفاعيل الوافر، وهو وزن الأبوذية والنصّاري في العراق والعتابا في الشام.',
    forms: [
      {
        id: 'qafla',
        name: 'قفلة العتابا',
        hashw: WAFIR,
        endings: [{ arud: LAST.hazajFaulun, darbs: [LAST.fau] }],
      },
    ],
  }),
  meter('shaybani', 'الشيباني', feet(repeated('mafailun', 3), LAST.mafailun), {
    note: 'هزج بأربع تفعيلات في الشطر.',
  }),
  meter('hijayni_short', 'الهجيني القصير', feet(SHORT_BASIT, LAST.falun), {
    note: 'أقرب بحور الفصيح إليه البسيط. والهجيني لحن يُغنّى على أوزان أخرى أيضًا.',
    forms: [{ id: 'failun', name: 'الهجيني القصير على فاعلن', ...feet(SHORT_BASIT, LAST.failun) }],
  }),
  meter('hijayni_long', 'البسيط (الهجيني الطويل، الزهيري)', feet(BASIT, LAST.falun, LAST.failun), {
    aliases: ['basit_failun', 'zuhayri', 'mawwal', 'nayil'],
    note: 'وزن الزهيري والموّال والنايل. وفي تسميته بالهجيني الطويل خلاف.',
    forms: [{ id: 'failun', name: 'البسيط على فاعلن', ...feet(BASIT, LAST.failun, LAST.falun) }],
  }),
  meter('wanna', 'الونّة', WANNA, {
    note: 'وزن إماراتي من قصار الرجز، وعجزه أقصر من صدره بمقطع في الغالب.',
  }),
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
];

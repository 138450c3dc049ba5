import type { Meter } from '../../meter/table';
import { LAST } from './feet';
import { feet, hashwOf, meter, repeated } from './forms';

const [RAJAZ2, RAJAZ3, RAJAZ4] = [1, 2, 3].map((count) => repeated('mustafilun', count));
const [RAMAL2, RAMAL3, RAMAL4] = [1, 2, 3].map((count) => repeated('failatun', count));
const MADID = hashwOf('failatun', 'failun');
const MUMTADD3 = hashwOf('failun', 'failatun');
const MUMTADD4 = hashwOf('failun', 'failatun', 'failun');
const MUJTATHTH4 = hashwOf('mustafilun', 'failatun', 'mustafilun');
const MUTAQARIB = repeated('faulun', 3);

/** The meters that have no safe name, and so go by the nearest classical one. */
export const KINDRED_METERS: Meter[] = [
  meter('hida', 'الرجز الثنائي (الحداء)', feet(RAJAZ2, LAST.mustafilun), {
    note: 'في طول الحداء خلاف: تفعيلتان في الشطر، أو ثلاث، أو أربع.',
  }),
  meter('rajaz3', 'الرجز الثلاثي (المعنّى)', feet(RAJAZ3, LAST.mustafilun, LAST.mafulun), {
    aliases: ['rajaz3_maqtu', 'muanna'],
    note: 'عليه الميجنا وأكثر المعنّى في الشام، ويسمّيه بعض أهل النبط الحداء.',
    forms: [
      {
        id: 'maqtu',
        name: 'الرجز الثلاثي المقطوع',
        ...feet(RAJAZ3, LAST.mafulun, LAST.mustafilun),
      },
    ],
  }),
  meter('rajaz_falun', 'الرجز الثلاثي الأحذّ', feet(RAJAZ3, LAST.rajazFalun)),
  meter('rajaz4', 'الرجز الرباعي', feet(RAJAZ4, LAST.mustafilun), {
    note: 'يسمّيه بعضهم الحداء، وفي ذلك خلاف.',
    forms: [{ id: 'maqtu', name: 'الرجز الرباعي المقطوع', ...feet(RAJAZ4, LAST.mafulun) }],
  }),
  meter('ramal2', 'الرمل الثنائي', feet(RAMAL2, LAST.failatun), {
    forms: [
      {
        id: 'mahdhuf',
        name: 'الرمل الثنائي المحذوف',
        ...feet(RAMAL2, LAST.ramalFailun, LAST.failatun),
      },
    ],
  }),
  meter('ramal3', 'الرمل الثلاثي', feet(RAMAL3, LAST.failatun, LAST.ramalFailun)),
  meter('ramal3_failun', 'الرمل الثلاثي المحذوف', feet(RAMAL3, LAST.ramalFailun, LAST.failatun), {
    note: 'تُنشد عليه العرضة، وليس للعرضة وزن واحد.',
  }),
  meter('ramal4', 'الرمل الرباعي', feet(RAMAL4, LAST.failatun, LAST.ramalFailun), {
    note: 'يعدّه بعضهم من الهجيني الطويل.',
  }),
  meter('ramal4_failun', 'الرمل الرباعي المحذوف', feet(RAMAL4, LAST.ramalFailun, LAST.failatun)),
  meter('ramal4_falun', 'الرمل الرباعي الأبتر', feet(RAMAL4, LAST.ramalFalun)),
  meter('madid', 'المديد', feet(MADID, LAST.failatun, LAST.ramalFailun), {
    note: 'يعدّه بعضهم من الهجيني، ويُقطَّع أيضًا: فاعلاتن فاعلاتن فعولن.',
    forms: [
      { id: 'mahdhuf', name: 'المديد المحذوف', ...feet(MADID, LAST.ramalFailun, LAST.failatun) },
    ],
  }),
  meter('madid_falun', 'المديد الأبتر', feet(MADID, LAST.ramalFalun), {
    note: 'شائع في الشعر الإماراتي، ويُقطَّع أيضًا: فاعلن مستفعلن فعْلن.',
  }),
  meter('ramal_mafailun', 'المديد على مفاعيلن', feet(RAMAL3, LAST.mafailun)),
  meter('madid4', 'المديد الرباعي', feet(hashwOf('failatun', 'failun', 'failatun'), LAST.failun), {
    note: 'يعدّه بعضهم من الهجيني الطويل.',
  }),
  meter('mumtadd3', 'الممتدّ الثلاثي', feet(MUMTADD3, LAST.failatun, LAST.ramalFailun), {
    note: 'أحد الأوزان التي تسمّى اللعبونية.',
    forms: [
      {
        id: 'mahdhuf',
        name: 'الممتدّ الثلاثي المحذوف',
        ...feet(MUMTADD3, LAST.ramalFailun, LAST.failatun),
      },
    ],
  }),
  meter(
    'mumtadd_short',
    'الممتدّ على مفاعيلن',
    feet(hashwOf('failatun', 'mafailun'), LAST.mafailun),
    {
      note: 'يعدّه بعضهم من الهجيني.',
    },
  ),
  meter('mumtadd4', 'الممتدّ الرباعي', feet(MUMTADD4, LAST.ramalFailun, LAST.failatun), {
    forms: [
      {
        id: 'salim',
        name: 'الممتدّ الرباعي السالم',
        ...feet(MUMTADD4, LAST.failatun, LAST.ramalFailun),
      },
    ],
  }),
  meter('hazaj2', 'الهزج الثنائي', feet(repeated('mafailun', 1), LAST.mafailun)),
  meter('hazaj3', 'الهزج الثلاثي', feet(repeated('mafailun', 2), LAST.mafailun)),
  meter('basit3', 'مجزوء البسيط', feet(hashwOf('mustafilun', 'failun'), LAST.mustafilun)),
  meter('mujtathth', 'المجتثّ', feet(RAJAZ2, LAST.failatun), {
    note: 'يُنسب إليه فنّ الواو في صعيد مصر.',
  }),
  meter('mujtathth4', 'المجتثّ الرباعي', feet(MUJTATHTH4, LAST.failatun), {
    note: 'يسمّيه بعضهم السامري، والسامري لحن يُغنّى على أوزان عدّة.',
  }),
  meter('mutadarik', 'المتدارك', feet(repeated('failun', 3), LAST.failun)),
  meter('mutaqarib', 'المتقارب', feet(MUTAQARIB, LAST.faulun, LAST.fau), {
    forms: [{ id: 'mahdhuf', name: 'المتقارب المحذوف', ...feet(MUTAQARIB, LAST.fau, LAST.faulun) }],
  }),
];

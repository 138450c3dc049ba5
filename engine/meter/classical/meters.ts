import type { Ending, Form, Meter, Slot } from '../table';
import {
  faiLatun,
  failatun,
  failun,
  faulun,
  mafailun,
  mafulatu,
  mufaalatun,
  mustafiLun,
  mustafilun,
  mutafailun,
} from './feet';
import {
  ANY_FAILUN,
  FAILATUN,
  FAILATUN_LAST,
  FAILATUN_MAHDHUF,
  FAILATUN_MAQSUR,
  FAILATUN_MUSHAATH,
  FAILUN,
  FAILUN_MUDHAYYAL,
  FAULUN,
  FAULUN_OPENING,
  KHABAB,
  KHABAB_LAST,
  MAFULATU_LAST,
  MUFAALATUN,
  MUSTAFILUN,
  MUSTAFILUN_MAQTU,
  MUSTAFILUN_MUDHAYYAL,
  MUSTAFI_LUN,
  MUSTAFI_LUN_LAST,
  MUTAFAILUN,
  MUTAFAILUN_MAQTU,
  SHORT_BASIT_LAST,
} from './slots';

const pair = (arud: Slot, ...darbs: Slot[]): Ending => ({ arud, darbs });

function form(id: string, name: string, hashw: Slot[], endings: Ending[], openings?: Slot): Form {
  return { id, name, hashw, endings, openings };
}

function undivided(id: string, name: string, hashw: Slot[], lastFeet: Slot[]): Form {
  return { id, name, hashw, endings: lastFeet.map((last) => pair(last, last)), isUndivided: true };
}

/** One متفاعلن makes kāmil, one مفاعلَتن wāfir and one مفاعيلُ muḍāriʿ. Without it they yield. */
const YIELDS_TO: Record<string, string> = { kamil: 'rajaz', wafir: 'hazaj', mudari: 'mujtathth' };

function meter<Id extends string>(id: Id, name: string, forms: Form[]): Meter<Id> {
  return { id, name, yieldsTo: YIELDS_TO[id], forms };
}

/** The sixteen meters in their traditional order, each with its fullest form first. */
export const CLASSICAL_METERS = [
  meter('tawil', 'الطويل', [
    form(
      'tamm',
      'الطويل',
      [FAULUN, mafailun('salim', 'qabd', 'kaff'), FAULUN],
      [
        pair(
          mafailun('qabd'),
          mafailun('qabd'),
          mafailun('salim'),
          mafailun('hadhf'),
          mafailun('qasr'),
        ),
      ],
      FAULUN_OPENING,
    ),
  ]),
  meter('madid', 'المديد', [
    form(
      'majzu',
      'المديد',
      [FAILATUN, FAILUN],
      [
        pair(failatun('salim', 'khabn', 'kaff'), FAILATUN_LAST),
        pair(failatun('hadhf'), FAILATUN_MAQSUR, failatun('hadhf'), failatun('batr')),
        pair(failatun('khabn+hadhf'), failatun('khabn+hadhf'), failatun('batr')),
      ],
    ),
  ]),
  meter('basit', 'البسيط', [
    form(
      'tamm',
      'البسيط التام',
      [MUSTAFILUN, FAILUN, MUSTAFILUN],
      [pair(failun('khabn'), failun('khabn'), failun('qat'))],
    ),
    form(
      'mukhalla',
      'مخلّع البسيط',
      [MUSTAFILUN, FAILUN],
      [
        pair(
          mustafilun('khabn+qat'),
          mustafilun('khabn+qat'),
          mustafilun('khabn+qat+qasr'),
          mustafilun('khabn+qat+hadhf'),
        ),
      ],
    ),
    form(
      'majzu',
      'مجزوء البسيط',
      [MUSTAFILUN, FAILUN],
      [
        pair(SHORT_BASIT_LAST, SHORT_BASIT_LAST, MUSTAFILUN_MUDHAYYAL, MUSTAFILUN_MAQTU),
        pair(MUSTAFILUN_MAQTU, MUSTAFILUN_MAQTU),
      ],
    ),
  ]),
  meter('wafir', 'الوافر', [
    form(
      'tamm',
      'الوافر التام',
      [MUFAALATUN, MUFAALATUN],
      [pair(mufaalatun('qatf'), mufaalatun('qatf'), mufaalatun('qatf+qasr'))],
      mufaalatun('kharm', 'kharm+asb'),
    ),
    form(
      'majzu',
      'مجزوء الوافر',
      [MUFAALATUN],
      [pair(mufaalatun('salim', 'asb'), mufaalatun('salim'), mufaalatun('asb'))],
    ),
  ]),
  meter('kamil', 'الكامل', [
    form(
      'tamm',
      'الكامل التام',
      [MUTAFAILUN, MUTAFAILUN],
      [
        pair(MUTAFAILUN, MUTAFAILUN, MUTAFAILUN_MAQTU, mutafailun('idmar+hadhadh')),
        pair(mutafailun('hadhadh'), mutafailun('hadhadh'), mutafailun('idmar+hadhadh')),
      ],
    ),
    form(
      'majzu',
      'مجزوء الكامل',
      [MUTAFAILUN],
      [
        pair(
          MUTAFAILUN,
          MUTAFAILUN,
          mutafailun('tarfil', 'idmar+tarfil'),
          mutafailun('tadhyil', 'idmar+tadhyil'),
          MUTAFAILUN_MAQTU,
        ),
      ],
    ),
  ]),
  meter('hazaj', 'الهزج', [
    form(
      'majzu',
      'الهزج',
      [mafailun('salim', 'kaff', 'qabd')],
      [pair(mafailun('salim', 'kaff'), mafailun('salim'), mafailun('hadhf'), mafailun('qasr'))],
      mafailun('kharm', 'kharm+kaff'),
    ),
  ]),
  meter('rajaz', 'الرجز', [
    form(
      'tamm',
      'الرجز التام',
      [MUSTAFILUN, MUSTAFILUN],
      [pair(MUSTAFILUN, MUSTAFILUN, MUSTAFILUN_MAQTU, MUSTAFILUN_MUDHAYYAL)],
    ),
    form(
      'majzu',
      'مجزوء الرجز',
      [MUSTAFILUN],
      [pair(MUSTAFILUN, MUSTAFILUN, MUSTAFILUN_MAQTU, MUSTAFILUN_MUDHAYYAL)],
    ),
    undivided('mashtur', 'مشطور الرجز', [MUSTAFILUN, MUSTAFILUN], [MUSTAFILUN, MUSTAFILUN_MAQTU]),
    undivided('manhuk', 'منهوك الرجز', [MUSTAFILUN], [MUSTAFILUN, MUSTAFILUN_MAQTU]),
  ]),
  meter('ramal', 'الرمل', [
    form(
      'tamm',
      'الرمل التام',
      [FAILATUN, FAILATUN],
      [
        pair(FAILATUN_MAHDHUF, FAILATUN_MAHDHUF, FAILATUN_LAST, FAILATUN_MAQSUR),
        pair(FAILATUN_LAST, FAILATUN_LAST),
      ],
    ),
    form(
      'majzu',
      'مجزوء الرمل',
      [FAILATUN],
      [
        pair(
          failatun('salim', 'khabn', 'kaff'),
          FAILATUN_LAST,
          failatun('tasbigh', 'khabn+tasbigh'),
          FAILATUN_MAHDHUF,
          FAILATUN_MAQSUR,
        ),
      ],
    ),
  ]),
  meter('sari', 'السريع', [
    form(
      'tamm',
      'السريع التام',
      [MUSTAFILUN, MUSTAFILUN],
      [
        pair(
          mafulatu('tayy+kashf'),
          mafulatu('tayy+kashf'),
          mafulatu('tayy+waqf'),
          mafulatu('salm'),
        ),
        pair(mafulatu('khabl+kashf'), mafulatu('khabl+kashf'), mafulatu('salm')),
      ],
    ),
    undivided('mashtur', 'مشطور السريع', [MUSTAFILUN, MUSTAFILUN], MAFULATU_LAST),
  ]),
  meter('munsarih', 'المنسرح', [
    form(
      'tamm',
      'المنسرح التام',
      [MUSTAFILUN, mafulatu('salim', 'tayy', 'khabn', 'khabl')],
      [pair(mustafilun('tayy', 'salim', 'khabn'), mustafilun('tayy'), mustafilun('qat'))],
    ),
    undivided('manhuk', 'منهوك المنسرح', [MUSTAFILUN], MAFULATU_LAST),
  ]),
  meter('khafif', 'الخفيف', [
    form(
      'tamm',
      'الخفيف التام',
      [FAILATUN, MUSTAFI_LUN],
      [
        pair(
          failatun('salim', 'khabn', 'kaff'),
          FAILATUN_MUSHAATH,
          FAILATUN_MAHDHUF,
          FAILATUN_MAQSUR,
        ),
        pair(FAILATUN_MAHDHUF, FAILATUN_MAHDHUF),
      ],
    ),
    form(
      'majzu',
      'مجزوء الخفيف',
      [FAILATUN],
      [pair(MUSTAFI_LUN_LAST, MUSTAFI_LUN_LAST, mustafiLun('khabn+qasr'))],
    ),
  ]),
  meter('mudari', 'المضارع', [
    form(
      'majzu',
      'المضارع',
      [mafailun('kaff', 'qabd')],
      [pair(faiLatun('salim', 'kaff'), faiLatun('salim'))],
    ),
  ]),
  meter('muqtadab', 'المقتضب', [
    form(
      'majzu',
      'المقتضب',
      [mafulatu('tayy', 'khabn')],
      [pair(mustafilun('tayy'), mustafilun('tayy'), mustafilun('qat'))],
    ),
  ]),
  meter('mujtathth', 'المجتث', [
    form(
      'majzu',
      'المجتث',
      [MUSTAFI_LUN],
      [pair(failatun('salim', 'khabn', 'kaff'), FAILATUN_MUSHAATH, FAILATUN_MAQSUR)],
    ),
  ]),
  meter('mutaqarib', 'المتقارب', [
    form(
      'tamm',
      'المتقارب التام',
      [FAULUN, FAULUN, FAULUN],
      [
        pair(
          faulun('salim', 'qabd', 'hadhf'),
          faulun('salim'),
          faulun('qasr'),
          faulun('hadhf'),
          faulun('batr'),
        ),
      ],
      FAULUN_OPENING,
    ),
    form(
      'majzu',
      'مجزوء المتقارب',
      [FAULUN, FAULUN],
      [
        pair(faulun('hadhf'), faulun('hadhf'), faulun('batr')),
        pair(FAULUN, faulun('salim'), faulun('qasr'), faulun('hadhf')),
      ],
    ),
  ]),
  meter('mutadarik', 'المتدارك', [
    form(
      'tamm',
      'المتدارك التام',
      [FAILUN, FAILUN, FAILUN],
      [pair(ANY_FAILUN, ANY_FAILUN, FAILUN_MUDHAYYAL)],
    ),
    form(
      'khabab',
      'المتدارك (الخبب)',
      [KHABAB, KHABAB, KHABAB],
      [pair(KHABAB_LAST, KHABAB_LAST, failun('khabn+tadhyil', 'tashith+tadhyil'))],
    ),
    form(
      'majzu',
      'مجزوء المتدارك',
      [ANY_FAILUN, ANY_FAILUN],
      [pair(ANY_FAILUN, ANY_FAILUN, FAILUN_MUDHAYYAL, failun('khabn+tarfil', 'tarfil'))],
    ),
  ]),
];

export type ClassicalMeterId = (typeof CLASSICAL_METERS)[number]['id'];

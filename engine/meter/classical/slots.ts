import {
  failatun,
  failun,
  faulun,
  mafulatu,
  mufaalatun,
  mustafiLun,
  mustafilun,
  mutafailun,
} from './feet';

// The sets of shapes that several forms share.

export const FAULUN = faulun('salim', 'qabd');
export const FAULUN_OPENING = faulun('kharm', 'kharm+qabd');
export const FAILUN = failun('salim', 'khabn');
export const ANY_FAILUN = failun('salim', 'khabn', 'tashith');
export const KHABAB = failun('khabn', 'tashith', 'qabd');
export const KHABAB_LAST = failun('khabn', 'tashith');
export const FAILUN_MUDHAYYAL = failun('tadhyil', 'khabn+tadhyil', 'tashith+tadhyil');
export const MUSTAFILUN = mustafilun('salim', 'khabn', 'tayy', 'khabl');
export const MUSTAFILUN_MAQTU = mustafilun('qat', 'khabn+qat');
export const MUSTAFILUN_MUDHAYYAL = mustafilun('tadhyil', 'khabn+tadhyil', 'tayy+tadhyil');
export const SHORT_BASIT_LAST = mustafilun('salim', 'khabn', 'tayy');
export const MUSTAFI_LUN = mustafiLun('salim', 'khabn', 'kaff', 'shakl');
export const MUSTAFI_LUN_LAST = mustafiLun('salim', 'khabn');
export const FAILATUN = failatun('salim', 'khabn', 'kaff', 'shakl');
export const FAILATUN_LAST = failatun('salim', 'khabn');
export const FAILATUN_MUSHAATH = failatun('salim', 'khabn', 'tashith');
export const FAILATUN_MAHDHUF = failatun('hadhf', 'khabn+hadhf');
export const FAILATUN_MAQSUR = failatun('qasr', 'khabn+qasr');
export const MUFAALATUN = mufaalatun('salim', 'asb', 'aql', 'naqs');
export const MUTAFAILUN = mutafailun('salim', 'idmar', 'waqs', 'khazl');
export const MUTAFAILUN_MAQTU = mutafailun('qat', 'idmar+qat');
export const MAFULATU_LAST = [mafulatu('waqf', 'khabn+waqf'), mafulatu('kashf', 'khabn+kashf')];

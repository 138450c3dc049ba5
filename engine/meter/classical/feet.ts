import { shape, type Slot } from '../table';
import { VARIATIONS } from './variations';

export type VariationId = keyof typeof VARIATIONS;

export function variation(id: VariationId) {
  const [name, explanation] = VARIATIONS[id];
  return { id, name, explanation };
}

/** From a foot's names, keyed by the variations that make them, a way to pick its shapes. */
function foot<Names extends Record<string, string>>(names: Names) {
  const shapes = Object.entries(names).map(([key, name]) => {
    const ids = key === 'salim' ? [] : (key.split('+') as VariationId[]);
    return [key, shape(name, names.salim, ids.map(variation))] as const;
  });
  const byKey = Object.fromEntries(shapes);
  return (...keys: (keyof Names & string)[]): Slot => keys.map((key) => byKey[key]);
}

export const faulun = foot({
  salim: 'فَعُولُنْ',
  qabd: 'فَعُولُ',
  qasr: 'فَعُولْ',
  hadhf: 'فَعُو',
  batr: 'فَعْ',
  kharm: 'عُولُنْ',
  'kharm+qabd': 'عُولُ',
});

export const failun = foot({
  salim: 'فَاعِلُنْ',
  khabn: 'فَعِلُنْ',
  qat: 'فَعْلُنْ',
  tashith: 'فَعْلُنْ',
  qabd: 'فَاعِلُ',
  tadhyil: 'فَاعِلَانْ',
  'khabn+tadhyil': 'فَعِلَانْ',
  'tashith+tadhyil': 'فَعْلَانْ',
  tarfil: 'فَاعِلَاتُنْ',
  'khabn+tarfil': 'فَعِلَاتُنْ',
});

export const mafailun = foot({
  salim: 'مَفَاعِيلُنْ',
  qabd: 'مَفَاعِلُنْ',
  kaff: 'مَفَاعِيلُ',
  hadhf: 'فَعُولُنْ',
  qasr: 'مَفَاعِيلْ',
  kharm: 'مَفْعُولُنْ',
  'kharm+kaff': 'مَفْعُولُ',
});

export const mufaalatun = foot({
  salim: 'مُفَاعَلَتُنْ',
  asb: 'مُفَاعَلْتُنْ',
  aql: 'مَفَاعِلُنْ',
  naqs: 'مُفَاعَلْتُ',
  qatf: 'فَعُولُنْ',
  'qatf+qasr': 'فَعُولْ',
  kharm: 'فَاعَلَتُنْ',
  'kharm+asb': 'مَفْعُولُنْ',
});

export const mutafailun = foot({
  salim: 'مُتَفَاعِلُنْ',
  idmar: 'مُتْفَاعِلُنْ',
  waqs: 'مُفَاعِلُنْ',
  khazl: 'مُفْتَعِلُنْ',
  qat: 'مُتَفَاعِلْ',
  'idmar+qat': 'مُتْفَاعِلْ',
  hadhadh: 'فَعِلُنْ',
  'idmar+hadhadh': 'فَعْلُنْ',
  tadhyil: 'مُتَفَاعِلَانْ',
  'idmar+tadhyil': 'مُتْفَاعِلَانْ',
  tarfil: 'مُتَفَاعِلَاتُنْ',
  'idmar+tarfil': 'مُتْفَاعِلَاتُنْ',
});

export const mustafilun = foot({
  salim: 'مُسْتَفْعِلُنْ',
  khabn: 'مُتَفْعِلُنْ',
  tayy: 'مُسْتَعِلُنْ',
  khabl: 'مُتَعِلُنْ',
  qat: 'مَفْعُولُنْ',
  'khabn+qat': 'فَعُولُنْ',
  'khabn+qat+qasr': 'فَعُولْ',
  'khabn+qat+hadhf': 'فَعُو',
  tadhyil: 'مُسْتَفْعِلَانْ',
  'khabn+tadhyil': 'مُتَفْعِلَانْ',
  'tayy+tadhyil': 'مُسْتَعِلَانْ',
});

/** The مستفع لن of khafīf and mujtathth, whose watid is split and so takes no ṭayy. */
export const mustafiLun = foot({
  salim: 'مُسْتَفْعِ لُنْ',
  khabn: 'مُتَفْعِ لُنْ',
  kaff: 'مُسْتَفْعِ لُ',
  shakl: 'مُتَفْعِ لُ',
  'khabn+qasr': 'فَعُولُنْ',
});

export const failatun = foot({
  salim: 'فَاعِلَاتُنْ',
  khabn: 'فَعِلَاتُنْ',
  kaff: 'فَاعِلَاتُ',
  shakl: 'فَعِلَاتُ',
  tashith: 'فَالَاتُنْ',
  hadhf: 'فَاعِلُنْ',
  'khabn+hadhf': 'فَعِلُنْ',
  qasr: 'فَاعِلَاتْ',
  'khabn+qasr': 'فَعِلَاتْ',
  batr: 'فَعْلُنْ',
  tasbigh: 'فَاعِلَاتَانْ',
  'khabn+tasbigh': 'فَعِلَاتَانْ',
});

/** The فاع لاتن of muḍāriʿ, whose watid is split and so takes no khabn. */
export const faiLatun = foot({
  salim: 'فَاعِ لَاتُنْ',
  kaff: 'فَاعِ لَاتُ',
});

export const mafulatu = foot({
  salim: 'مَفْعُولَاتُ',
  tayy: 'مَفْعُلَاتُ',
  khabn: 'مَعُولَاتُ',
  khabl: 'مَعُلَاتُ',
  'tayy+kashf': 'فَاعِلُنْ',
  'tayy+waqf': 'فَاعِلَانْ',
  'khabl+kashf': 'فَعِلُنْ',
  salm: 'فَعْلُنْ',
  waqf: 'مَفْعُولَانْ',
  'khabn+waqf': 'فَعُولَانْ',
  kashf: 'مَفْعُولُنْ',
  'khabn+kashf': 'فَعُولُنْ',
});

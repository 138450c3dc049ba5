import { variation, type VariationId } from '../../meter/classical/feet';
import { shape, type Shape, type Slot } from '../../meter/table';
import type { Variation } from '../../meter/types';

/** Prior counts. Most meters are too rare in the corpus to learn their variations from it alone. */
const USUAL = 30;
const COMMON = 12;
const OCCASIONAL = 1.5;
const RARE = 0.3;

const FILLED: Variation = {
  id: 'filled',
  name: 'مدّ القصير',
  explanation: 'مقطع طويل في موضع القصير من أول الوتد، يجيزه اللحن وليس من زحافات الخليل.',
};
export const PAUSE: Variation = {
  id: 'pause',
  name: 'الوقفة',
  explanation: 'سكتة في وسط الشطر، يجوز عندها أن يلتقي ساكنان.',
};

type Variant = [name: string, priorCount: number, ...variations: (VariationId | Variation)[]];

function slot(baseName: string, ...variants: Variant[]): Slot {
  return variants.map(([name, priorCount, ...changes]) => {
    const variations = changes.map((each) => (typeof each === 'string' ? variation(each) : each));
    return { ...shape(name, baseName, variations), priorCount };
  });
}

const foot = (name: string, ...variants: Variant[]) => slot(name, [name, USUAL], ...variants);

function withExtraStill(plain: Shape): Shape {
  const added = variation(plain.beats.endsWith('110') ? 'tadhyil' : 'tasbigh');
  const name = plain.name.replace(/ُنْ$/, 'َانْ');
  return { ...plain, ...shape(name, plain.baseName, [...plain.variations, added]) };
}

/** Either hemistich may end in one more still letter. */
const closing = (shapes: Slot): Slot => [...shapes, ...shapes.map(withExtraStill)];

/** The same shapes, for a ṣadr that seldom ends so in its meter. */
export const seldom = (shapes: Slot): Slot =>
  shapes.map((each) => ({
    ...each,
    priorCount: (each.priorCount ?? USUAL) * (OCCASIONAL / USUAL),
  }));

/** A hemistich's first foot, where nearly all of Nabaṭī verse's freedom lies. */
export const FIRST = {
  mustafilun: foot('مُسْتَفْعِلُنْ', ['مُتَفْعِلُنْ', COMMON, 'khabn'], ['مُسْتَعِلُنْ', RARE, 'tayy']),
  failatun: foot('فَاعِلَاتُنْ', ['فَعِلَاتُنْ', OCCASIONAL, 'khabn']),
  failun: foot('فَاعِلُنْ', ['فَعِلُنْ', OCCASIONAL, 'khabn']),
  mafailun: foot('مَفَاعِيلُنْ', ['مَفْعُولَاتُنْ', RARE, FILLED], ['مَفْعُولُنْ', RARE, 'kharm']),
  faulun: foot('فَعُولُنْ', ['فَعُولُ', RARE, 'qabd']),
  wanna: foot(
    'مُسْتَفْعِلُنْ',
    ['مُتَفْعِلُنْ', COMMON, 'khabn'],
    ['مَفْعُولَاتُنْ', COMMON, FILLED],
    ['مَفَاعِيلُنْ', OCCASIONAL, 'khabn', FILLED],
  ),
};

export const INNER = {
  mustafilun: foot('مُسْتَفْعِلُنْ', ['مُتَفْعِلُنْ', RARE, 'khabn'], ['مُسْتَعِلُنْ', RARE, 'tayy']),
  failatun: foot('فَاعِلَاتُنْ', ['فَعِلَاتُنْ', RARE, 'khabn']),
  failun: foot('فَاعِلُنْ', ['فَعِلُنْ', RARE, 'khabn']),
  mafailun: foot('مَفَاعِيلُنْ'),
  faulun: foot('فَعُولُنْ', ['فَعُولُ', RARE, 'qabd']),
};

export const KHARM = slot('فَعُولُنْ', ['عُولُنْ', OCCASIONAL, 'kharm']);

/** Wāfir's own foot, which ʿatābā and abūdhiyya keep now and then. */
export const MUFAALATUN = slot('مُفَاعَلَتُنْ', ['مُفَاعَلَتُنْ', RARE]);

export const BEFORE_PAUSE = slot('فَعْلُنْ', ['فَعْلَانْ', USUAL, PAUSE], ['فَعْلُنْ', OCCASIONAL]);

export const LAST = {
  mustafilun: closing(foot('مُسْتَفْعِلُنْ', ['مُتَفْعِلُنْ', RARE, 'khabn'])),
  mustafilatun: closing(
    slot('مُسْتَفْعِلُنْ', ['مُسْتَفْعِلَاتُنْ', USUAL, 'tarfil'], ['مُتَفْعِلَاتُنْ', RARE, 'khabn', 'tarfil']),
  ),
  mafulun: closing(slot('مُسْتَفْعِلُنْ', ['مَفْعُولُنْ', USUAL, 'qat'])),
  wanna: closing(slot('مُسْتَفْعِلُنْ', ['مَفْعُولُنْ', USUAL, 'qat'], ['فَعُولُنْ', USUAL, 'khabn', 'qat'])),
  shortWanna: closing(slot('مُسْتَفْعِلُنْ', ['فَعْلُنْ', USUAL, 'hadhadh'])).concat(
    slot(
      'مُسْتَفْعِلُنْ',
      ['فَعُو', USUAL, 'khabn', 'hadhadh'],
      ['فَعُولْ', USUAL, 'khabn', 'hadhadh', 'tadhyil'],
    ),
  ),
  rajazFalun: closing(slot('مُسْتَفْعِلُنْ', ['فَعْلُنْ', USUAL, 'hadhadh'])),
  failatun: closing(foot('فَاعِلَاتُنْ', ['فَعِلَاتُنْ', RARE, 'khabn'])),
  ramalFailun: closing(
    slot('فَاعِلَاتُنْ', ['فَاعِلُنْ', USUAL, 'hadhf'], ['فَعِلُنْ', RARE, 'khabn', 'hadhf']),
  ),
  ramalFalun: closing(slot('فَاعِلَاتُنْ', ['فَعْلُنْ', USUAL, 'batr'])),
  failun: closing(foot('فَاعِلُنْ')),
  falun: closing(slot('فَاعِلُنْ', ['فَعْلُنْ', USUAL, 'qat'])),
  mafailun: closing(foot('مَفَاعِيلُنْ')),
  maqbud: closing(slot('مَفَاعِيلُنْ', ['مَفَاعِلُنْ', USUAL, 'qabd'])),
  hazajFaulun: closing(slot('مَفَاعِيلُنْ', ['فَعُولُنْ', USUAL, 'hadhf'])),
  faulun: closing(foot('فَعُولُنْ')),
  fau: slot('فَعُولُنْ', ['فَعُو', USUAL, 'hadhf'], ['فَعُولْ', USUAL, 'qasr']),
};

/** Any one syllable, and the one or two that end a line, for verse that is only counted. */
export const SYLLABLE = foot('تَنْ', ['تَ', COMMON]);
export const LAST_SYLLABLES = closing(foot('لُنْ', ['فَعْلُنْ', OCCASIONAL], ['عِلُنْ', OCCASIONAL]));

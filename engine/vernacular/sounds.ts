import { DOUBLED_LONG, LONG, SILENT, type Sound } from '../meter/sounds';

/** With an unwritten alif: a madda, or the alif of هذا and الله. */
export const WITH_ALIF: Sound = { ...LONG, id: 15, writing: 'cا' };
export const DOUBLED_WITH_ALIF: Sound = { ...DOUBLED_LONG, id: 16, writing: 'ccا' };

/** A letter that takes a colourless helper vowel, as it could not otherwise be said. */
export const HELPED: Sound = { id: 10, beats: '1', writing: 'c', isDoubled: false, mark: 'none' };
export const DOUBLED_HELPED: Sound = {
  ...HELPED,
  id: 11,
  beats: '01',
  writing: 'cc',
  isDoubled: true,
};

/** The same letter left still, at dārmī's pause. It shares what is learned about `HELPED`. */
export const PAUSED: Sound = { ...HELPED, beats: '0', mark: 'sukun' };

/** The first of two opening consonants, after a prosthetic i-. */
export const PROSTHETIC: Sound = {
  id: 12,
  beats: '10',
  writing: 'إc',
  isDoubled: false,
  mark: 'sukun',
};

export const HELPED_DESPITE_SUKUN: Sound = {
  ...HELPED,
  licence: {
    id: 'helper',
    name: 'تحريك الساكن',
    explanation: 'حرف كُتب ساكنًا ويُنطق بحركة خفيفة، لئلا يلتقي ساكنان في وسط الشطر.',
  },
};

export const SHORTENED: Sound = {
  ...SILENT,
  id: 13,
  licence: {
    id: 'shortened',
    name: 'خطف المدّ',
    explanation: 'يُنطق حرف المدّ، أو الهاء في آخر الكلمة، حركةً قصيرة فلا يُحسب في الوزن.',
  },
};

export const UNCOUNTED: Sound = {
  ...SILENT,
  id: 14,
  licence: {
    id: 'uncounted',
    name: 'حرف لا يُحسب',
    explanation: 'واو العطف ونحوها تُنطق ساكنة مع أول الكلمة، فلا تُحسب في الوزن.',
  },
};

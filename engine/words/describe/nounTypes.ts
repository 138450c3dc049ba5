import { isBrokenPlural } from '../grammar/declension';
import { type Lexeme, Trait } from '../types';

/** Each kind of noun as schools name it, and what its pattern says of the root's meaning. */
export const NOUN_TYPES = {
  plain: { label: 'اسم', sense: '' },
  name: { label: 'اسم علم', sense: '' },
  adverb: { label: 'ظرف', sense: '' },
  adjective: { label: 'صفة مشبَّهة', sense: 'صفة ثابتة في صاحبها' },
  verbalNoun: { label: 'مصدر', sense: 'الحدث مجرّدًا من الزمن' },
  activeParticiple: { label: 'اسم فاعل', sense: 'من يقع منه الفعل' },
  passiveParticiple: { label: 'اسم مفعول', sense: 'ما يقع عليه الفعل' },
  intensive: { label: 'صيغة مبالغة', sense: 'من يكثر منه الفعل' },
  elative: { label: 'اسم تفضيل', sense: 'من زاد على غيره في الصفة' },
  place: { label: 'اسم مكان أو زمان أو مصدر ميمي', sense: 'موضع الفعل أو وقته أو الفعل نفسه' },
  instrument: { label: 'اسم آلة', sense: 'أداة الفعل' },
  diminutive: { label: 'اسم مصغَّر', sense: 'الصِّغر أو القلة أو التحبّب' },
  plural: { label: 'جمع تكسير', sense: 'ما زاد على اثنين' },
  nisba: { label: 'اسم منسوب', sense: 'الانتساب إلى الشيء' },
};
export type NounType = keyof typeof NOUN_TYPES;

const ADVERBS = new Set(
  'عِنْد بَيْن قَبْل بَعْد فَوْق تَحْت أَمَام خَلْف وَرَاء دُون حِين أَمْس إِزَاء حِيَال تِلْقَاء قُدَّام قُبَيْل بُعَيْد'.split(' '),
);

/** These look like instruments or verbal nouns, and are plain nouns. */
const PLAIN_NOUNS = new Set(
  'غَيْر جِهَة مِيقَات مِيعَاد مِيلَاد مِيثَاق مِيرَاث مِقْدَار مِنْهَاج مِضْمَار مِحْرَاب مِرْصَاد'.split(' '),
);

export function nounTypeOf(lexeme: Lexeme, citation: string): NounType {
  const { pattern, traits } = lexeme;
  const isAdjective = (traits & Trait.adjective) !== 0;
  if (traits & Trait.nisba) return 'nisba';
  if (traits & Trait.name) return 'name';
  if (isBrokenPlural(lexeme)) return 'plural';
  if (ADVERBS.has(citation)) return 'adverb';
  if (PLAIN_NOUNS.has(citation)) return 'plain';
  switch (pattern?.kind) {
    case 'activeParticiple':
    case 'passiveParticiple':
    case 'verbalNoun':
    case 'diminutive':
    case 'place':
      return pattern.kind;
    case 'instrument':
      return isAdjective || traits & Trait.human ? 'intensive' : 'instrument';
    case 'intensive':
      return isAdjective || (traits & Trait.human && pattern.template.includes('22'))
        ? 'intensive'
        : 'plain';
    case 'elative':
      if (traits & Trait.elative) return 'elative';
      return isAdjective ? 'adjective' : 'plain';
    default:
      if (traits & Trait.elative && pattern?.template === '1u23aY') return 'elative';
      if (traits & Trait.verbalNoun) return 'verbalNoun';
      return isAdjective ? 'adjective' : 'plain';
  }
}

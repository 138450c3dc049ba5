/** The derivation note: where a word comes from, what its pattern adds, and what its sounds did. */
import { type Pattern, PATTERNS } from '../grammar/patterns';
import type { Change } from '../grammar/soundChanges';
import { fillTemplate } from '../grammar/sounds';
import { spell, spellStem } from '../grammar/spelling';
import { templateOf, toImperative } from '../grammar/stems';
import { weigh } from '../grammar/wazn';
import type { Parse } from '../reader';
import { Trait } from '../types';
import type { Kin } from './kin';
import { NOUN_TYPES } from './nounTypes';
import { lostLastRadical } from './patternShown';
import { quote, spaceOut } from './quote';

const CHANGES: Record<Change, string> = {
  firstToTa: 'أُبدلت فاؤه تاءً وأُدغمت في تاء الافتعال (إبدال وإدغام)',
  infixToTa: 'أُبدلت تاء الافتعال طاءً لوقوعها بعد حرف مطبق (إبدال)',
  infixToDal: 'أُبدلت تاء الافتعال دالًا لتجانس ما قبلها (إبدال)',
  firstDropped: 'حُذفت واوه لأنه مثال واوي (إعلال بالحذف)',
  firstHamzaDropped: 'حُذفت همزته تخفيفًا فاستغنى عن همزة الوصل',
  hamzaLengthened: 'اجتمعت همزتان ثانيتهما ساكنة فأُبدلت حرف مدّ (إبدال)',
  middleHamzaDropped: 'حُذفت همزته تخفيفًا ونُقلت حركتها إلى الراء',
  wawToYaAfterKasra: 'قُلبت الواو ياءً لانكسار ما قبلها (إعلال بالقلب)',
  yaToWaw: 'قُلبت الياء واوًا لانضمام ما قبلها (إعلال بالقلب)',
  wawMeetsYa: 'اجتمعت الواو والياء والأولى ساكنة فقُلبت الواو ياءً وأُدغمتا (إعلال وإدغام)',
  middleToAlif: 'قُلبت عينه ألفًا لتحرّكها وانفتاح ما قبلها (إعلال بالقلب)',
  middleToHamza: 'قُلبت عينه همزةً لوقوعها بعد الألف الزائدة (إعلال بالقلب)',
  wawToHamza: 'أُبدلت الواو المضمومة همزةً لثقلها (إبدال)',
  passiveKasra: 'نُقلت كسرة عينه إلى ما قبلها فصارت ياءَ مدّ (إعلال بالنقل)',
  vowelMoved: 'نُقلت حركة عينه إلى الساكن قبلها (إعلال بالنقل)',
  vowelMovedToAlif: 'نُقلت فتحة عينه إلى الساكن قبلها ثم قُلبت ألفًا (إعلال بالنقل والقلب)',
  vowelMovedToYa: 'نُقلت كسرة الواو إلى الساكن قبلها ثم قُلبت ياءً (إعلال بالنقل والقلب)',
  participleWawDropped:
    'نُقلت حركة عينه إلى ما قبلها وحُذفت واو «مفعول» لالتقاء الساكنين (إعلال بالنقل والحذف)',
  alifReplacedByTa: 'قُلبت عينه ألفًا وحُذفت لالتقاء الساكنين، وعُوِّض عنها بالتاء (إعلال بالحذف)',
  dammaToKasra: 'قُلبت الضمة كسرةً لتناسب الياء',
  middleDropped: 'حُذفت عينه لالتقاء الساكنين (إعلال بالحذف)',
  lastToAlif: 'قُلبت لامه ألفًا لتحرّكها وانفتاح ما قبلها (إعلال بالقلب)',
  lastToYa: 'قُلبت واوه ياءً لأنها لام «فُعْلى» (إعلال بالقلب)',
  lastToWaw: 'قُلبت ياؤه واوًا لأنها لام «فَعْلى» (إعلال بالقلب)',
  lastToHamza: 'قُلبت لامه همزةً لتطرّفها بعد ألف زائدة (إعلال بالقلب)',
  lightenedPlural: 'خُفِّف آخره فصار ياءً مفتوحة بعدها ألف (إعلال بالقلب)',
  merged: 'أُدغم الحرفان المتماثلان (إدغام)',
};

const ADDED_NAMES: Record<string, string> = {
  "'": 'الهمزة',
  E: 'الألف',
  A: 'الألف',
  t: 'التاء',
  s: 'السين',
  n: 'النون',
  w: 'الواو',
};

function describeForm({ template, sense }: Pattern): string {
  const added = [...template].flatMap((sound) => ADDED_NAMES[sound] ?? []);
  if (/(\d).*\1/.test(template)) added.push('التضعيف');
  if (!sense) return 'مجرّد من الزيادة';
  return `مزيد ب${added.join(' و')}، وتفيد صيغة ${quote(spell(`${weigh(template)}a`))} غالبًا ${sense}`;
}

const FORMS = new Map(
  PATTERNS.filter(({ kind }) => kind === 'verb').map((form) => [form, describeForm(form)]),
);

function verbSentence(pattern: Pattern, root: string): string {
  const size = pattern.radicalCount === 3 ? 'ثلاثي' : 'رباعي';
  return `فعل ${size} من الجذر ${quote(spaceOut(root))}، ${FORMS.get(pattern)}.`;
}

function nounSentence({ lexeme }: Parse, { type, base, source }: Kin): string {
  const { label, sense } = NOUN_TYPES[type];
  const root = `${lexeme.root.length === 4 ? 'الجذر الرباعي' : 'الجذر'} ${quote(spaceOut(lexeme.root))}`;
  if (base) return `${type === 'plural' ? 'جمع مفرده' : 'مؤنث'} ${quote(base.shown)}، من ${root}.`;
  if (type === 'nisba' && source)
    return `اسم منسوب إلى ${quote(source.shown)} بياء مشدَّدة، من ${root}.`;
  const origin = source
    ? `${label} من الفعل ${quote(source.shown)}، من ${root}`
    : `${label} من ${root}`;
  return sense ? `${origin}، وتدل صيغته على ${sense}.` : `${origin}.`;
}

/** The stem as its bare pattern would give it, before any sound change. */
function underlying({ lexeme: { root, traits }, frame }: Parse, pattern: Pattern): string {
  const { kind, prefix, features } = frame.inflection;
  const template = templateOf(pattern, kind);
  const sounds = fillTemplate(
    kind === 'imperative' ? toImperative(template, pattern) : template,
    root,
  );
  const text = features.tense
    ? spell(prefix + sounds + { past: 'a', present: 'u', imperative: '' }[features.tense])
    : spellStem(sounds + (traits & Trait.ta && !/12aA3$/.test(template) ? 'aH' : ''));
  return text.replace(/^آ(?=.\u064E|.\u0650)/, sounds.startsWith("'aء") ? 'أَأْ' : 'آ');
}

function lastRadicalNote({ word, frame }: Parse): string {
  const isClipped = frame.inflection.features.mood === 'jussive' && !word.ending;
  const reason = frame.inflection.kind === 'imperative' ? 'لبناء الأمر' : 'للجزم';
  return `حُذفت لامه ${isClipped ? reason : 'لالتقاء الساكنين'} (إعلال بالحذف)`;
}

function changeSentence(parse: Parse, pattern: Pattern): string {
  if (!/1.*3/.test(pattern.template)) {
    const lost = pattern.template.includes('1') ? 'لامه' : 'فاؤه';
    return `حُذفت ${lost} ${pattern.alwaysTa ? 'وعُوِّض عنها بالتاء' : 'تخفيفًا'} (إعلال بالحذف).`;
  }
  const notes = parse.word.stem.changes.map((change) => CHANGES[change]);
  if (lostLastRadical(parse)) notes.push(lastRadicalNote(parse));
  return notes.length ? `أصله ${quote(underlying(parse, pattern))}: ${notes.join('، ثم ')}.` : '';
}

export function derivationOf(parse: Parse, kin: Kin): string {
  const { root, pattern, listed, traits } = parse.lexeme;
  if (listed?.particle && root)
    return `لفظ مسموع على هذه الصورة، من الجذر ${quote(spaceOut(root))}.`;
  if (listed?.particle) return 'لفظ لا يدخله التصريف، فلا يُطلب له جذر ولا وزن.';
  if (!root)
    return `${traits & Trait.name ? 'علم لا يُعرف له اشتقاق عربي' : 'كلمة دخلت العربية من لغة أخرى'}، فلا جذر ولا وزن.`;
  const opening = pattern?.kind === 'verb' ? verbSentence(pattern, root) : nounSentence(parse, kin);
  return `${opening} ${pattern ? changeSentence(parse, pattern) : `${listed?.note}.`}`.trim();
}

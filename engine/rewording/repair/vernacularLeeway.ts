/** What may be done to a dialect line. It has no case endings, so spelling is guide enough. */
import { stripMarks } from '../../text/marks';
import type { Language } from '../lexicon/language';
import type { Entry, Member, Thesaurus } from '../lexicon/thesaurus';
import { wordsOf } from '../lexicon/wordSet';
import type { Work } from '../types';
import { listed, type Paraphrase } from '../wording/paraphrase';
import { ESSENTIAL_WORD_COST, type Leeway, type Line } from './leeway';

const LEANS_ON_NEXT =
  /^[وف]?(?:في|من|عن|على|[إا]لى|مع|يا|ما|لا|لو|[إا]ن|[إا]ذا|اللي|كل|مثل|غير|بين|عند|بعد|قبل|فوق|تحت|دون|يوم|و|ف|ب|ل)$/;
const IS_LIGHT =
  /^(?:يا|قد|ثم|ترى|ترا|عاد|بس|والله|[أا]نا|[إاأ]نت|هو|هي|مرة|حيل|كثير|واجد|دايم|دوم|هذا|هذي|ذا|كل|كله)$/;
const IS_NEGATION = /^[وف]?(?:ما|لا|مو|مب|مش|[إا]لا|غير)$/;
const IS_PREPOSITION = /^(?:في|من|عن|على|مع|لي|لك|له|بي|بك|به|في[هك]|من[هكي]|علي[هك])$|^(?:بال|لل)/;
const ASIDES =
  'والله 2.6, ترى 2.8, عاد 3, يا ناس 3.1, يا خوي 3.2, يا صاحبي 3.2, صدق 3.3, يا خلي 3.4, بلا شك 3.5, على كل حال 4';

const PREFIXES = {
  noun: wordsOf('- ال ب بال ل لل هال'),
  verb: wordsOf('- ي ت ن أ ا'),
  fixed: ['-'],
};
const PRONOUNS = wordsOf('- ي ك ه ها نا هم كم ني');
const ENDINGS = {
  noun: PRONOUNS,
  adj: wordsOf('- ة ه ين'),
  verb: [...PRONOUNS, 'ت', 'وا', 'ون', 'ين', 'ته', 'تك'],
  fixed: ['-'],
};
const affix = (listedAffix: string) => listedAffix.replace('-', '');

/** Another member's stem, spelt to take the old word's prefix and ending, if it can. */
function stemFor(
  other: Member,
  { setClass, member, formIndex }: Entry,
  ending: string,
): string | undefined {
  const form = stripMarks(other.forms[Math.min(formIndex, 1)] ?? '');
  if (!form || (setClass === 'noun' && !formIndex && other.isFeminine !== member.isFeminine))
    return undefined;
  if (!ending) return form;
  // The stem of a weak or doubled verb changes before a subject ending.
  if (setClass === 'verb' && /^(?:ت|نا|و|ين)/.test(ending) && /[اىي]$|ا.$|^..$/.test(form))
    return undefined;
  return form.replace(/ة$/, 'ت').replace(/ى$/, 'ا');
}

function swapsOf(bare: string, span: number, thesaurus: Thesaurus): Paraphrase[] {
  const swaps: Paraphrase[] = [];
  for (const conjunction of /^[وف]../.test(bare) ? ['', bare[0]] : ['']) {
    for (const setClass of ['noun', 'adj', 'verb', 'fixed'] as const) {
      for (const prefix of PREFIXES[setClass === 'adj' ? 'noun' : setClass].map(affix)) {
        if (!bare.startsWith(conjunction + prefix)) continue;
        for (const ending of ENDINGS[setClass].map(affix).filter((each) => bare.endsWith(each))) {
          const stem = bare.slice((conjunction + prefix).length, bare.length - ending.length);
          const isPresent = setClass === 'verb' && !!prefix;
          const spellings = isPresent
            ? [`ي${stem}`]
            : ending
              ? [stem, stem.replace(/ت$/, 'ة'), stem.replace(/ا$/, 'ى')]
              : [stem];
          for (const entry of [...new Set(spellings)].flatMap(thesaurus)) {
            if (entry.setClass !== setClass || !entry.member.isReplaceable) continue;
            entry.others.forEach((other, rank) => {
              const made = stemFor(other, entry, ending)?.slice(Number(isPresent));
              const cost = 1.7 + 0.2 * rank + (other.isReplaceable ? 0 : 0.7);
              if (made)
                swaps.push({
                  kind: 'synonym',
                  span,
                  text: conjunction + prefix + made + ending,
                  cost,
                });
            });
          }
          // The cut that leaves the longest stem is the likeliest.
          if (swaps.length) return swaps.filter(({ text }) => text !== bare);
        }
      }
    }
  }
  return swaps;
}

function cutCost(before: string | undefined, word: string | undefined): number {
  if (!before || !word) return 0;
  if (LEANS_ON_NEXT.test(before)) return 2.5;
  const opensPhrase = LEANS_ON_NEXT.test(word) || IS_PREPOSITION.test(word) || word[0] === 'و';
  return opensPhrase
    ? 0
    : word.startsWith('ال')
      ? 1.5
      : IS_PREPOSITION.test(before) || /^و?ال|[يكه]$|[هن]ا$/.test(before)
        ? 0
        : 0.7;
}

/** A preposition or يا that no noun follows shows a slip. */
function strainOf(words: string[]): number {
  const bare = words.map(stripMarks);
  const isStranded = (word: string, at: number) =>
    /^(?:في|عن|على|يا|ل|ب)$/.test(word) &&
    /^(?:وال|بال|لل|(?:و?لا|في|عن|على|قد|ثم|يا|ل[يكه])$)/.test(bare[at + 1] ?? 'لا');
  return 6 * bare.filter(isStranded).length;
}

export function* vernacularLeeway(line: Line, { thesaurus, sensesOf }: Language): Work<Leeway> {
  const bare = line.words.map(stripMarks);
  const words: Leeway['words'] = [];
  for (const [at, word] of bare.entries()) {
    const dropping = IS_LIGHT.test(word)
      ? 1.6
      : IS_NEGATION.test(word)
        ? ESSENTIAL_WORD_COST
        : IS_PREPOSITION.test(word)
          ? bare[at + 1] === 'يا'
            ? 1
            : 3.8
          : 5.5;
    const spans = [1, 2, 3].filter((span) => at + span <= bare.length);
    const senses = /^[وف]../.test(word) ? sensesOf(word) : [];
    const isJoined = senses.length
      ? senses.some(({ conjunction, cost }) => conjunction && cost < senses[0].cost + 2)
      : /^و../.test(word);
    words.push({
      paraphrases: [
        ...spans.flatMap((span) => swapsOf(bare.slice(at, at + span).join(' '), span, thesaurus)),
        {
          kind: 'dropped',
          span: 1,
          text: '',
          cost: word === 'و' ? 0.8 : dropping,
          doubt:
            IS_LIGHT.test(word) || word === 'و'
              ? 0
              : IS_PREPOSITION.test(word)
                ? 0.7
                : IS_NEGATION.test(word)
                  ? 1
                  : 2.5,
        },
      ],
      needsConjunction: false,
      vowellings: [],
      unjoiningCost:
        isJoined && !/^(?:وين|ويش|وشلون|ويا|ودي|ودك|وايد|واجد)/.test(word)
          ? at
            ? 2
            : 0.8
          : Infinity,
    });
    yield at / bare.length;
  }
  const opensJoined = words[0].unjoiningCost < Infinity || bare[0] === 'و';
  const insertions = [...bare, undefined].map((word, at) => {
    if (!at) return opensJoined ? [] : listed('added', 0, `و+ 1, ${ASIDES}`);
    return cutCost(bare[at - 1], word) ? [] : listed('added', 0, ASIDES);
  });
  // Only a prepositional phrase is sure to mean the same wherever it stands.
  const movingCost = (first: number, middle: number, end: number) => {
    const isClean = [first, middle, end].every((at) => !cutCost(bare[at - 1], bare[at]));
    const isAdjunct = (from: number, to: number) =>
      IS_PREPOSITION.test(bare[from]) && to - from <= 2;
    const isLight =
      end - first <= 4 &&
      !bare
        .slice(first, end)
        .some((word, at) => word[0] === 'و' || (at > 0 && IS_NEGATION.test(word)));
    return isClean && isLight && (isAdjunct(first, middle) || isAdjunct(middle, end))
      ? 1.4 + (end - first) / 2
      : Infinity;
  };
  return { words, insertions, movingCost, strainOf };
}

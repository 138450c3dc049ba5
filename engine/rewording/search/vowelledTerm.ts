/** How fully vowelled fuṣḥā sounds in verse, with the licences that poets take freely. */
import { vowelledBeats } from '../../meter/classical/vowelledBeats';
import { DAMMA, FATHA, KASRA, SUKUN } from '../../text/marks';
import { remembering } from '../work';
import { ANY_PAUSE, joinTerms, lazyTerm, Next, type Saying, type Term } from './graph';
import { rhymeOf } from './rhyme';

type Way = [text: string, beats: string, next: number, cost: number];

const SHORT_VOWEL = /([َُِ])(ّ?)$/;
const TANWIN = /([ًٌٍ])(ّ?)([اى]?)$/;
const PLAIN_VOWELS: Record<string, string> = { 'ً': FATHA, 'ٌ': DAMMA, 'ٍ': KASRA };
const PLURAL_PRONOUN = /(?:[هكت]ُ|هِ)مْ$/;
const LINKED_TANWIN_COST = 1.2;
const STILLED_RHYME_COST = 0.5;

export interface Ending {
  /** It ends in هُ or هِ, in the speaker's yāʾ, or surely in no pronoun, as تَحْكُمْ does. */
  pronoun?: 'his' | 'my' | 'none';
}

/** A rhyme may stop on the last letter and lose its vowel; a doubled letter then counts once. */
function stilled(stem: string, shadda: string, beatsBefore: string): Way[] {
  if (/[وي]$/.test(stem) && (shadda || beatsBefore.endsWith('0'))) return [];
  if (/ِي$|ُو$/.test(stem)) return [[stem, `${beatsBefore}0`, Next.rhyme, STILLED_RHYME_COST]];
  const beats = shadda ? beatsBefore : `${beatsBefore}0`;
  const endsInCluster = /ْ.$/.test(stem) && !/َ[وي]ْ.$/.test(stem);
  return endsInCluster ? [] : [[stem + shadda + SUKUN, beats, Next.rhyme, STILLED_RHYME_COST]];
}

function waysWithTanwin(text: string, beats: string, found: RegExpExecArray): Way[] {
  const [, tanwin, shadda, alif] = found;
  const stem = text.slice(0, found.index);
  const vowel = PLAIN_VOWELS[tanwin];
  const ways: Way[] = [
    [text, beats, Next.moving | Next.caesura, 0],
    [text, `${beats.slice(0, -1)}1`, Next.still, LINKED_TANWIN_COST],
  ];
  const endsInTa = stem.endsWith('ة');
  if (vowel !== FATHA) ways.push([stem + vowel + shadda, beats, Next.rhyme, endsInTa ? 0.6 : 0]);
  else if (!endsInTa) ways.push([stem + vowel + shadda + (alif || 'ا'), beats, Next.rhyme, 0]);
  return vowel === FATHA && !endsInTa
    ? ways
    : ways.concat(stilled(stem, shadda, beats.slice(0, -2)));
}

function waysWithVowel(text: string, beats: string, found: RegExpExecArray, ending: Ending): Way[] {
  const [, vowel, shadda] = found;
  const stem = text.slice(0, found.index);
  const long = `${beats}0`;
  const pause = stilled(stem, shadda, beats.slice(0, -1));
  if (ending.pronoun === 'his') {
    const followsVowel = beats.endsWith('11');
    return [
      [text, beats, followsVowel ? Next.still : Next.still | Next.moving, 0],
      [text, long, Next.moving, followsVowel ? 0 : 0.7],
      [text, long, ANY_PAUSE, 0],
      ...pause,
    ];
  }
  const ways: Way[] = [[text, beats, Next.moving | Next.still | Next.caesura, 0], ...pause];
  if (vowel !== FATHA) {
    ways.push(
      [text, long, Next.rhyme, stem.endsWith('ة') ? 0.6 : 0],
      [text, long, Next.caesura, 1],
    );
  } else if (!stem.endsWith('ة')) {
    ways.push([`${text}ا`.replace(/أَا$/, 'آ'), long, Next.rhyme, 0.4]);
  }
  return ways;
}

function waysWithStillEnd(text: string, beats: string, ending: Ending): Way[] {
  const ways: Way[] = [[text, beats, Next.moving | ANY_PAUSE, 0]];
  const moved = `${beats.slice(0, -1)}1`;
  const withVowel = (vowel: string) => text.replace(/ْ(ا?)$/, `${vowel}$1`);
  if (ending.pronoun !== 'none' && PLURAL_PRONOUN.test(text)) {
    const long: Way = [withVowel(DAMMA), `${moved}0`, Next.moving | ANY_PAUSE, 0.4];
    return [...ways, [withVowel(DAMMA), moved, Next.still, 0], long];
  }
  if (/ْا?$/.test(text)) {
    const helper = text.endsWith('ا') ? DAMMA : /^(?:[وف]َ)?مِنْ$/.test(text) ? FATHA : KASRA;
    // A verb's still ending takes a kasra in the rhyme: لم يفعلِ، تولّتِ.
    if (!text.endsWith('ا') && (ending.pronoun === 'none' || /َّ?تْ$/.test(text)))
      ways.push([withVowel(KASRA), `${moved}0`, Next.rhyme, 1.5]);
    return [...ways, [withVowel(helper), moved, Next.still, 0]];
  }
  const isI = /^(?:[وف]َ)?أَنَا$/.test(text);
  ways.push([text, beats.slice(0, -1), isI ? Next.still | Next.moving : Next.still, 0]);
  if (isI) ways[0][3] = 1.5;
  if (ending.pronoun === 'my') {
    ways.push(
      [text + FATHA, moved, Next.still, 0.2],
      [text + FATHA, moved, Next.moving, 0.9],
      [`${text}${FATHA}ا`, `${moved}0`, Next.rhyme, 0.8],
    );
  }
  return ways;
}

function sayingsOf(text: string, ending: Ending): Saying[] {
  const beats = vowelledBeats(text);
  const [tanwin, vowel] = [TANWIN.exec(text), SHORT_VOWEL.exec(text)];
  const ways = tanwin
    ? waysWithTanwin(text, beats, tanwin)
    : vowel
      ? waysWithVowel(text, beats, vowel, ending)
      : waysWithStillEnd(text, beats, ending);
  return ways.map(([spelling, rhythm, next, cost]) => ({
    // The long vowel of إله is heard but never written.
    text: spelling.replace('إِلَاه', 'إِلَه'),
    beats: rhythm,
    next,
    cost,
    rhyme: next & Next.rhyme ? rhymeOf(spelling, rhythm) : undefined,
  }));
}

function wordTerm(text: string, ending: Ending): Term {
  const term: Term = lazyTerm((opensLine) => {
    if (!opensLine) return sayingsOf(text, ending);
    // A hamzat al-waṣl is heard where it opens the line.
    return term(false).map((saying) =>
      text[0] === 'ا' ? { ...saying, beats: `1${saying.beats}` } : saying,
    );
  });
  return term;
}

const termsEndingIn = (ending: Ending) =>
  remembering((text: string) => {
    const words = text.normalize('NFC').split(' ');
    return joinTerms(words.map((word, i) => wordTerm(word, i === words.length - 1 ? ending : {})));
  });

const TERMS = {
  his: termsEndingIn({ pronoun: 'his' }),
  my: termsEndingIn({ pronoun: 'my' }),
  none: termsEndingIn({ pronoun: 'none' }),
  unknown: termsEndingIn({}),
};

/** Spelling cannot tell a pronoun from a root's own last letter, so the caller does. */
export const vowelledTerm = (text: string, pronoun?: Ending['pronoun']): Term =>
  TERMS[pronoun ?? 'unknown'](text);

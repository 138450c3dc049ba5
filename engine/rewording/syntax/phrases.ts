/** A parsed text as runs of phrases, and the orders in which grammar lets those stand. */
import type { ParsedWord } from './parse';
import { isElative } from './senses';
import type { PhraseRole, Role } from './state';
import { isAdverbial } from './wordClasses';
import { toneOf, type Tone } from './tone';

export interface Phrase {
  role: PhraseRole;
  words: ParsedWord[];
}

/** The neighbouring words of one clause. A clause that another interrupts makes two runs. */
export interface Run {
  phrases: Phrase[];
  words: ParsedWord[];
  tone: Tone;
  opensClause: boolean;
  /** The next run hangs on its last phrase, as a relative clause does. */
  isHeld: boolean;
  /** A clause with أنْ or أنّ completes its verb. */
  isFollowedUp: boolean;
}

const INNER_ROLES: Role[] = ['governed', 'adjective', 'apposition', 'conjunct'];
/** Longer runs are cut, since their orders grow too many. */
const MOST_PHRASES = 5;

function continuesPhrase(word: ParsedWord, before: ParsedWord): boolean {
  if (INNER_ROLES.includes(word.role) || before.role === 'preverb') return true;
  if (before.sense.job === 'except') return true;
  if (word.role !== 'adjunct' || before.sense.job !== 'noun') return false;
  const { lemma } = word.sense.reading;
  if (lemma === 'مِن')
    return (
      isElative(before.sense) ||
      (!before.sense.isDefinite && before.role !== 'adjunct') ||
      isAdverbial(before.sense.reading.lemma)
    );
  return lemma === 'جِدّ';
}

function phrasesOf(words: ParsedWord[]): Phrase[] {
  const phrases: Phrase[] = [];
  words.forEach((word, at) => {
    if (at && continuesPhrase(word, words[at - 1])) phrases[phrases.length - 1].words.push(word);
    else {
      const role =
        word.role === 'preverb' ? 'verb' : INNER_ROLES.includes(word.role) ? 'lead' : word.role;
      phrases.push({ role: role as PhraseRole, words: [word] });
    }
  });
  return phrases;
}

export function runsOf(all: ParsedWord[]): Run[] {
  const stretches: ParsedWord[][] = [];
  for (const word of all) {
    if (word.clause.id === all[word.index - 1]?.clause.id)
      stretches[stretches.length - 1].push(word);
    else stretches.push([word]);
  }
  return stretches.flatMap((stretch) => {
    const clause = all.filter((word) => word.clause.id === stretch[0].clause.id);
    const tone = toneOf(clause, all);
    const phrases = phrasesOf(stretch);
    const runs: Run[] = [];
    while (phrases.length) {
      const own = phrases.splice(0, MOST_PHRASES);
      const words = own.flatMap((phrase) => phrase.words);
      const last = words[words.length - 1];
      const next: ParsedWord | undefined = all[last.index + 1];
      const isOuter = next?.clause.outer?.id === last.clause.id;
      runs.push({
        phrases: own,
        words,
        tone,
        opensClause: words[0] === clause[0],
        isFollowedUp: isOuter && next.clause.link === 'complement',
        isHeld:
          last.leansOnNext ||
          (next?.sense.job === 'fusedRelative' && last.sense.job === 'noun') ||
          (isOuter && next.clause.link === 'describing'),
      });
    }
    return runs;
  });
}

const hasThirdPerson = ({ words }: Phrase) => words.some(({ sense }) => sense.pronoun?.[0] === '3');
const isDefinite = ({ words }: Phrase) =>
  !!words.find(({ sense }) => !sense.isOpen)?.sense.isDefinite;
const showsCase = ({ words: [{ sense }] }: Phrase) =>
  sense.job === 'noun' && sense.pronoun !== '1s' && !/[ىي]$/.test(sense.reading.lemma);

/** The cost of saying a phrase before one that came before it in the user's text. */
export function overtakingCost(
  mover: Phrase,
  passed: Phrase,
  { tone, opensClause, words }: Run,
): number {
  if (
    mover.role === 'lead' ||
    passed.role === 'lead' ||
    mover.words[0].sense.conjunction ||
    passed.words[0].sense.conjunction
  )
    return Infinity;
  const { link, hasInna } = mover.words[0].clause;
  const opener = words[0].sense.reading.lemma;
  const isFree = opensClause && tone.isMain && !tone.hasLead;
  const mayPrecedeVerb =
    isFree || hasInna || tone.hasTopic || (link !== 'adverbial' && !tone.hasLead);
  // A pronoun should not come before the noun that it stands for.
  if (hasThirdPerson(mover) && passed.role !== 'verb' && passed.role !== 'subject') return Infinity;
  if (passed.words[0].sense.reading.proclitics.includes('emphasis')) return Infinity;
  const opensNegated =
    passed.role === 'verb' && /^(?:مَا|لَيْس)$/.test(passed.words[0].sense.reading.lemma);
  if (opensNegated && mover.role !== 'subject' && mover.role !== 'calling') return Infinity;
  if (passed.role === 'calling') return 0.4;
  // The لك of شكرًا لك means nothing away from its greeting.
  if (
    !tone.verb &&
    passed.words[0] === words[1] &&
    words[0].role === 'lead' &&
    words[0].sense.job === 'noun'
  )
    return mover.role === 'calling' ? 2 : Infinity;
  switch (`${mover.role} ${passed.role}`) {
    case 'subject verb':
      return (isFree || opener === 'إِذَا') && isDefinite(mover) ? 0.8 : Infinity;
    case 'verb topic':
      return isFree && passed.words[0].sense.job === 'noun' ? 0.6 : Infinity;
    case 'predicate topic':
      return isFree && /[ٌٍ]/.test(mover.words[0].sense.reading.text) && isDefinite(passed)
        ? 1.6
        : Infinity;
    case 'predicate subject':
    case 'object subject':
      return showsCase(mover) || showsCase(passed) ? 1.5 : Infinity;
    case 'calling verb':
    case 'adjunct verb':
    case 'state verb':
      return mayPrecedeVerb
        ? mover.role === 'calling'
          ? 0.5
          : 1.2
        : words[0].sense.job === 'condition'
          ? 4
          : Infinity;
    case 'adjunct topic':
    case 'calling topic':
      if (hasInna && tone.verb) return Infinity;
      return passed.words[0].sense.job === 'pronoun' ? 4.4 : 1.3;
    case 'object verb': {
      const isClear = tone.verb?.sense.agreement[0] !== '3' || (tone.hasTopic && showsCase(mover));
      return isFree && isClear && !tone.isNegative ? 3.4 : Infinity;
    }
    case 'topic adjunct':
      return isDefinite(mover) ? 0.8 : Infinity;
    case 'object object':
    case 'object topic':
    case 'state topic':
    case 'subject topic':
    case 'predicate verb':
      return Infinity;
    default:
      return 0.6;
  }
}

/** Readings of a word and words made to order: the grammar without any display text. */
import type { PricedFrame } from './frames';
import { buildWord, citationOf, lettersOf } from './grammar/build';
import { type Enclitic, hasPronoun } from './grammar/clitics';
import { VERB_INFLECTIONS } from './grammar/conjugation';
import { isBrokenPlural, NOUN_INFLECTIONS, NounSlot } from './grammar/declension';
import { type Inflection, UNINFLECTED } from './grammar/inflection';
import { type Letter, writeLetters } from './grammar/spelling';
import { waznOf } from './grammar/wazn';
import { baseOf, featuresOf, genderOf, lemmaOf, wordClassOf } from './lexemes';
import { Lexicon } from './lexicon';
import { WordModel } from './model';
import { type Parse, Reader } from './reader';
import { parseTyped } from './typedWord';
import {
  type Features,
  type Form,
  type Lexeme,
  type Reading,
  Trait,
  type WordClass,
} from './types';

const READING_BEAM = 10;
const LONGEST_TOKEN = 60;
/** A form that takes a smaller share of its word's uses than this cost allows is not offered. */
const UNUSED_FORM_COST = 5.5;

function isCitation({ lexeme, frame }: Parse): boolean {
  const { kind, slot, ending } = frame.inflection;
  if (frame.proclitics.length || frame.enclitics.length) return false;
  if (kind === 'noun') return slot === (lexeme.traits & Trait.ta ? NounSlot.ta : NounSlot.bare);
  return kind === 'particle' || (kind === 'past' && ending === 'a');
}

const agrees = <T>(a: T | undefined, b: T | undefined) => !a || !b || a === b;

function verbInflections(wanted: Features): Inflection[] {
  const { tense = 'past', voice = 'active', person = 3, number = 'singular' } = wanted;
  const { gender = 'masculine', mood = tense === 'present' ? 'indicative' : 'jussive' } = wanted;
  return VERB_INFLECTIONS.filter(
    ({ features }) =>
      features.tense === tense &&
      features.voice === voice &&
      features.person === person &&
      features.number === number &&
      agrees(features.gender, gender) &&
      agrees(features.mood, mood),
  );
}

function nounInflections(slot: number, { proclitics, features, enclitics }: Form): Inflection[] {
  let state = features.state === 'construct' || hasPronoun(enclitics) ? 'construct' : 'indefinite';
  if (proclitics.includes('al')) state = 'definite';
  const name = `${slot} ${features.case ?? 'nominative'} ${state}`;
  return NOUN_INFLECTIONS.filter((inflection) => inflection.name === name);
}

export class Morphology {
  readonly reader: Reader;
  private readonly model: WordModel;

  /** `modelBytes` is assets/engine/words.bin. */
  constructor(modelBytes: Uint8Array) {
    this.model = new WordModel(modelBytes);
    this.reader = new Reader(new Lexicon(this.model));
  }

  /** Every reading of a cleaned token, case endings included, likeliest first. */
  read(token: string, beam = READING_BEAM): Reading[] {
    if (token.length > LONGEST_TOKEN) return [];
    return this.reader
      .parse(parseTyped(token), beam)
      .map(({ lexeme, frame, letters, cost }) => this.toReading(lexeme, frame, letters, cost));
  }

  /** The lexemes with this vowelled dictionary form, commonest first. Any noun class finds all. */
  lookUp(citation: string, wordClass?: WordClass): Lexeme[] {
    const typed = parseTyped(citation);
    const broadly = (name: WordClass) => (name === 'adjective' || name === 'name' ? 'noun' : name);
    const fits = (parse: Parse) =>
      isCitation(parse) &&
      (!wordClass || broadly(wordClassOf(parse.lexeme)) === broadly(wordClass));
    let parses = this.reader.parseKnown(typed, Infinity).filter(fits);
    if (!parses.length) parses = this.reader.parseGuessed(typed, Infinity).filter(fits).slice(0, 1);
    const shaddas = (letters: Letter[]) => letters.filter(({ doubled }) => doubled).length;
    const distance = ({ typingCost, letters }: Parse) =>
      typingCost + shaddas(letters) - shaddas(typed);
    const closest = Math.min(...parses.map(distance));
    const exact = parses.filter((parse) => distance(parse) === closest);
    return [...new Set(exact.map(({ lexeme }) => lexeme))];
  }

  /**
   * A lexeme in the given form, likeliest first: several words where it has several plurals, none
   * where it lacks the form. A noun keeps its own gender; an adjective takes the one asked for.
   */
  inflect(lexeme: Lexeme, form: Form): Reading[] {
    const wordClass = wordClassOf(lexeme);
    const speaker: Enclitic = wordClass === 'verb' ? 'ni' : 'i';
    const enclitics = form.enclitics.map((enclitic) =>
      wordClass !== 'particle' && (enclitic === 'i' || enclitic === 'ni') ? speaker : enclitic,
    );
    if (form.proclitics.includes('al') && (wordClass === 'verb' || hasPronoun(enclitics)))
      return [];
    const make = (stem: Lexeme, inflections: Inflection[]) =>
      inflections.flatMap((inflection) => {
        const frame = this.reader.frames.price({
          proclitics: form.proclitics,
          inflection,
          enclitics,
        });
        const word = buildWord(stem, frame);
        return word
          ? [this.toReading(stem, frame, lettersOf(word), this.reader.costOf(stem, frame))]
          : [];
      });
    if (wordClass === 'particle') return make(lexeme, [UNINFLECTED]);
    const readings =
      wordClass === 'verb'
        ? make(lexeme, verbInflections(form.features))
        : this.nounStems(lexeme, form.features).flatMap(([stem, slot]) =>
            make(stem, nounInflections(slot, form)),
          );
    return readings.sort((a, b) => a.cost - b.cost);
  }

  /** The stems and slots that give a noun this gender and number. */
  private nounStems(lexeme: Lexeme, { gender, number = 'singular' }: Features): [Lexeme, number][] {
    const base = baseOf(lexeme, this.model);
    const ownSlot = (stem: Lexeme) => (stem.traits & Trait.ta ? NounSlot.ta : NounSlot.bare);
    if (isBrokenPlural(base)) return number === 'plural' ? [[base, ownSlot(base)]] : [];
    const forms = this.reader.lexicon.formsOf(base, citationOf(base));
    const isAdjective = wordClassOf(base) === 'adjective';
    const turnsFeminine = isAdjective && gender === 'feminine' && genderOf(base) === 'masculine';
    if (number !== 'plural') {
      const stem = (turnsFeminine && forms.find((form) => !isBrokenPlural(form))) || base;
      const slot = turnsFeminine && stem === base ? NounSlot.ta : ownSlot(stem);
      return [[stem, number === 'dual' ? slot + NounSlot.dual : slot]];
    }
    const isMan = (isAdjective || base.traits & Trait.human) && genderOf(base) === 'masculine';
    const soundSlot = isMan && !turnsFeminine ? NounSlot.masculinePlural : NounSlot.femininePlural;
    const rarity =
      this.model.usageCost(base.id, soundSlot, 0) - this.model.usageCost(base.id, ownSlot(base), 0);
    const plurals = forms
      .filter(isBrokenPlural)
      .map((plural): [Lexeme, number] => [plural, ownSlot(plural)]);
    const isRegular = !plurals.length && (isAdjective || base.traits & Trait.ta);
    return isRegular || rarity < UNUSED_FORM_COST ? [...plurals, [base, soundSlot]] : plurals;
  }

  private toReading(lexeme: Lexeme, frame: PricedFrame, letters: Letter[], cost: number): Reading {
    return {
      text: writeLetters(letters),
      lemma: lemmaOf(lexeme, this.model),
      root: lexeme.root,
      pattern: waznOf(lexeme),
      wordClass: wordClassOf(lexeme),
      proclitics: frame.proclitics,
      features: featuresOf(lexeme, frame.inflection, this.model),
      enclitics: frame.enclitics,
      cost,
      lexeme,
    };
  }
}

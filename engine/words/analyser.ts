/** A word's analyses as the Morphology screen shows them. */
import { stripMarks } from '../text/marks';
import { checkWord, type WordProblem } from './checkWord';
import { anatomyOf, type Piece } from './describe/affixes';
import { type Alternative, alternativesOf, NEW_ROOT_MARGIN } from './describe/alternatives';
import { derivationOf } from './describe/derivation';
import { type Kin, kinOf } from './describe/kin';
import { type Meaning, type MeaningFiles, Meanings } from './describe/meanings';
import { partOfSpeech } from './describe/partOfSpeech';
import { patternShown } from './describe/patternShown';
import { spaceOut } from './describe/quote';
import { type Described, tabLabels } from './describe/tabLabels';
import type { Morphology } from './morphology';
import { parseTyped } from './typedWord';
import type { Lexeme } from './types';

export interface WordAnalysis {
  /** Tells it apart from the word's other analyses. */
  label: string;
  /** The vowelled word, cut where its colour changes. */
  pieces: Piece[];
  /** Radicals with spaces between; empty when the word has no root. */
  root: string;
  pattern: string;
  pos: string;
  prefixes: string[];
  augments: string[];
  suffixes: string[];
  /** The role of each prefix, augment letter and suffix, in the same order. */
  roles: Record<'prefixes' | 'augments' | 'suffixes', string[]>;
  meaning: string;
  isApproximate: boolean;
  derivation: string;
}

/** `wrongMarks`: the letters spell a known word, but none that has the vowel marks typed. */
export type AnalysisProblem = WordProblem | 'unknown' | 'wrongMarks';
type AnalysisOutcome = { word: string; analyses: WordAnalysis[] } | { problem: AnalysisProblem };

/** Common misspellings that change a word's length, tried when it is no word as typed: شاطىء، شئ، كتبو. */
const RESPELLINGS: [slip: RegExp, right: string][] = [
  [/[ىي]ء/, 'ئ'],
  [/ي?ئ$/, 'يء'],
  [/و$/, 'وا'],
];

interface Draft {
  analysis: Omit<WordAnalysis, 'label'>;
  facts: Described;
}

/** A further analysis earns a tab only if it has a meaning, and does not repeat an earlier one. */
function saysSomethingNew({ analysis, facts }: Draft, index: number, drafts: Draft[]): boolean {
  const isSame = (other: Draft) =>
    other.facts.word === facts.word &&
    other.analysis.pos === analysis.pos &&
    other.analysis.meaning === analysis.meaning;
  return index === 0 || (analysis.meaning !== '' && drafts.findIndex(isSame) === index);
}

export class WordAnalyser {
  private readonly meanings: Meanings;
  private readonly described = new WeakMap<Lexeme, { kin: Kin; meaning: Meaning }>();

  constructor(
    private readonly morphology: Morphology,
    files: MeaningFiles,
  ) {
    this.meanings = new Meanings(files, morphology.reader.lexicon);
  }

  analyse(input: string): AnalysisOutcome {
    const checked = checkWord(input);
    if ('problem' in checked) return checked;
    const { word } = checked;
    const parse = (text: string) => this.morphology.reader.parse(parseTyped(text), NEW_ROOT_MARGIN);
    let parses = parse(word);
    for (const [slip, right] of RESPELLINGS) {
      if (!slip.test(word) || parses.some(({ typingCost }) => !typingCost)) continue;
      const respelled = parse(word.replace(slip, right));
      if (respelled[0]?.cost < (parses[0]?.cost ?? Infinity)) parses = respelled;
    }
    const drafts = alternativesOf(parses)
      .map((alternative) => this.describe(alternative))
      .filter(saysSomethingNew);
    if (!drafts.length)
      return { problem: parse(stripMarks(word)).length ? 'wrongMarks' : 'unknown' };
    const labels = tabLabels(drafts.map(({ facts }) => facts));
    const analyses = drafts.map(({ analysis }, index) => ({ label: labels[index], ...analysis }));
    return {
      word,
      analyses: analyses.filter(({ label }, index) => labels.indexOf(label) === index),
    };
  }

  private describeLexeme(lexeme: Lexeme) {
    let described = this.described.get(lexeme);
    if (!described) {
      const kin = kinOf(lexeme, this.morphology.reader.lexicon);
      this.described.set(lexeme, (described = { kin, meaning: this.meanings.of(kin) }));
    }
    return described;
  }

  private describe({ best, letters }: Alternative): Draft {
    const { kin, meaning: stemMeaning } = this.describeLexeme(best.lexeme);
    const isFeminine =
      best.frame.inflection.kind === 'noun' && best.frame.inflection.features.gender === 'feminine';
    const meaning = (isFeminine && this.meanings.ofFeminine(best.lexeme)) || stemMeaning;
    const { pieces, prefixes, augments, suffixes } = anatomyOf(best, letters);
    const column = (field: 'letters' | 'role') => ({
      prefixes: prefixes.map((affix) => affix[field]),
      augments: augments.map((affix) => affix[field]),
      suffixes: suffixes.map((affix) => affix[field]),
    });
    const affixes = column('letters');
    const terms = partOfSpeech(best, kin.type);
    const root = spaceOut(best.lexeme.root);
    const analysis = {
      pieces,
      root,
      pattern: patternShown(best),
      pos: terms.join('، '),
      ...affixes,
      roles: column('role'),
      meaning: meaning.text,
      isApproximate: meaning.isApproximate,
      derivation: derivationOf(best, kin),
    };
    const word = pieces.map(({ text }) => text).join('');
    const cut = [...affixes.prefixes, kin.self.shown, ...affixes.suffixes].join(' + ');
    return { analysis, facts: { word, root, terms, cut } };
  }
}

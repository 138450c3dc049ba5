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
import { tabLabels } from './describe/tabLabels';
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
export type AnalysisOutcome =
  { word: string; analyses: WordAnalysis[] } | { problem: AnalysisProblem };

/** Common misspellings that change a word's length, tried when it is unknown: شاطىء، جرئ، كتبو. */
const RESPELLINGS: [slip: RegExp, right: string][] = [
  [/[ىي]ء/, 'ئ'],
  [/ي?ئ$/, 'يء'],
  [/و$/, 'وا'],
];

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
    const parses = RESPELLINGS.reduce(
      (found, [slip, right]) =>
        found.length || !slip.test(word) ? found : parse(word.replace(slip, right)),
      parse(word),
    );
    const drafts = alternativesOf(parses).map((alternative) => this.describe(alternative));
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

  private describe({ best, letters }: Alternative) {
    const { kin, meaning } = this.describeLexeme(best.lexeme);
    const { pieces, prefixes, augments, suffixes } = anatomyOf(best, letters);
    const column = (field: 'letters' | 'role') => ({
      prefixes: prefixes.map((affix) => affix[field]),
      augments: augments.map((affix) => affix[field]),
      suffixes: suffixes.map((affix) => affix[field]),
    });
    const affixes = column('letters');
    const terms = partOfSpeech(best, kin.type);
    const root = spaceOut(best.lexeme.root);
    const analysis: Omit<WordAnalysis, 'label'> = {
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

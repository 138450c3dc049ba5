import { citationOf } from '../grammar/build';
import type { Lexicon } from '../lexicon';
import { type Lexeme, Trait } from '../types';
import { type Kin, kinOf, type Relative } from './kin';
import { NOUN_TYPES } from './nounTypes';
import { quote, spaceOut } from './quote';
import { findRow } from './sortedLines';

/** The files of assets/lexicon, as bytes. */
export interface MeaningFiles {
  rootSenses: Uint8Array;
  verbGlosses: Uint8Array;
  nounGlosses: Uint8Array;
}

export interface Meaning {
  /** Empty when neither the word nor its root has a written meaning. */
  text: string;
  /** Put together from the meanings of its root or verb and its pattern. */
  isApproximate: boolean;
}

export class Meanings {
  constructor(
    private readonly files: MeaningFiles,
    private readonly lexicon: Lexicon,
  ) {}

  of(kin: Kin): Meaning {
    const { self, base, source, type } = kin;
    const relation = type === 'plural' ? 'جمع' : 'مؤنث';
    const baseGloss = base && this.gloss(base);
    if (baseGloss)
      return { text: `${relation} ${quote(base.shown)}: ${baseGloss}.`, isApproximate: false };
    const gloss = this.gloss(self);
    if (gloss && (!base || !this.hasSingularTwin(self))) {
      const isVerb = self.lexeme.pattern?.kind === 'verb';
      return {
        text: isVerb ? `${quote(self.shown)}: ${gloss}.` : `${gloss}.`,
        isApproximate: false,
      };
    }
    if (base) {
      const { text } = this.of(kinOf(base.lexeme, this.lexicon));
      return { text: text && `${relation} ${quote(base.shown)}، ${text}`, isApproximate: true };
    }
    const sourceGloss = source && this.gloss(source);
    if (!sourceGloss) return { text: this.fromRoot(kin), isApproximate: true };
    const explained = `${quote(source.shown)}: ${sourceGloss}.`;
    if (self.lexeme.pattern?.kind === 'verb')
      return { text: `من مادة الفعل ${explained}`, isApproximate: true };
    if (type === 'nisba')
      return { text: `منسوب إلى ${explained}`, isApproximate: !self.lexeme.listed };
    if (type === 'verbalNoun') return { text: `مصدر ${explained}`, isApproximate: true };
    return { text: `${NOUN_TYPES[type].label} من ${explained}`, isApproximate: true };
  }

  /** A noun with ة may be a word of its own, with its own gloss: فتاة beside فتى. */
  ofFeminine(lexeme: Lexeme): Meaning | undefined {
    if (lexeme.traits & (Trait.ta | Trait.adjective)) return undefined;
    const citation = citationOf({ ...lexeme, traits: lexeme.traits | Trait.ta });
    const gloss = findRow(this.files.nounGlosses, lexeme.root, citation);
    return gloss ? { text: `${gloss}.`, isApproximate: false } : undefined;
  }

  private gloss({ lexeme, citation }: Relative): string | undefined {
    if (lexeme.listed) return lexeme.traits & Trait.nisba ? undefined : lexeme.listed.meaning;
    const file = lexeme.pattern?.kind === 'verb' ? this.files.verbGlosses : this.files.nounGlosses;
    // A word like ندى is written with either alif, and glossed once.
    const otherAlif = citation.replace(/[اى]$/, (alif) => (alif === 'ا' ? 'ى' : 'ا'));
    return (
      findRow(file, lexeme.root, citation) ??
      (otherAlif === citation ? undefined : findRow(file, lexeme.root, otherAlif))
    );
  }

  /** A gloss filed under these letters belongs to the singular that is spelled alike, if any. */
  private hasSingularTwin({ lexeme }: Relative): boolean {
    return this.lexicon.model
      .family(lexeme.root)
      .some((other) => other.baseId < 0 && other.pattern?.template === lexeme.pattern?.template);
  }

  private fromRoot({ self: { lexeme }, type }: Kin): string {
    const rootSense = findRow(this.files.rootSenses, lexeme.root);
    if (!rootSense) return '';
    const origin = `من مادة ${quote(spaceOut(lexeme.root))}، ومعناها: ${rootSense}`;
    const { pattern } = lexeme;
    if (pattern?.kind === 'verb')
      return `فعل ${origin}.${pattern.sense ? ` وتفيد صيغته ${pattern.sense}.` : ''}`;
    if (type === 'plural') return `جمع ${origin}.`;
    const { sense } = NOUN_TYPES[type];
    return `${type === 'name' ? 'اسم علم' : 'اسم'} ${origin}.${sense && ` وتدل صيغته على ${sense}.`}`;
  }
}

import { isBrokenPlural, NounSlot } from '../grammar/declension';
import { LAYSA } from '../grammar/stems';
import type { Parse } from '../reader';
import { Trait } from '../types';
import { NOUN_TYPES, type NounType } from './nounTypes';

const TENSES = { past: 'فعل ماضٍ', present: 'فعل مضارع', imperative: 'فعل أمر' };

const SLOT_NAMES: Record<number, string> = {
  [NounSlot.dual]: 'مثنّى',
  [NounSlot.taDual]: 'مثنّى',
  [NounSlot.masculinePlural]: 'جمع مذكر سالم',
  [NounSlot.femininePlural]: 'جمع مؤنث سالم',
};

/** The part of speech in school terms: its name, then what else marks this form. */
export function partOfSpeech({ lexeme, frame }: Parse, nounType: NounType): string[] {
  const { slot, features } = frame.inflection;
  if (features.tense) {
    return [
      TENSES[features.tense],
      lexeme.root === LAYSA ? 'جامد ناسخ' : '',
      features.voice === 'passive' ? 'مبني للمجهول' : '',
      features.mood === 'energetic' ? 'مؤكَّد بالنون' : '',
    ].filter(Boolean);
  }
  const name = (nounType !== 'nisba' && lexeme.listed?.label) || NOUN_TYPES[nounType].label;
  if (name === 'حرف جر' && frame.enclitics.length) return ['جار ومجرور'];
  const addsTa = slot === NounSlot.ta && !(lexeme.traits & Trait.ta);
  const isFeminine =
    (addsTa && nounType !== 'plain') || (lexeme.baseId >= 0 && !isBrokenPlural(lexeme));
  return [name, SLOT_NAMES[slot] ?? (isFeminine ? 'مؤنث' : '')].filter(Boolean);
}

import { isBrokenPlural, NounSlot } from '../grammar/declension';
import { spell, spellStem } from '../grammar/spelling';
import { templateOf, toImperative } from '../grammar/stems';
import { waznOf, weigh } from '../grammar/wazn';
import type { Parse } from '../reader';
import { Trait } from '../types';

/** Whether an ending pushed the stem's weak last radical out: رَمَوْا، لم يَدْعُ، قَاضٍ. */
export function lostLastRadical({ word }: Parse): boolean {
  const radicals = (sounds: string) => sounds.replace(/[^ء-ي]/g, '').length;
  return !!word.stem.weakEnd && radicals(word.body) < radicals(word.stem.sounds);
}

/**
 * The wazn as schools give it. A changed radical is weighed as it was (قال is فَعَلَ) and endings are
 * left out; a dropped radical is dropped from the wazn too, with the ending that caused it (فُلْتُ).
 */
export function patternShown(parse: Parse): string {
  const { lexeme, word, frame } = parse;
  const { pattern, traits } = lexeme;
  const { kind, slot, prefix, features } = frame.inflection;
  const hasTa = kind === 'noun' && (slot === NounSlot.ta || slot === NounSlot.taDual);
  if (!pattern) return waznOf(lexeme);
  const { template } = word.stem;
  if (lostLastRadical(parse)) {
    const body = template.slice(0, word.body.replace(/N$/, '').length);
    return spell(
      prefix +
        weigh(body) +
        (word.body.endsWith('N') ? 'N' : word.ending.replace(/w$/, kind === 'noun' ? 'w' : 'wO')),
    );
  }
  if (kind === 'noun') {
    if (hasTa && word.stem.changes.includes('alifReplacedByTa') && !(traits & Trait.nisba)) {
      return spellStem(`${weigh(template)}aH`);
    }
    return waznOf(
      hasTa && !isBrokenPlural(lexeme) ? { ...lexeme, traits: traits | Trait.ta } : lexeme,
    );
  }
  if (word.stem.changes.includes('middleDropped'))
    return spell(prefix + weigh(template) + word.ending.replace(/uw$/, ''));
  const whole =
    kind === 'imperative'
      ? toImperative(templateOf(pattern, kind), pattern)
      : templateOf(pattern, kind);
  const finalVowel = { past: 'a', present: 'u', imperative: '' }[features.tense ?? 'past'];
  return spell(prefix + weigh(/1.*2/.test(template) ? whole : template) + finalVowel);
}

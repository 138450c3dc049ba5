import { type Lexeme, Trait } from '../types';
import { fillTemplate } from './sounds';
import { spellStem } from './spelling';

/** A template in the letters ف ع ل, with the twin lāms of افعلّ and افعللّ merged. */
export function weigh(template: string): string {
  const merged = template.replace(/a3[ai]3$/, 'a33').replace(/34([ai])4$/, '3$0144');
  return fillTemplate(merged, 'فعلل');
}

const wazns = new Map<string, string>();

/** The wazn of a lexeme's dictionary form. */
export function waznOf({ pattern, listed, traits }: Lexeme): string {
  if (!pattern) return listed?.wazn ?? '';
  const ending = (traits & Trait.nisba ? 'iyy' : '') + (traits & Trait.ta ? 'aH' : '');
  const name = pattern.template + ending;
  let wazn = wazns.get(name);
  if (!wazn) wazns.set(name, (wazn = spellStem(weigh(pattern.template) + ending)));
  return wazn;
}

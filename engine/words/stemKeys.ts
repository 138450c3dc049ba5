import { afterLam } from './grammar/build';
import { type StemKind, stemOf } from './grammar/stems';
import { keyOfSounds, stemKey } from './typedWord';
import type { Lexeme } from './types';

/** Every key under which a stem can show in a word, as endings shorten or restore its last letter. */
export function stemKeysOf(lexeme: Lexeme, kind: StemKind): Set<string> {
  const { sounds, closed, weakEnd, glide } = stemOf(lexeme, kind);
  const short = sounds.slice(0, -1);
  const shapes = [sounds, afterLam(sounds), closed?.sounds, lexeme.listed?.particle?.host];
  if (weakEnd && kind !== 'particle') shapes.push(short);
  if (weakEnd === 'a') shapes.push(`${short}ا`, `${short}ى`, short + glide);
  if (sounds.endsWith('aN')) shapes.push(`${sounds}A`);
  if (sounds.endsWith("A'")) shapes.push(`${short}w`);
  return new Set(shapes.flatMap((shape) => (shape ? [stemKey(keyOfSounds(shape))] : [])));
}

import type { SkImage } from '@shopify/react-native-skia';

import type { Stage } from '../stage';
import type { PoetsVerse } from '../type/passage';
import type { Type } from '../type/typecase';
import { typeset, type Setting } from '../type/typeset';
import { drawBackdrop } from './backdrop';
import { record } from './skia';
import { drawWords } from './words';

// The Display, its preview and every card are made of these two layers.

export const backdropPicture = (stage: Stage, photo: SkImage | null) =>
  record(stage.surface, (canvas) => drawBackdrop(canvas, stage, photo));

export const wordsPicture = (stage: Stage, setting: Setting, type: Type) =>
  record(stage.surface, (canvas) => drawWords(canvas, stage, setting, type));

export function versePicture(stage: Stage, verse: PoetsVerse, type: Type) {
  const passage = { verses: [verse], poet: verse.poet };
  return wordsPicture(stage, typeset(passage, stage.look, stage.textBox, type), type);
}

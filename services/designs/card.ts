import { lookKey } from '../looks/look';
import { DEFAULT_LOOK } from '../looks/readyLooks';
import type { Passage } from '../looks/type/passage';
import { fingerprint } from '../poems/fingerprint';
import { shownVerse } from '../poems/poem';
import type { Poem } from '../poems/poemSchema';
import type { Design, Shape, Stroke } from './design';
import { strokesMoved } from './strokes';

export const RENDER_COST = 1;
/** No shape or face holds this many legibly, so more are not even set. */
export const MAX_CARD_VERSES = 48;

export const writtenVerses = ({ verses }: Poem) =>
  verses.filter((verse) => shownVerse(verse).sadr !== '');

export function newDesign(poem: Poem): Design {
  return {
    poemId: poem.id,
    verseIds: writtenVerses(poem)
      .slice(0, 2)
      .map(({ id }) => id),
    shape: 'square',
    showsTitle: false,
    showsPoet: true,
    look: DEFAULT_LOOK,
    brush: { pen: 'round', color: null, width: 4 },
    strokes: [],
    rendered: null,
  };
}

/** The words on the card, from the poem as it now stands and in its order. */
export function passageOf(
  poem: Poem,
  choices: Pick<Design, 'verseIds' | 'showsTitle' | 'showsPoet'>,
): Passage {
  const chosen = new Set(choices.verseIds);
  return {
    verses: writtenVerses(poem)
      .filter(({ id }) => chosen.has(id))
      .map(shownVerse),
    title: choices.showsTitle ? poem.title : '',
    poet: choices.showsPoet ? poem.poet : '',
  };
}

export function reshaped(design: Design, shape: Shape): Design {
  return { ...design, shape, strokes: strokesMoved(design.strokes, design.shape, shape) };
}

const strokePrints = new WeakMap<Stroke, number>();

function strokePrint(stroke: Stroke): number {
  const { pen, color, width, points } = stroke;
  const print =
    strokePrints.get(stroke) ?? fingerprint(JSON.stringify([pen, color, width, points]));
  strokePrints.set(stroke, print);
  return print;
}

/** Changes with anything that shows on the card, and changes back when that is undone. */
export function cardPrint(
  { shape, look, strokes }: Design,
  { verses, title, poet }: Passage,
): number {
  const words = [title, poet, verses.map(({ sadr, ajuz }) => [sadr, ajuz])];
  return fingerprint(JSON.stringify([shape, lookKey(look), words, strokes.map(strokePrint)]));
}

/** The image already paid for, so long as it still shows this card. */
export function paidFile(design: Design, passage: Passage): string | null {
  const { rendered } = design;
  return rendered && rendered.of === cardPrint(design, passage) ? rendered.file : null;
}

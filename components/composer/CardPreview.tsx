import { useState } from 'react';

import { cardPicture } from '../../services/designs/drawCard';
import type { Stroke } from '../../services/designs/design';
import { readingOf } from '../../services/looks/type/passage';
import { Painting } from '../looks/Painting';
import { DrawingPad } from './DrawingPad';
import type { Card } from './useCard';
import type { Drawing } from './useDrawing';

/** Strokes move from the pad down to the card this many at a time. */
const BATCH = 12;

/** The first `count` strokes, as the same array for as long as they stay the same. */
function useFirstStrokes(strokes: Stroke[], count: number): Stroke[] {
  const [first, setFirst] = useState(() => strokes.slice(0, count));
  if (first.length !== count || first.at(-1) !== strokes[count - 1])
    setFirst(strokes.slice(0, count));
  return first;
}

interface Props {
  card: Card;
  width: number;
  height: number;
  drawing: Drawing;
  isDrawing: boolean;
}

/** While drawing, only the pad on top is redrawn, so a full card is as quick as an empty one. */
export function CardPreview({ card, width, height, drawing, isDrawing }: Props) {
  const { strokes } = drawing;
  const settledCount = isDrawing ? strokes.length - (strokes.length % BATCH) : strokes.length;
  const settled = useFirstStrokes(strokes, settledCount);
  return (
    <>
      <SettledCard
        backdrop={card.backdrop}
        words={card.words}
        strokes={settled}
        width={width}
        height={height}
        label={readingOf(card.passage)}
      />
      {isDrawing && (
        <DrawingPad
          size={{ width, height }}
          cardSize={card.size}
          strokes={strokes.slice(settledCount)}
          drawing={drawing}
        />
      )}
    </>
  );
}

type SettledProps = Pick<Card, 'backdrop' | 'words'> &
  Pick<Props, 'width' | 'height'> & { strokes: Stroke[]; label: string };

function SettledCard({ backdrop, words, strokes, width, height, label }: SettledProps) {
  const size = { width, height };
  return (
    <Painting size={size} layers={[cardPicture([backdrop, words], strokes, size)]} label={label} />
  );
}

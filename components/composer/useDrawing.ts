import { useState } from 'react';

import { useObserved } from '../../hooks/useObserved';
import type { Brush, Design, Stroke } from '../../services/designs/design';
import { hasRoomToDraw, strokesMoved } from '../../services/designs/strokes';
import type { Autosaved } from '../../services/storage/autosaves';

export function useDrawing(record: Autosaved<Design>, textColor: string) {
  const { strokes, brush, shape } = useObserved(record.state).value;
  // Clearing is undone like a stroke, once all that was drawn since has been.
  const [cleared, setCleared] = useState<Pick<Design, 'strokes' | 'shape'> | null>(null);
  const setStrokes = (update: (held: Stroke[]) => Stroke[]) =>
    record.change((design) => ({ ...design, strokes: update(design.strokes) }));

  function undo() {
    if (strokes.length > 0 || !cleared) return setStrokes((held) => held.slice(0, -1));
    setStrokes(() => strokesMoved(cleared.strokes, cleared.shape, shape));
    setCleared(null);
  }

  function clear() {
    setCleared({ strokes, shape });
    setStrokes(() => []);
  }

  return {
    strokes,
    brush: { ...brush, color: brush.color ?? textColor },
    hasRoom: hasRoomToDraw(strokes),
    canUndo: strokes.length > 0 || cleared !== null,
    changeBrush: (changes: Partial<Brush>) =>
      record.change((design) => ({ ...design, brush: { ...design.brush, ...changes } })),
    add: (stroke: Stroke) => setStrokes((held) => [...held, stroke]),
    undo,
    clear,
  };
}

export type Drawing = ReturnType<typeof useDrawing>;

import { useState } from 'react';

import { DISPLAY } from '../../constants/strings/display';
import { counted, VERSES } from '../../constants/strings/numbers';
import type { DisplaySettings } from '../../services/display/displaySettings';
import { optionsOf } from '../looks/controls/optionsOf';
import { PoemPicker } from '../poems/PoemPicker';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Segments } from '../ui/Segments';
import type { Source } from './useSource';

const KINDS = optionsOf(['poem', 'favourites'], DISPLAY.sources);

interface Props {
  kind: DisplaySettings['source'];
  source: Source;
  onChange(changes: Partial<DisplaySettings>): void;
}

export function SourcePanel({ kind, source: { poem, count, favouriteCount }, onChange }: Props) {
  const [isPicking, setPicking] = useState(false);

  function pick({ id }: { id: string }) {
    onChange({ poemId: id });
    setPicking(false);
  }

  return (
    <>
      <Segments
        label={DISPLAY.source}
        options={KINDS}
        value={kind}
        onChange={(source) => onChange({ source })}
      />
      <RowGroup>
        {kind === 'poem' ? (
          <ListRow
            icon="book-open"
            title={poem?.title ?? DISPLAY.choosePoem}
            hint={count > 0 ? counted(count, VERSES) : DISPLAY.noVerses}
            end={<Icon name="chevron-left" color="muted" />}
            onPress={() => setPicking(true)}
          />
        ) : (
          <ListRow
            icon="star"
            title={DISPLAY.allFavourites}
            hint={count > 0 ? DISPLAY.versesIn(count, favouriteCount) : DISPLAY.noVerses}
          />
        )}
      </RowGroup>
      {isPicking && (
        <PoemPicker selectedId={poem?.id} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

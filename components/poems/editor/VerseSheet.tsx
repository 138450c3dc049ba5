import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { westernDigits } from '../../../constants/strings/numbers';
import { VERSE_ROW } from '../../../constants/strings/poems';
import { SPACE } from '../../../constants/theme';
import { useCopy } from '../../../hooks/useCopy';
import type { Draft } from '../../../services/poems/draft';
import { writeVerseText } from '../../../services/poems/poemText';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { useDraftPart } from './useDraftPart';
import type { VerseActions } from './useVerseActions';

interface Props {
  draft: Draft;
  place: number;
  actions: VerseActions;
  onClose(): void;
}

/** In a poem this short, every place is a step or two away. */
const MOST_WITHOUT_JUMP = 3;

function JumpField({ count, onMove }: { count: number; onMove(place: number): void }) {
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);

  function move() {
    const number = Number(westernDigits(typed));
    if (Number.isInteger(number) && number >= 1 && number <= count) onMove(number - 1);
    else setRefused(true);
  }

  return (
    <Section title={VERSE_ROW.moveTo}>
      <View style={styles.jump}>
        <Field
          hideLabel
          label={VERSE_ROW.moveTo}
          placeholder={VERSE_ROW.places(count)}
          inputMode="numeric"
          maxLength={4}
          value={typed}
          error={isRefused ? VERSE_ROW.wrongPlace(count) : null}
          onChangeText={setTyped}
          onSubmitEditing={move}
          containerStyle={styles.field}
        />
        <Button label={VERSE_ROW.move} onPress={move} />
      </View>
    </Section>
  );
}

export function VerseSheet({ draft, place, actions, onClose }: Props) {
  const copy = useCopy();
  const verses = useDraftPart(draft, (poem) => poem.verses);
  const text = verses[place] ? writeVerseText(verses[place]) : '';

  const closing = (act: () => void) => () => {
    onClose();
    act();
  };
  const moveTo = (newPlace: number) => closing(() => actions.move(place, newPlace));

  return (
    <Sheet
      title={VERSE_ROW.name(place + 1)}
      onClose={onClose}
      footer={
        verses.length > MOST_WITHOUT_JUMP && (
          <JumpField count={verses.length} onMove={(newPlace) => moveTo(newPlace)()} />
        )
      }
    >
      <RowGroup>
        {place > 0 && (
          <ListRow icon="arrow-up" title={VERSE_ROW.moveUp} onPress={moveTo(place - 1)} />
        )}
        {place < verses.length - 1 && (
          <ListRow icon="arrow-down" title={VERSE_ROW.moveDown} onPress={moveTo(place + 1)} />
        )}
        <ListRow
          icon="plus"
          title={VERSE_ROW.addAfter}
          onPress={closing(() => actions.add(place + 1))}
        />
        {text !== '' && (
          <ListRow icon="copy" title={VERSE_ROW.copy} onPress={closing(() => copy(text))} />
        )}
        <ListRow
          icon="trash-2"
          color="broken"
          title={VERSE_ROW.remove}
          onPress={closing(() => actions.remove(place))}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  jump: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  field: { flex: 1 },
});

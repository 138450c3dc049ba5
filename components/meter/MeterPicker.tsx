import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { findMeter, METERS, type Mode } from '../../constants/meters';
import { METER } from '../../constants/strings/meter';
import { ROW, SPACE } from '../../constants/theme';
import { usualFeet, type Meter } from '../../engine/meter/table';
import { stripMarks } from '../../engine/text/marks';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  mode: Mode;
  /** Null leaves the meter to the engine. */
  value: string | null;
  onChange(meterId: string | null): void;
}

const describe = (meter: Meter) =>
  [stripMarks(usualFeet(meter).join('  ')), meter.note].filter(Boolean).join('\n');

/** A row for a card, which opens the mode's meters with their feet. */
export function MeterPicker({ mode, value, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const chosen = findMeter(mode, value);

  function choose(meterId: string | null) {
    setOpen(false);
    onChange(meterId);
  }

  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.row}>
        <Text variant="caption" color="muted">
          {METER.picker}
        </Text>
        <Text variant="label" style={styles.value}>
          {chosen?.name ?? METER.automatic}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={METER.pickerTitle} onClose={() => setOpen(false)}>
          <RowGroup>
            <ListRow
              title={METER.automatic}
              hint={METER.automaticHint}
              selected={!chosen}
              onPress={() => choose(null)}
            />
            {METERS[mode].map((meter) => (
              <ListRow
                key={meter.id}
                title={meter.name}
                hint={describe(meter)}
                selected={meter === chosen}
                onPress={() => choose(meter.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, gap: SPACE.page },
  value: { flex: 1 },
});

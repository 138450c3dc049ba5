import { StyleSheet, View } from 'react-native';

import { EXAMPLE_VERSES } from '../../constants/exampleVerses';
import { METER } from '../../constants/strings/meter';
import { SPACE } from '../../constants/theme';
import { stripMarks } from '../../engine/text/marks';
import type { TypedVerse } from '../../services/scanning/typedVerse';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Couplet } from '../ui/Couplet';
import { Text } from '../ui/Text';

/** What the empty screen offers: an example, typed as people type. */
export function Invitation({ onTry }: { onTry(verse: TypedVerse): void }) {
  const [example] = EXAMPLE_VERSES;
  const verse = { sadr: stripMarks(example.sadr), ajuz: stripMarks(example.ajuz) };
  return (
    <Card tone="band" style={styles.card}>
      <View>
        <Text variant="strong" centred>
          {METER.introTitle}
        </Text>
        <Text variant="caption" color="muted" centred>
          {METER.introHint}
        </Text>
      </View>
      <View>
        <Couplet {...verse} />
        <Text variant="caption" color="muted" centred>
          {example.poet}
        </Text>
      </View>
      <Button
        compact
        icon="corner-right-up"
        label={METER.tryExample}
        onPress={() => onTry(verse)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });

import { StyleSheet } from 'react-native';

import { findMeter } from '../../constants/meters';
import { METER } from '../../constants/strings/meter';
import { POEM_SCAN } from '../../constants/strings/poemScan';
import { SPACE } from '../../constants/theme';
import { qafiyaOf } from '../../engine/rhyme/qafiya';
import { classicalEnding, vernacularEnding } from '../../engine/rhyme/rawi';
import type { ScanOutcome } from '../../services/scanning/scanVerse';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const ENDINGS = { classical: classicalEnding, vernacular: vernacularEnding };

function traitsOf({ query, scan }: ScanOutcome): string[] {
  const ajuz = query.ajuz ? scan.hemistichs.at(-1) : undefined;
  const qafiya = ajuz?.confidence === 1 && qafiyaOf(ajuz);
  return [
    qafiya && METER.qafiya(qafiya),
    ajuz && POEM_SCAN.verseRawi(ENDINGS[query.mode](ajuz.text).rawis[0]),
    scan.hasTasri && METER.tasri,
    scan.hasTadwir && METER.tadwir,
  ].filter((trait) => typeof trait === 'string');
}

/** What is true of the verse as a whole: its rhyme, its joins and its meter's other names. */
export function VerseNotes({ outcome }: { outcome: ScanOutcome }) {
  const traits = traitsOf(outcome).join(' · ');
  const meterNote = findMeter(outcome.query.mode, outcome.scan.nearest.id)?.note;
  const hasFeet = outcome.scan.hemistichs.some(({ feet }) => feet.length > 0);
  return (
    <Card tone="band" style={styles.card}>
      {traits !== '' && <Text centred>{traits}</Text>}
      <Text variant="caption" color="muted" centred>
        {[meterNote, hasFeet && METER.tapHint].filter(Boolean).join('\n')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs, paddingVertical: SPACE.md } });

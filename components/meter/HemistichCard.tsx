import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { HALF_NAMES, METER } from '../../constants/strings/meter';
import { SPACE } from '../../constants/theme';
import { describeBreak } from '../../engine/meter/describeBreak';
import type { HemistichScan } from '../../engine/meter/types';
import type { ScanOutcome } from '../../services/scanning/scanVerse';
import type { Half } from '../../services/scanning/typedVerse';
import { Card } from '../ui/Card';
import { Cluster } from '../ui/Cluster';
import { Text } from '../ui/Text';
import { Feet } from './Feet';
import { ReadingsSheet } from './ReadingsSheet';
import { Verdict } from './Verdict';
import { Words } from './Words';

interface Props extends PropsWithChildren {
  outcome: ScanOutcome;
  half: Half;
  index: number;
  onRespell(wordIndex: number, spelling: string): void;
}

function whyNoFeet({ query, scan }: ScanOutcome, { isRecognised, syllables }: HemistichScan) {
  if (!isRecognised) {
    const describe = query.meter ? METER.farFromPinned : METER.nearest;
    return { finding: describe(scan.nearest.formName), note: METER.notCharged };
  }
  return syllables && { finding: METER.syllables(syllables), note: METER.syllablesNote };
}

export function HemistichCard({ outcome, half, index, onRespell, children }: Props) {
  const [openWord, setOpenWord] = useState<number | null>(null);
  const hemistich = outcome.scan.hemistichs[index];
  const { formName } = outcome.scan.nearest;
  const heading = (
    <Text role="heading" aria-level={2} variant="strong">
      {`${HALF_NAMES[half]} · ${hemistich.isRecognised ? formName : METER.unrecognised}`}
    </Text>
  );

  const inPlaceOfFeet = whyNoFeet(outcome, hemistich);
  if (inPlaceOfFeet) {
    return (
      <Card testID={`${half}-result`} style={styles.card}>
        {heading}
        <Text>{inPlaceOfFeet.finding}</Text>
        <Text variant="caption" color="muted">
          {inPlaceOfFeet.note}
        </Text>
      </Card>
    );
  }

  const unusual = hemistich.words.filter((word) => word.isUnusual).map((word) => word.marked);
  return (
    <Card testID={`${half}-result`} style={styles.card}>
      <Cluster style={styles.header}>
        {heading}
        <Verdict confidence={hemistich.confidence} />
      </Cluster>
      <Words hemistich={hemistich} onPress={setOpenWord} />
      <Feet feet={hemistich.feet} />
      {hemistich.confidence === 1 && unusual.length > 0 && <Text>{METER.unusual(unusual)}</Text>}
      {hemistich.breaks.map((fault, position) => (
        <Text key={position}>{describeBreak(fault)}</Text>
      ))}
      {children}
      {openWord !== null && (
        <ReadingsSheet
          outcome={outcome}
          hemistichIndex={index}
          wordIndex={openWord}
          onChoose={(spelling) => onRespell(openWord, spelling)}
          onClose={() => setOpenWord(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md },
  header: { justifyContent: 'space-between' },
});

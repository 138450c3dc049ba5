import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { POEM_SCAN } from '../../../constants/strings/poemScan';
import { SPACE } from '../../../constants/theme';
import type { Finding, PoemReview } from '../../../services/poems/review';
import { Card } from '../../ui/Card';
import { Cluster } from '../../ui/Cluster';
import { Text } from '../../ui/Text';
import { FindingPill } from './FindingPill';

interface Props {
  review: PoemReview;
  onShowVerse(place: number): void;
}

/** The poem's meter and rhyme, and a count of each finding that leads to its verses in turn. */
export function ScanSummary({ review, onShowVerse }: Props) {
  const { formName, rawi, sadrRawi, places } = review;
  const lastShown = useRef<Partial<Record<Finding, number>>>({});
  const findings = (Object.keys(places) as Finding[]).filter((name) => places[name].length > 0);

  function showNext(finding: Finding) {
    const last = lastShown.current[finding] ?? -1;
    const next = places[finding].find((place) => place > last) ?? places[finding][0];
    lastShown.current[finding] = next;
    onShowVerse(next);
  }

  return (
    <Card testID="scan-summary" tone="band" style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        {formName}
      </Text>
      <Text variant="caption" color="muted">
        {POEM_SCAN.rawi(rawi, sadrRawi)}
      </Text>
      <Cluster style={styles.findings}>
        {findings.map((finding) => (
          <FindingPill
            key={finding}
            finding={finding}
            label={POEM_SCAN.count(POEM_SCAN.findings[finding], places[finding].length)}
            onPress={() => showNext(finding)}
          />
        ))}
      </Cluster>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  findings: { rowGap: 0 },
});

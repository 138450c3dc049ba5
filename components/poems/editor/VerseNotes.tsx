import { StyleSheet, View } from 'react-native';

import { HALF_NAMES } from '../../../constants/strings/meter';
import { POEM_SCAN } from '../../../constants/strings/poemScan';
import { SPACE } from '../../../constants/theme';
import { overallVerdict } from '../../../engine/poem/verdict';
import type { PoemReview, VerseReview } from '../../../services/poems/review';
import { Cluster } from '../../ui/Cluster';
import { FieldError } from '../../ui/Field';
import { Text } from '../../ui/Text';

type Props = VerseReview & Pick<PoemReview, 'rawi' | 'sadrRawi'>;

/** A scanned verse's rhyme, and whatever is wrong with it. */
export function VerseNotes({ verdict, rhyme, rawi, sadrRawi }: Props) {
  const faultyHalves = [HALF_NAMES.sadr, HALF_NAMES.ajuz].filter(
    (_, half) => (verdict.halves[half] ?? 'sound') !== 'sound',
  );
  return (
    <View style={styles.notes}>
      <Cluster style={styles.rhyme}>
        {verdict.qafiya !== null && (
          <>
            <Text variant="caption" color="muted">
              {POEM_SCAN.qafiya}
            </Text>
            <Text variant="verseSmall" color="muted" style={styles.qafiya}>
              {verdict.qafiya}
            </Text>
          </>
        )}
        <Text variant="caption" color="muted">
          {POEM_SCAN.verseRawi(rhyme.last.rawi)}
        </Text>
      </Cluster>
      {verdict.syllables && (
        <Text variant="caption" color="muted">
          {POEM_SCAN.syllables(verdict.syllables)}
        </Text>
      )}
      {overallVerdict(verdict) === 'broken' && (
        <FieldError message={POEM_SCAN.brokenAt(faultyHalves, verdict.brokenWord)} />
      )}
      {rawi !== null && rhyme.last.strays && (
        <FieldError message={POEM_SCAN.strays(rhyme.last.rawi, rawi)} />
      )}
      {sadrRawi !== null && rhyme.sadr?.strays && (
        <FieldError message={POEM_SCAN.sadrStrays(rhyme.sadr.rawi, sadrRawi)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingBottom: SPACE.xs },
  rhyme: { rowGap: 0, minHeight: 40 },
  qafiya: { flexGrow: 1 },
});

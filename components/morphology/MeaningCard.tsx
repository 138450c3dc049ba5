import { StyleSheet, View } from 'react-native';

import { MORPHOLOGY } from '../../constants/strings/morphology';
import { ROW, SPACE } from '../../constants/theme';
import type { WordAnalysis } from '../../engine/words/analyser';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Rule } from '../ui/Rule';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function MeaningCard({ analysis }: { analysis: WordAnalysis }) {
  const { meaning, isApproximate, derivation } = analysis;
  return (
    <Section title={MORPHOLOGY.meaning}>
      <Card style={styles.card}>
        {meaning !== '' && <Text>{meaning}</Text>}
        {isApproximate && (
          <View style={styles.caveat}>
            <Icon name="info" size={14} color="muted" />
            <Text variant="caption" color="muted" style={styles.caveatText}>
              {meaning ? MORPHOLOGY.approximate : MORPHOLOGY.noMeaning}
            </Text>
          </View>
        )}
        <Rule />
        <Text color="muted">{derivation}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  caveat: { ...ROW, gap: SPACE.sm },
  caveatText: { flex: 1 },
});

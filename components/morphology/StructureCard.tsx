import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MORPHOLOGY } from '../../constants/strings/morphology';
import { ROW, SPACE } from '../../constants/theme';
import type { WordAnalysis } from '../../engine/words/analyser';
import { Card } from '../ui/Card';
import { Cluster } from '../ui/Cluster';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';
import { ColouredWord } from './ColouredWord';
import { LetterChips } from './LetterChips';

const AFFIX_ROWS = [
  ['prefixes', 'prefix'],
  ['augments', 'augment'],
  ['suffixes', 'suffix'],
] as const;

function Fact({ name, children }: PropsWithChildren<{ name: string }>) {
  return (
    <>
      <Rule />
      <View style={styles.fact}>
        <Text color="muted">{name}</Text>
        <Cluster style={styles.value}>{children}</Cluster>
      </View>
    </>
  );
}

const Nothing = ({ text = MORPHOLOGY.none }) => (
  <Text variant="caption" color="faint">
    {text}
  </Text>
);

export function StructureCard({ analysis }: { analysis: WordAnalysis }) {
  const { pieces, root, pattern, pos, roles } = analysis;
  return (
    <Card style={styles.card}>
      <ColouredWord pieces={pieces} />
      <Fact name={MORPHOLOGY.root}>
        {root ? (
          <LetterChips part="stem" letters={root.split(' ')} />
        ) : (
          <Nothing text={MORPHOLOGY.noRoot} />
        )}
      </Fact>
      {pattern !== '' && (
        <Fact name={MORPHOLOGY.pattern}>
          <Text testID="word-pattern" variant="verse">
            {pattern}
          </Text>
        </Fact>
      )}
      <Fact name={MORPHOLOGY.pos}>
        <Text testID="part-of-speech" variant="label" style={styles.pos}>
          {pos}
        </Text>
      </Fact>
      {AFFIX_ROWS.filter(([field]) => root || analysis[field].length > 0).map(([field, part]) => (
        <Fact key={field} name={MORPHOLOGY[field]}>
          {analysis[field].length > 0 ? (
            <LetterChips part={part} letters={analysis[field]} roles={roles[field]} />
          ) : (
            <Nothing />
          )}
        </Fact>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
  fact: { ...ROW, gap: SPACE.md, minHeight: 52, paddingVertical: 6 },
  value: { flex: 1, justifyContent: 'flex-end' },
  pos: { flexShrink: 1 },
});

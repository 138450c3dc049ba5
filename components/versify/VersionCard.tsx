import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { HALF_NAMES } from '../../constants/strings/meter';
import { VERSIFY } from '../../constants/strings/rewording';
import { SPACE } from '../../constants/theme';
import type { Version } from '../../engine/rewording/types';
import { ChangedLine } from '../repairs/ChangedLine';
import { Card } from '../ui/Card';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';

export function VersionCard({ version }: { version: Version }) {
  return (
    <Card style={styles.card}>
      {version.hemistichs.map(({ words, half, formName }, index) => (
        <Fragment key={index}>
          {index > 0 && half !== 'ajuz' && <Rule />}
          <View testID="hemistich">
            <ChangedLine centred words={words} />
            <Text variant="caption" color="muted" centred>
              {`${half === 'alone' ? VERSIFY.alone : HALF_NAMES[half]} · ${formName}`}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md, paddingHorizontal: SPACE.md } });

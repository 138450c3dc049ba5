import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { HALF_NAMES } from '../../constants/strings/meter';
import { SPACE } from '../../constants/theme';
import type { Version } from '../../engine/rewording/types';
import { ChangedLine } from '../repairs/ChangedLine';
import { Card } from '../ui/Card';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';

export function VersionCard({ version }: { version: Version }) {
  return (
    <Card style={styles.card}>
      {version.hemistichs.map((words, index) => (
        <Fragment key={index}>
          {index > 0 && index % 2 === 0 && <Rule />}
          <View testID="hemistich">
            <ChangedLine centred words={words} />
            <Text variant="caption" color="muted" centred>
              {`${index % 2 ? HALF_NAMES.ajuz : HALF_NAMES.sadr} · ${version.formName}`}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md, paddingHorizontal: SPACE.md } });

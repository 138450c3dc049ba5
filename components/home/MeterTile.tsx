import { View } from 'react-native';

import { MODE_NAMES } from '../../constants/strings/common';
import { HOME } from '../../constants/strings/home';
import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Cluster } from '../ui/Cluster';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function MeterTile({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress}>
      <Card tone="hero" style={styles.tile}>
        <Cluster>
          {Object.values(MODE_NAMES).map((name) => (
            <View key={name} style={styles.mode}>
              <Text variant="label">{name}</Text>
            </View>
          ))}
        </Cluster>
        <View style={ROW}>
          <View style={styles.texts}>
            <Text variant="title">{HOME.meter.title}</Text>
            <Text>{HOME.meter.hint}</Text>
          </View>
          <Icon name="chevron-left" size={24} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { gap: SPACE.sm },
  mode: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.full, backgroundColor: colors.wash },
  texts: { flex: 1 },
}));

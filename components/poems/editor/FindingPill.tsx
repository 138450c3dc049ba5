import { StyleSheet, View } from 'react-native';

import { RADIUS, ROW, SPACE, type ColorName } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import type { Finding } from '../../../services/poems/review';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { ACTION_ICONS } from '../../wallet/actionIcons';

const LOOKS: Record<Finding, { icon: IconName; ground: ColorName; content: ColorName }> = {
  sound: { icon: 'check', ground: 'soundTint', content: 'sound' },
  counted: { icon: 'hash', ground: 'wash', content: 'ink' },
  broken: { icon: 'alert-circle', ground: 'brokenTint', content: 'broken' },
  unrecognised: { icon: 'help-circle', ground: 'brokenTint', content: 'broken' },
  strayRhyme: { icon: 'flag', ground: 'brokenTint', content: 'broken' },
  unscannable: { icon: 'slash', ground: 'wash', content: 'ink' },
  waiting: { icon: ACTION_ICONS.scan, ground: 'wash', content: 'ink' },
};

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  finding: Finding;
  label: string;
}

/** A small pill inside a thumb-sized target. */
export function FindingPill({ finding, label, ...props }: Props) {
  const { colors } = useTheme();
  const { icon, ground, content } = LOOKS[finding];
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
        <Icon name={icon} size={14} color={content} />
        <Text variant="caption" color={content}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: SPACE.xs },
  pill: {
    ...ROW,
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
  },
});

import { ScrollView, View } from 'react-native';

import { LOOKS } from '../../constants/strings/looks';
import { CENTRED, RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface Tool<Id> {
  id: Id;
  icon: IconName;
  label: string;
}

export interface ToolTabsProps<Id> {
  tools: readonly Tool<Id>[];
  tool: Id;
  onChangeTool(id: Id): void;
}

export function ToolTabs<Id>({ tools, tool, onChangeTool }: ToolTabsProps<Id>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" aria-label={LOOKS.tools} style={[styles.grow, styles.tabs]}>
        {tools.map(({ id, icon, label }) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={id === tool}
            onPress={() => onChangeTool(id)}
            style={[styles.grow, styles.tab]}
          >
            <View style={[styles.pill, id === tool && styles.chosen]}>
              <Icon name={icon} size={18} color={id === tool ? 'ink' : 'muted'} />
            </View>
            <Text
              variant="caption"
              color={id === tool ? 'ink' : 'muted'}
              centred
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  // Runs from edge to edge: seven thumb-sized tabs need the whole of a small phone's width.
  strip: {
    flexGrow: 0,
    marginHorizontal: -SPACE.page,
    marginBottom: -SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  grow: { flexGrow: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  tab: { ...CENTRED, paddingBottom: SPACE.xs },
  pill: { ...CENTRED, width: 42, height: 28, borderRadius: RADIUS.control },
  chosen: { backgroundColor: colors.selected },
  label: { fontSize: 12, lineHeight: 20, paddingHorizontal: 2 },
}));

import { View } from 'react-native';

import { CENTRED, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Set where the segments switch what is shown rather than a setting. */
  asTabs?: boolean;
  /** Sizes each segment by its label and lets them run onto more rows. */
  wraps?: boolean;
}

export function Segments<Value>({ label, options, value, onChange, asTabs, wraps }: Props<Value>) {
  const styles = useStyles();
  return (
    <View
      role={asTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, wraps && styles.wrapping]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={asTabs ? 'tab' : 'radio'}
            {...(asTabs ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, wraps && styles.fitted, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'ink' : 'muted'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: INSET,
    borderRadius: RADIUS.control + INSET,
    backgroundColor: colors.band,
  },
  segment: {
    ...CENTRED,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  wrapping: { flexWrap: 'wrap' },
  fitted: { flexBasis: 'auto', minWidth: '30%', paddingHorizontal: SPACE.md },
  chosen: { backgroundColor: colors.raised, boxShadow: SHADOW },
}));

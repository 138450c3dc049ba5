import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, ROW, SPACE, TOUCH_TARGET } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { clamp } from '../../../services/looks/geometry';
import { Text } from '../../ui/Text';

const THUMB = 26;
const TRACK = 6;
/** How far a finger moves before it is known to be sliding, or scrolling the page. */
const SLOP = 6;
const SCREEN_READER_STEPS = 20;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const RIGHT_TO_LEFT = { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } };

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** The value as it is shown and read out. */
  reading?: string;
  /** Paints the track, from the least value to the greatest. */
  spectrum?: readonly [string, string, ...string[]];
  onChange(value: number): void;
}

/** The least value is on the right, where reading starts. */
export function Slider({ label, value, min, max, step, reading, spectrum, onChange }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB);
  const offset = ((value - min) / (max - min)) * travel;

  function set(wanted: number) {
    const stepped = clamp(Number((Math.round(wanted / step) * step).toFixed(2)), min, max);
    if (stepped !== value) onChange(stepped);
  }

  // A gesture's x is measured from the left, whatever the layout's direction.
  const follow = ({ x }: { x: number }) => set(max - ((x - THUMB / 2) / travel) * (max - min));
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onUpdate(follow);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SLOP).onEnd(follow);
  const stride = Math.max(step, (max - min) / SCREEN_READER_STEPS);

  return (
    <View style={styles.row}>
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          // The platforms take whole numbers here.
          aria-valuemin={0}
          aria-valuemax={Math.round((max - min) / step)}
          aria-valuenow={Math.round((value - min) / step)}
          aria-valuetext={reading}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            set(value + (nativeEvent.actionName === 'increment' ? stride : -stride))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          {spectrum ? (
            <LinearGradient {...RIGHT_TO_LEFT} colors={spectrum} style={styles.spectrum} />
          ) : (
            <View style={styles.track}>
              <View style={[styles.track, styles.filled, { width: offset + THUMB / 2 }]} />
            </View>
          )}
          <View style={[styles.thumb, { start: offset }]} />
        </View>
      </GestureDetector>
      {reading !== undefined && (
        <Text variant="label" centred style={styles.reading}>
          {reading}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...ROW, gap: SPACE.sm },
  label: { minWidth: 48 },
  reading: { minWidth: 40 },
  slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: TRACK, borderRadius: RADIUS.full, backgroundColor: colors.selected },
  filled: { backgroundColor: colors.muted },
  spectrum: { height: THUMB - 8, borderRadius: (THUMB - 8) / 2 },
  thumb: {
    position: 'absolute',
    top: (TOUCH_TARGET - THUMB) / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.page,
  },
}));

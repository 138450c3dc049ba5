import { Image, PixelRatio, View } from 'react-native';

import { CENTRED, RADIUS, SPACE } from '../../../constants/theme';
import { useStudio } from '../../../contexts/StudioContext';
import { themedStyles } from '../../../hooks/useTheme';
import { groundOf } from '../../../services/looks/colors';
import type { Size } from '../../../services/looks/geometry';
import type { Swatch } from '../../../services/looks/swatches';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useLoaded } from '../useLoaded';
import { usePageRoom } from '../usePageRoom';

const COLUMNS = 4;
/** The ring round a chosen swatch, and the gap inside it. */
const RING = 2;
const MAX_DENSITY = 2.5;

interface SwatchOption<Value> {
  value: Value;
  name: string;
  swatch: Omit<Swatch, keyof Size>;
}

interface Props<Value> {
  label: string;
  options: SwatchOption<Value>[];
  /** A swatch's height over its width. */
  aspect: number;
  isChosen(value: Value): boolean;
  onChoose(value: Value): void;
}

/** Choices that are each shown as a small picture, with a name beneath. */
export function SwatchGrid<Value>({ label, options, aspect, isChosen, onChoose }: Props<Value>) {
  const styles = useStyles();
  const width = Math.floor((usePageRoom().width + 4 * RING) / COLUMNS) - 4 * RING;
  const size = { width, height: Math.round(width * aspect) };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Tile
          key={option.name}
          option={option}
          size={size}
          isChosen={isChosen(option.value)}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

interface TileProps<Value> {
  option: SwatchOption<Value>;
  size: Size;
  isChosen: boolean;
  onChoose(value: Value): void;
}

function Tile<Value>({ option, size, isChosen, onChoose }: TileProps<Value>) {
  const styles = useStyles();
  const { swatches } = useStudio();
  const density = Math.min(PixelRatio.get(), MAX_DENSITY);
  const swatch = {
    ...option.swatch,
    width: Math.round(size.width * density),
    height: Math.round(size.height * density),
  };
  const drawn = useLoaded(JSON.stringify(swatch), (signal) => swatches.request(swatch, signal));
  const uri = swatches.find(swatch) ?? drawn.value;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(option.value)}
      style={styles.tile}
    >
      <View style={[styles.ring, isChosen && styles.chosen]}>
        <View style={[styles.picture, size, { backgroundColor: groundOf(swatch.look.background) }]}>
          {uri ? <Image aria-hidden source={{ uri }} fadeDuration={0} style={size} /> : null}
        </View>
      </View>
      <Text variant="caption" color={isChosen ? 'ink' : 'muted'} centred numberOfLines={2}>
        {option.name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs, marginHorizontal: -2 * RING },
  tile: { width: `${100 / COLUMNS}%`, alignItems: 'center' },
  ring: {
    ...CENTRED,
    padding: RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  chosen: { borderColor: colors.ink },
  picture: {
    overflow: 'hidden',
    borderRadius: RADIUS.control - 2 * RING,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));

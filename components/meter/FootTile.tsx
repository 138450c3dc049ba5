import { METER } from '../../constants/strings/meter';
import { RADIUS, SPACE } from '../../constants/theme';
import type { FootScan } from '../../engine/meter/types';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Pattern } from './Pattern';

interface Props {
  foot: FootScan;
  isExplained: boolean;
  onPress(): void;
}

export function FootTile({ foot, isExplained, onPress }: Props) {
  const styles = useStyles();
  const { isBroken } = foot;
  const [strong, quiet] = isBroken ? (['broken', 'broken'] as const) : (['ink', 'muted'] as const);
  const note = isBroken ? METER.brokenFoot : foot.variations.map(({ name }) => name).join(' و');
  return (
    <Touchable
      testID={isBroken ? 'broken-foot' : 'sound-foot'}
      aria-expanded={isExplained}
      onPress={onPress}
      style={[styles.tile, isExplained && styles.explained, isBroken && styles.broken]}
    >
      <Text variant="verseSmall" color={strong} centred>
        {foot.text || '…'}
      </Text>
      <Pattern pattern={foot.pattern} color={quiet} />
      <Text variant="label" color={strong} centred style={styles.name}>
        {foot.name}
      </Text>
      {note !== '' && (
        <Text variant="caption" color={quiet} centred style={styles.note}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingBottom: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.band,
    borderRadius: RADIUS.control,
    backgroundColor: colors.band,
  },
  explained: { borderColor: colors.muted },
  broken: { borderColor: colors.broken, backgroundColor: colors.brokenTint },
  name: { lineHeight: 28 },
  note: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
}));

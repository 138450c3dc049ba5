import { View } from 'react-native';

import { arabicDigits, COMMANDS, counted } from '../../constants/strings/numbers';
import { formatPrice, STORE } from '../../constants/strings/store';
import { CENTRED, RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { planOrder } from '../../services/purchases/order';
import type { Pack } from '../../services/purchases/ports';
import { cardSurface } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const FEATURED_PACKS = [100, 500, 2000];

interface Props {
  packs: Pack[];
  chosen: number | null;
  onChoose(quantity: number): void;
}

export function PackChoices({ packs, chosen, onChoose }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={STORE.packs} style={styles.row}>
      {FEATURED_PACKS.map((quantity) => {
        const order = planOrder(quantity, packs);
        const price = order && formatPrice(order);
        const isChosen = quantity === chosen;
        return (
          <Touchable
            key={quantity}
            role="radio"
            aria-checked={isChosen}
            aria-label={[counted(quantity, COMMANDS), price].filter(Boolean).join('، ')}
            onPress={() => onChoose(quantity)}
            style={[styles.pack, isChosen && styles.chosen]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {arabicDigits(quantity)}
            </Text>
            <Text variant="caption" color={isChosen ? 'ink' : 'muted'} centred>
              {price ?? COMMANDS.other}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.sm },
  pack: {
    ...cardSurface(colors),
    ...CENTRED,
    flex: 1,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.ink },
}));

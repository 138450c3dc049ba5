import { View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SHADOW, SPACE, type Palette } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

/** The card's surface alone, for a card that is itself a control. */
export const cardSurface = (colors: Palette): ViewStyle => ({
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: RADIUS.card,
  boxShadow: SHADOW,
  padding: SPACE.lg,
});

interface Props extends ViewProps {
  tone?: 'paper' | 'band' | 'hero';
}

export function Card({ tone = 'paper', style, ...props }: Props) {
  const styles = useStyles();
  return <View {...props} style={[styles[tone], style]} />;
}

const useStyles = themedStyles((colors) => ({
  paper: cardSurface(colors),
  band: { backgroundColor: colors.band, borderRadius: RADIUS.card, padding: SPACE.lg },
  hero: {
    backgroundColor: colors.hero,
    borderRadius: RADIUS.hero,
    boxShadow: SHADOW,
    padding: SPACE.page,
  },
}));

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON } from '../../constants/strings/common';
import { COLUMN, RADIUS, ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { GlyphButton } from './GlyphButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Set where the children hold a virtual list: the sheet is then tall and does not scroll. */
  holdsList?: boolean;
}

export function Sheet({ title, onClose, footer, holdsList, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <View style={[styles.sheet, holdsList && styles.fill, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.fill}>
            {title}
          </Text>
          <GlyphButton filled icon="x" label={COMMON.close} onPress={onClose} />
        </View>
        {holdsList ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopStartRadius: RADIUS.hero,
    borderTopEndRadius: RADIUS.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  header: { ...ROW, gap: SPACE.md, paddingHorizontal: SPACE.page, paddingVertical: SPACE.lg },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.page, paddingBottom: SPACE.page },
  footer: { paddingTop: SPACE.sm },
}));

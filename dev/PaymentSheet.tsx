import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/ui/Icon';
import { RightToLeft } from '../components/ui/RightToLeft';
import { Text } from '../components/ui/Text';
import { COMMON } from '../constants/strings/common';
import { COMMANDS, counted } from '../constants/strings/numbers';
import { formatPrice } from '../constants/strings/store';
import { COLUMN, RADIUS, ROW, SPACE } from '../constants/theme';
import { SchemeContext, useDeviceScheme } from '../contexts/ThemeContext';
import { useObserved } from '../hooks/useObserved';
import { themedStyles } from '../hooks/useTheme';
import type { SheetAnswer } from './billing.fake';
import { sheetRequest, type SheetRequest } from './testPayments';

const TITLE = 'دفع تجريبي';

const CHOICES: [label: string, icon: IconName, answer: SheetAnswer][] = [
  ['ادفع بالبطاقة التجريبية', 'credit-card', { card: 'confirms' }],
  ['دفعة يرفضها الخادم', 'x-octagon', { card: 'refuses' }],
  ['دفعة يتأخّر تأكيدها', 'clock', { card: 'stalls' }],
  ['دفعة معلّقة نصف دقيقة', 'pause-circle', { card: 'pends' }],
  ['بطاقة مرفوضة', 'slash', { error: 'declined' }],
  [COMMON.cancel, 'x', { error: 'cancelled' }],
];

function PaymentSheet({ pack, answer }: SheetRequest) {
  const styles = useStyles();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={TITLE}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <RightToLeft>
        <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
          <View>
            <Text variant="heading">{TITLE}</Text>
            <Text color="muted">{`${counted(pack.quantity, COMMANDS)} بسعر ${formatPrice(pack)}`}</Text>
          </View>
          {CHOICES.map(([label, icon, choice], index) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => answer(choice)}
              style={({ pressed }) => [
                styles.choice,
                index === 0 && styles.first,
                pressed && styles.pressed,
              ]}
            >
              <Icon name={icon} size={18} color={index === 0 ? 'onInk' : 'muted'} />
              <Text variant="label" color={index === 0 ? 'onInk' : 'ink'}>
                {label}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      </RightToLeft>
    </View>
  );
}

/** Draws the fake store's sheet over the app and in the system's theme, as a real store would. */
export function PaymentSheetHost({ children }: PropsWithChildren) {
  const request = useObserved(sheetRequest);
  const scheme = useDeviceScheme();
  return (
    <>
      {children}
      <SchemeContext value={scheme}>{request && <PaymentSheet {...request} />}</SchemeContext>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    ...COLUMN,
    flexGrow: 0,
    marginTop: 'auto',
    borderTopStartRadius: RADIUS.hero,
    borderTopEndRadius: RADIUS.hero,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.sm, padding: SPACE.page, paddingBottom: SPACE.xxl + SPACE.lg },
  choice: {
    ...ROW,
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.wash,
  },
  first: { backgroundColor: colors.ink },
  pressed: { opacity: 0.65 },
}));

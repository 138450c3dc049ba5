import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTRED, COLUMN, RADIUS, ROW, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { ToastContext, type ShowToast, type ToastAction } from '../../contexts/ToastContext';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const READING_MS = 3000;
const ACTING_MS = 6000;
const FOOTER_CLEARANCE = 88;

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; action?: ToastAction } | null>(null);
  const [show] = useState((): ShowToast => (message, action) => setToast({ message, action }));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.dock, { bottom: bottom + FOOTER_CLEARANCE }]}>
          <View role="status" style={styles.toast}>
            <Text variant="caption" color="onInk" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={act} style={CENTRED}>
                <Text variant="label" color="onInk">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    ...COLUMN,
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: SPACE.page,
    pointerEvents: 'box-none',
  },
  toast: {
    ...ROW,
    gap: SPACE.lg,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.page,
    borderRadius: RADIUS.card,
    backgroundColor: colors.ink,
  },
  message: { flexShrink: 1, paddingVertical: SPACE.sm },
}));

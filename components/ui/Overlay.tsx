import type { PropsWithChildren } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { RightToLeft } from './RightToLeft';

interface Props extends PropsWithChildren {
  label: string;
  place: 'center' | 'flex-end';
  onClose(): void;
}

/** The dimmed layer under a sheet or a dialog. It is open for as long as it is mounted. */
export function Overlay({ label, place, onClose, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, outside the app's gesture and direction roots. */}
      <GestureHandlerRootView>
        <RightToLeft>
          <View
            style={[StyleSheet.absoluteFill, styles.scrim]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.stage, { justifyContent: place, paddingTop: top + SPACE.xl }]}
          >
            {children}
          </KeyboardAvoidingView>
        </RightToLeft>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
}));

import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Header } from './Header';
import { Page } from './Page';

/** Room under a focused field for its error and for the footer that rides on the keyboard. */
export const KEYBOARD_CLEARANCE = 132;

export type ScreenScroller = KeyboardAwareScrollViewRef;

interface Props extends PropsWithChildren {
  title: string;
  headerEnd?: ReactNode;
  /** Stays in view above the part that scrolls. */
  pinned?: ReactNode;
  /** Stays at the foot of the screen, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** Set where the children are a virtual list, which scrolls and pads itself. */
  holdsList?: boolean;
  scrollRef?: Ref<ScreenScroller>;
}

export function Screen(props: Props) {
  const { title, headerEnd, pinned, footer, holdsList, scrollRef, children } = props;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Header title={title} end={headerEnd} />
      {pinned ? <View style={[styles.margins, styles.pinned]}>{pinned}</View> : null}
      {holdsList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.margins, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.margins, styles.footer, { backgroundColor: colors.pageEnd }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  margins: { gap: SPACE.md, paddingHorizontal: SPACE.page },
  pinned: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  content: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  list: { flex: 1 },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});

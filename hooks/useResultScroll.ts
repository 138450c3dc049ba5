import { useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** A new result starts no lower than this share of the window. */
const RESULT_TOP = 0.2;

/** Moves between a screen's form and the result under it. */
export function useResultScroll() {
  const { height } = useWindowDimensions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const formHeight = useRef(0);
  const [target, setTarget] = useState<{ y: number } | null>(null);

  // Through state, so that the result is on the page before the scroll is measured against it.
  useEffect(() => {
    if (target) requestAnimationFrame(() => scrollRef.current?.scrollTo(target));
  }, [target]);

  return {
    scrollRef,
    onFormLayout({ nativeEvent }: LayoutChangeEvent) {
      formHeight.current = nativeEvent.layout.height;
    },
    showForm: () => setTarget({ y: 0 }),
    showResult() {
      Keyboard.dismiss();
      setTarget({ y: Math.max(0, formHeight.current - height * RESULT_TOP) });
    },
  };
}

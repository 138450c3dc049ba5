import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DISPLAY } from '../../constants/strings/display';
import { SPACE } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const SHOWN_MS = 3000;

/** The Display has no visible controls, so it opens by saying how to reach them. */
export function TapHint() {
  const { bottom } = useSafeAreaInsets();
  const [isShown, setShown] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isShown) return null;
  return (
    <Card style={[styles.hint, { bottom: bottom + SPACE.xxl }]}>
      <Text variant="caption" centred>
        {DISPLAY.tapHint}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    paddingVertical: SPACE.sm,
    pointerEvents: 'none',
  },
});

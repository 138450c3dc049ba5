import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { ROW, SPACE } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { GlyphButton } from './GlyphButton';

interface Props extends PropsWithChildren {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

/** Minus and plus around its children, which show the value. */
export function Stepper({ label, value, min, max, step = 1, onChange, children }: Props) {
  const { haptics } = useServices();

  function move(by: number) {
    haptics.tap();
    onChange(Math.min(max, Math.max(min, value + by)));
  }

  return (
    <View style={styles.stepper}>
      <GlyphButton
        filled
        icon="minus"
        label={COMMON.decrease(label)}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      {children}
      <GlyphButton
        filled
        icon="plus"
        label={COMMON.increase(label)}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { ...ROW, justifyContent: 'space-between', gap: SPACE.md },
});

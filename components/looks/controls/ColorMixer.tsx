import { colord, type HslColor } from 'colord';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOOKS } from '../../../constants/strings/looks';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { BLACK, parseHex, toHex, WHITE } from '../../../services/looks/colors';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { Slider } from './Slider';

const HUES = ['#F04545', '#F0F045', '#45F045', '#45F0F0', '#4545F0', '#F045F0', '#F04545'] as const;

interface Props {
  color: string;
  onChange(color: string): void;
}

/** Any color, by eye or by its code. */
export function ColorMixer({ color, onChange }: Props) {
  const { colors } = useTheme();
  // Grey, black and white have no hue, so the sliders' own places are kept while they give `color`.
  const [slid, setSlid] = useState<HslColor | null>(null);
  const [typed, setTyped] = useState<{ text: string; isDone: boolean; over: string } | null>(null);
  const hsl = slid && toHex(slid) === color ? slid : colord(color).toHsl();
  const code = typed?.over === color ? typed : { text: color.slice(1), isDone: false };

  function slide(change: Partial<HslColor>) {
    setSlid({ ...hsl, ...change });
    onChange(toHex({ ...hsl, ...change }));
  }

  function type(text: string, isDone: boolean) {
    // Three digits are a color too, but may be only the first half of six.
    const parsed = isDone || text.length >= 6 ? parseHex(text) : null;
    setTyped({ text, isDone, over: parsed ?? color });
    if (parsed && parsed !== color) onChange(parsed);
  }

  const midtone = (s: number) => toHex({ h: hsl.h, s, l: 50 });
  const channels = [
    { channel: 'h', label: LOOKS.hue, max: 359, spectrum: HUES },
    { channel: 's', label: LOOKS.saturation, max: 100, spectrum: [midtone(0), midtone(100)] },
    { channel: 'l', label: LOOKS.lightness, max: 100, spectrum: [BLACK, midtone(hsl.s), WHITE] },
  ] as const;
  const isWrong = !parseHex(code.text) && (code.isDone || code.text.replace('#', '').length >= 6);

  return (
    <Card style={styles.card}>
      {channels.map(({ channel, ...slider }) => (
        <Slider
          key={channel}
          {...slider}
          min={0}
          step={1}
          value={hsl[channel]}
          onChange={(value) => slide({ [channel]: value })}
        />
      ))}
      <View style={styles.code}>
        <Text variant="caption" color="muted" style={styles.label}>
          {LOOKS.hex}
        </Text>
        <Field
          hideLabel
          label={LOOKS.hex}
          value={code.text}
          error={isWrong ? LOOKS.badHex : null}
          autoCapitalize="characters"
          keyboardType="ascii-capable"
          returnKeyType="done"
          maxLength={16}
          selectTextOnFocus
          onChangeText={(text) => type(text, false)}
          onBlur={() => type(code.text, true)}
          containerStyle={styles.field}
          style={styles.digits}
        />
        <View style={[styles.sample, { backgroundColor: color, borderColor: colors.border }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm },
  code: { flexDirection: 'row', gap: SPACE.sm, marginTop: SPACE.xs },
  sample: { width: 48, height: 52, borderWidth: 1, borderRadius: RADIUS.control },
  label: { minWidth: 48, paddingTop: SPACE.md },
  field: { flex: 1 },
  digits: { textAlign: 'center', writingDirection: 'ltr' },
});

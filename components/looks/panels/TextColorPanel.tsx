import { StyleSheet, View } from 'react-native';

import { INK_COLORS } from '../../../constants/palettes';
import { LOOKS } from '../../../constants/strings/looks';
import { ROW, SPACE } from '../../../constants/theme';
import { inksOf } from '../../../services/looks/colors';
import { Text } from '../../ui/Text';
import { ColorPicker } from '../controls/ColorPicker';
import { Toggle } from '../controls/Toggle';
import type { LookEditor } from '../useLookEditor';

export function TextColorPanel({ editor }: { editor: LookEditor }) {
  const { look, change } = editor;
  const isAutomatic = look.textColor === null;
  const { text } = inksOf(look);
  return (
    <>
      <View style={styles.automatic}>
        <Toggle
          label={LOOKS.automatic}
          isOn={isAutomatic}
          onChange={(isOn) => change({ textColor: isOn ? null : text })}
        />
        <Text variant="caption" color="muted" style={styles.hint}>
          {LOOKS.automaticHint}
        </Text>
      </View>
      <ColorPicker
        title={LOOKS.textColor}
        editor={editor}
        palette={INK_COLORS}
        color={text}
        isAutomatic={isAutomatic}
        onChange={(textColor) => change({ textColor })}
      />
    </>
  );
}

const styles = StyleSheet.create({ automatic: { ...ROW, gap: SPACE.md }, hint: { flex: 1 } });

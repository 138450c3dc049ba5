import { StyleSheet, View } from 'react-native';

import { INK_COLORS } from '../../constants/palettes';
import { COMPOSER } from '../../constants/strings/composer';
import { arabicDigits } from '../../constants/strings/numbers';
import { ROW, SPACE } from '../../constants/theme';
import { BRUSH_WIDTH, PENS } from '../../services/designs/design';
import { ColorPicker } from '../looks/controls/ColorPicker';
import { optionsOf } from '../looks/controls/optionsOf';
import { Slider } from '../looks/controls/Slider';
import type { LookEditor } from '../looks/useLookEditor';
import { GlyphButton } from '../ui/GlyphButton';
import { Segments } from '../ui/Segments';
import type { Drawing } from './useDrawing';

const PEN_OPTIONS = optionsOf(PENS, COMPOSER.pens);

export function BrushPanel({ editor, drawing }: { editor: LookEditor; drawing: Drawing }) {
  const { brush, changeBrush } = drawing;
  return (
    <View>
      <View style={styles.tools}>
        <View style={styles.pens}>
          <Segments
            label={COMPOSER.pen}
            options={PEN_OPTIONS}
            value={brush.pen}
            onChange={(pen) => changeBrush({ pen })}
          />
        </View>
        <GlyphButton
          filled
          icon="corner-up-right"
          label={COMPOSER.undo}
          disabled={!drawing.canUndo}
          onPress={drawing.undo}
        />
        <GlyphButton
          filled
          icon="trash-2"
          label={COMPOSER.clear}
          disabled={drawing.strokes.length === 0}
          onPress={drawing.clear}
        />
      </View>
      <Slider
        {...BRUSH_WIDTH}
        step={1}
        label={COMPOSER.brushWidth}
        value={brush.width}
        reading={arabicDigits(brush.width)}
        onChange={(width) => changeBrush({ width })}
      />
      <ColorPicker
        title={COMPOSER.brushColor}
        editor={editor}
        palette={INK_COLORS}
        color={brush.color}
        onChange={(color) => changeBrush({ color })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { ...ROW, gap: SPACE.sm, marginBottom: SPACE.xs },
  pens: { flex: 1 },
});

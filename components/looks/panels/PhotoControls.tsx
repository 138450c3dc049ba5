import { View } from 'react-native';

import { LOOKS } from '../../../constants/strings/looks';
import { MAX_DIM, MAX_ZOOM, photoOf } from '../../../services/looks/look';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Slider } from '../controls/Slider';
import type { LookEditor } from '../useLookEditor';

const CONTROLS = [
  { name: 'dim', min: 0, max: MAX_DIM },
  { name: 'blur', min: 0, max: 1 },
  { name: 'zoom', min: 1, max: MAX_ZOOM },
  { name: 'x', min: 0, max: 1 },
  { name: 'y', min: 0, max: 1 },
] as const;

export function PhotoControls({ editor }: { editor: LookEditor }) {
  const photo = photoOf(editor.look);
  return (
    <>
      {photo && (
        <View>
          {CONTROLS.map(({ name, min, max }) => (
            <Slider
              key={name}
              label={LOOKS.photoControls[name]}
              value={photo[name]}
              min={min}
              max={max}
              step={0.01}
              reading={LOOKS.percent(photo[name])}
              onChange={(value) => editor.adjustPhoto((held) => ({ ...held, [name]: value }))}
            />
          ))}
        </View>
      )}
      <Button
        icon="image"
        label={photo ? LOOKS.changePhoto : LOOKS.pickPhoto}
        busy={editor.picking === 'busy'}
        onPress={editor.pickPhoto}
      />
      {editor.picking === 'failed' && <Notice tone="error" message={LOOKS.photoFailed} />}
      <Text variant="caption" color="muted" centred>
        {photo ? LOOKS.dragHint : LOOKS.photoHint}
      </Text>
    </>
  );
}

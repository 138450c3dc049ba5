import { StyleSheet, View } from 'react-native';

import { EDITOR } from '../../../constants/strings/poems';
import { ROW, SPACE } from '../../../constants/theme';
import type { Draft } from '../../../services/poems/draft';
import { inDialect } from '../../../services/poems/poem';
import { MAX_POET_LENGTH, type Poem } from '../../../services/poems/poemSchema';
import { MAX_PASTE_LENGTH } from '../../../services/poems/poemText';
import { typeTitle } from '../../../services/poems/typing';
import { MeterPicker } from '../../meter/MeterPicker';
import { ModeSwitch } from '../../meter/ModeSwitch';
import { Card } from '../../ui/Card';
import { Input } from '../../ui/Input';
import { Rule } from '../../ui/Rule';
import { Text } from '../../ui/Text';
import { StarToggle } from '../StarToggle';
import { useDraftPart } from './useDraftPart';
import { useTyping } from './useTyping';

export function PoemDetails({ draft }: { draft: Draft }) {
  const type = useTyping(draft);
  const title = useDraftPart(draft, (poem) => poem.title);
  const poet = useDraftPart(draft, (poem) => poem.poet);
  const meter = useDraftPart(draft, (poem) => poem.meter);
  const dialect = useDraftPart(draft, (poem) => poem.dialect);
  const isFavourite = useDraftPart(draft, (poem) => poem.isFavourite);

  const set = (details: Partial<Poem>) => draft.change((poem) => ({ ...poem, ...details }));

  function toggleStar() {
    set({ isFavourite: !isFavourite });
    void draft.save();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Input
          label={EDITOR.poemTitle}
          placeholder={EDITOR.poemTitle}
          variant="heading"
          multiline
          blurOnSubmit
          enterKeyHint="done"
          maxLength={MAX_PASTE_LENGTH + 1}
          value={title}
          onChangeText={(text) => type((poem) => typeTitle(poem, text))}
          style={[styles.input, styles.title]}
        />
        <StarToggle label={EDITOR.favourite} isOn={isFavourite} onPress={toggleStar} />
      </View>
      <Rule />
      <View style={styles.poetRow}>
        <Text variant="caption" color="muted">
          {EDITOR.poet}
        </Text>
        <Input
          label={EDITOR.poet}
          placeholder={EDITOR.poetHint}
          enterKeyHint="done"
          maxLength={MAX_POET_LENGTH}
          value={poet}
          onChangeText={(text) => set({ poet: text })}
          style={styles.input}
        />
      </View>
      <Rule />
      <MeterPicker mode={dialect} value={meter} onChange={(id) => set({ meter: id })} />
      <ModeSwitch
        value={dialect}
        onChange={(mode) => draft.change((poem) => inDialect(poem, mode))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  titleRow: { ...ROW, marginEnd: -SPACE.md },
  title: { paddingVertical: SPACE.sm, maxHeight: 200 },
  poetRow: { ...ROW, gap: SPACE.md },
  input: { flex: 1 },
});

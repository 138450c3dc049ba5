import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { COMPOSER } from '../../constants/strings/composer';
import { ROW, SPACE } from '../../constants/theme';
import { reshaped, writtenVerses } from '../../services/designs/card';
import { SHAPES, type Design } from '../../services/designs/design';
import { shownVerse } from '../../services/poems/poem';
import type { Poem, Verse } from '../../services/poems/poemSchema';
import { optionsOf } from '../looks/controls/optionsOf';
import { Toggle } from '../looks/controls/Toggle';
import { Cluster } from '../ui/Cluster';
import { Icon } from '../ui/Icon';
import { Rule } from '../ui/Rule';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHAPE_OPTIONS = optionsOf(SHAPES, COMPOSER.shapes);

interface Props {
  poem: Poem;
  design: Design;
  onChange(update: (design: Design) => Design): void;
}

/** What the card says, and its shape. */
export function VersesPanel({ poem, design, onChange }: Props) {
  const verses = writtenVerses(poem);
  const chosen = new Set(design.verseIds);
  const set = (changes: Partial<Design>) => onChange((held) => ({ ...held, ...changes }));
  const toggle = (id: string) =>
    set({
      verseIds: chosen.has(id)
        ? design.verseIds.filter((other) => other !== id)
        : [...design.verseIds, id],
    });

  const header = (
    <View style={styles.header}>
      <Segments
        label={COMPOSER.shape}
        options={SHAPE_OPTIONS}
        value={design.shape}
        onChange={(shape) => onChange((held) => reshaped(held, shape))}
      />
      <Cluster>
        <Toggle
          label={COMPOSER.showTitle}
          isOn={design.showsTitle}
          onChange={(showsTitle) => set({ showsTitle })}
        />
        {poem.poet.trim() !== '' && (
          <Toggle
            label={COMPOSER.showPoet}
            isOn={design.showsPoet}
            onChange={(showsPoet) => set({ showsPoet })}
          />
        )}
        <Toggle
          label={COMPOSER.allVerses}
          isOn={verses.every(({ id }) => chosen.has(id))}
          onChange={(isOn) => set({ verseIds: isOn ? verses.map(({ id }) => id) : [] })}
        />
      </Cluster>
    </View>
  );

  return (
    <FlashList
      data={verses}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <VerseChoice verse={item} isChosen={chosen.has(item.id)} onToggle={toggle} />
      )}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Rule}
      contentContainerStyle={styles.list}
    />
  );
}

interface ChoiceProps {
  verse: Verse;
  isChosen: boolean;
  onToggle(id: string): void;
}

function VerseChoice({ verse, isChosen, onToggle }: ChoiceProps) {
  const { sadr, ajuz } = shownVerse(verse);
  const color = isChosen ? 'ink' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onToggle(verse.id)}
      style={styles.verse}
    >
      <Icon name={isChosen ? 'check-circle' : 'circle'} color={color} />
      <Text variant="verseSmall" color={color} numberOfLines={1} style={styles.words}>
        {ajuz ? `${sadr}  ·  ${ajuz}` : sadr}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.md },
  header: { gap: SPACE.md, paddingBottom: SPACE.sm },
  verse: { ...ROW, gap: SPACE.sm, paddingVertical: SPACE.xs },
  words: { flex: 1 },
});

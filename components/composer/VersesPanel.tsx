import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPOSER } from '../../constants/strings/composer';
import { ROW, SPACE } from '../../constants/theme';
import { reshaped, writtenVerses } from '../../services/designs/card';
import { SHAPES, type Design } from '../../services/designs/design';
import type { Poem } from '../../services/poems/poemSchema';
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
  const hasAll = verses.every(({ id }) => chosen.has(id));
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
      </Cluster>
      <View>
        <Choice
          isChosen={hasAll}
          onPress={() => set({ verseIds: hasAll ? [] : verses.map(({ id }) => id) })}
        >
          <Text variant="label" style={styles.all}>
            {COMPOSER.allVerses}
          </Text>
        </Choice>
        <Rule />
      </View>
    </View>
  );

  return (
    <FlashList
      data={verses}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Choice isChosen={chosen.has(item.id)} onPress={() => toggle(item.id)}>
          <Text variant="verseSmall" numberOfLines={1} style={styles.words}>
            {[item.sadr, item.ajuz].filter(Boolean).join('  ·  ')}
          </Text>
        </Choice>
      )}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Rule}
      contentContainerStyle={styles.list}
    />
  );
}

interface ChoiceProps extends PropsWithChildren {
  isChosen: boolean;
  onPress(): void;
}

function Choice({ isChosen, onPress, children }: ChoiceProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChosen} onPress={onPress} style={styles.choice}>
      <Icon name={isChosen ? 'check-circle' : 'circle'} color={isChosen ? 'ink' : 'faint'} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.md },
  header: { gap: SPACE.sm },
  all: { paddingHorizontal: SPACE.xs },
  choice: { ...ROW, gap: SPACE.sm, paddingVertical: SPACE.xs },
  words: { flex: 1 },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EDITOR } from '../../../constants/strings/poems';
import { SPACE } from '../../../constants/theme';
import { useObserved } from '../../../hooks/useObserved';
import type { Draft } from '../../../services/poems/draft';
import { reviewPoem } from '../../../services/poems/review';
import { KEYBOARD_CLEARANCE, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { BalanceBadge } from '../../wallet/BalanceBadge';
import { EditorFooter } from './EditorFooter';
import { PoemDetails } from './PoemDetails';
import { PoemTools } from './PoemTools';
import { ScanSummary } from './ScanSummary';
import { useOutline } from './useOutline';
import { useVerseActions, type Row } from './useVerseActions';
import { VerseRow } from './VerseRow';
import { VerseSheet } from './VerseSheet';

/** The notice of a failed save rides on the keyboard too, and must not cover the text. */
const NOTICE_HEIGHT = 100;

const renderScroller = (props: ScrollViewProps) => <KeyboardAwareScrollView {...props} />;

export function PoemEditor({ draft, firstPlace }: { draft: Draft; firstPlace: number }) {
  const list = useRef<FlashListRef<Row>>(null);
  const actions = useVerseActions(draft, list);
  const [optionsPlace, setOptionsPlace] = useState<number | null>(null);
  const outline = useOutline(draft);
  const review = reviewPoem(outline);
  // FlashList redraws a row when its item changes, and not when only its index does.
  const rows = outline.verses.map(({ id }, place) => ({ id, place }));

  const clearance = KEYBOARD_CLEARANCE + (useObserved(draft.failure) ? NOTICE_HEIGHT : 0);

  const header = (
    <View style={styles.header}>
      <PoemDetails draft={draft} />
      <PoemTools draft={draft} />
      {review && <ScanSummary review={review} onShowVerse={actions.show} />}
      <Section
        title={EDITOR.verses}
        aside={
          <Text variant="caption" color="muted">
            {rows.length > 0 ? EDITOR.autosave : EDITOR.noVerses}
          </Text>
        }
      />
    </View>
  );

  return (
    <Screen
      holdsList
      title={EDITOR.title}
      headerEnd={<BalanceBadge />}
      footer={
        <EditorFooter
          draft={draft}
          hasChanges={Boolean(review?.places.waiting.length)}
          onAddVerse={() => actions.add(rows.length)}
          onSettled={() =>
            list.current?.scrollToIndex({ index: 0, viewPosition: 1, animated: true })
          }
        />
      }
    >
      <FlashList
        ref={list}
        data={rows}
        renderItem={({ item }) => (
          <VerseRow
            draft={draft}
            {...item}
            review={review}
            actions={actions}
            onOptions={setOptionsPlace}
          />
        )}
        ListHeaderComponent={header}
        renderScrollComponent={renderScroller}
        overrideProps={{ bottomOffset: clearance }}
        // Holding the first row in place would scroll the page whenever that verse is moved.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onLoad={() => firstPlace > 0 && actions.show(firstPlace)}
        contentContainerStyle={styles.list}
      />
      {optionsPlace !== null && (
        <VerseSheet
          draft={draft}
          place={optionsPlace}
          actions={actions}
          onClose={() => setOptionsPlace(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.page, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  header: { gap: SPACE.md, paddingBottom: SPACE.sm },
});

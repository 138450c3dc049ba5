import { useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { HALF_NAMES, HEMISTICH_PROBLEMS } from '../../../constants/strings/meter';
import { arabicDigits } from '../../../constants/strings/numbers';
import { VERSE_ROW } from '../../../constants/strings/poems';
import { POEM_SCAN } from '../../../constants/strings/poemScan';
import { ROW, SPACE } from '../../../constants/theme';
import { overallVerdict } from '../../../engine/poem/verdict';
import { useObserved } from '../../../hooks/useObserved';
import type { Draft } from '../../../services/poems/draft';
import { currentMark } from '../../../services/poems/marks';
import { isWritten } from '../../../services/poems/poem';
import type { VerseText } from '../../../services/poems/poemSchema';
import { MAX_PASTE_LENGTH } from '../../../services/poems/poemText';
import type { PoemReview } from '../../../services/poems/review';
import { typeHalf } from '../../../services/poems/typing';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { GlyphButton } from '../../ui/GlyphButton';
import { Input, type InputProps } from '../../ui/Input';
import { Rule } from '../../ui/Rule';
import { Text } from '../../ui/Text';
import { FindingPill } from './FindingPill';
import { useDraftPart } from './useDraftPart';
import { useTyping } from './useTyping';
import type { Row, VerseActions } from './useVerseActions';
import { VerseNotes } from './VerseNotes';

interface Props extends Row {
  draft: Draft;
  review: PoemReview | null;
  actions: VerseActions;
  onOptions(place: number): void;
}

export function VerseRow({ draft, id, place, review, actions, onOptions }: Props) {
  const type = useTyping(draft);
  const sadrInput = useRef<TextInput>(null);
  const ajuzInput = useRef<TextInput>(null);
  const marks = useDraftPart(draft, (poem) => poem.marks);
  const verse = useDraftPart(draft, ({ verses }) =>
    verses[place]?.id === id ? verses[place] : verses.find((moved) => moved.id === id),
  );
  const wantsFocus = useObserved(actions.wantedFocus) === id;

  useEffect(() => {
    if (!wantsFocus) return;
    sadrInput.current?.focus();
    actions.wantedFocus.set(null);
  }, [wantsFocus, actions]);

  if (!verse) return null;

  const number = place + 1;
  const noted = review?.verses.get(id);
  // The review waits for a pause in typing, but an edited verse loses its mark at once.
  const marked = typeof noted === 'object' && currentMark({ marks }, verse) ? noted : null;
  const finding = marked ? overallVerdict(marked.verdict) : 'waiting';

  const fieldOf = (half: keyof VerseText): InputProps => ({
    label: VERSE_ROW.half[half](number),
    placeholder: HALF_NAMES[half],
    variant: 'verse',
    multiline: true,
    // The first keeps a phone's keyboard up between fields; a browser knows only the second.
    submitBehavior: 'submit',
    blurOnSubmit: true,
    enterKeyHint: 'next',
    maxLength: MAX_PASTE_LENGTH + 1,
    value: verse[half] ?? '',
    onChangeText: (text) => type((poem) => typeHalf(poem, id, half, text)),
    style: styles.input,
  });

  return (
    <Card testID="verse-row" style={styles.card}>
      <View style={styles.strip}>
        <Text variant="label" color="muted" style={styles.number}>
          {arabicDigits(number)}
        </Text>
        <FindingPill
          finding={finding}
          label={marked ? POEM_SCAN.findings[finding] : VERSE_ROW.scan}
          aria-label={
            marked
              ? POEM_SCAN.openMark(POEM_SCAN.findings[finding], VERSE_ROW.name(number))
              : VERSE_ROW.scanLabel(number)
          }
          disabled={!isWritten(verse)}
          onPress={() => actions.scan(place)}
        />
        <GlyphButton
          icon="more-vertical"
          color="muted"
          label={VERSE_ROW.options(number)}
          onPress={() => onOptions(place)}
        />
      </View>
      {/* The list reuses rows; the key keeps a focused field from passing to another verse. */}
      <View key={id}>
        <Input
          ref={sadrInput}
          {...fieldOf('sadr')}
          onSubmitEditing={() => ajuzInput.current?.focus()}
        />
        <Rule />
        <Input
          ref={ajuzInput}
          {...fieldOf('ajuz')}
          onSubmitEditing={() => actions.goOnAfter(place)}
        />
      </View>
      {review && marked && <VerseNotes {...marked} rawi={review.rawi} sadrRawi={review.sadrRawi} />}
      {typeof noted === 'string' && <FieldError message={HEMISTICH_PROBLEMS[noted]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACE.xs, marginBottom: SPACE.sm },
  strip: { ...ROW, marginEnd: -SPACE.md },
  number: { flex: 1, paddingStart: SPACE.xs },
  input: { maxHeight: 200 },
});

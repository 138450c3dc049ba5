import { Fragment, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { HALF_NAMES, HEMISTICH_PROBLEMS, METER } from '../../constants/strings/meter';
import { ROW, SPACE } from '../../constants/theme';
import { placeMark } from '../../services/scanning/placeMark';
import {
  editVerse,
  HALVES,
  type Half,
  type TypedVerse,
  type VerseProblems,
} from '../../services/scanning/typedVerse';
import { FieldError } from '../ui/Field';
import { Input } from '../ui/Input';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';
import { VowelKeys } from './VowelKeys';

/** Far past any hemistich, so a huge paste is still refused as too long, but is never laid out. */
const MAX_FIELD_LENGTH = 5000;
/** In a narrower window, a hemistich of a long meter would wrap at the usual size. */
const NARROW_WIDTH = 375;

interface Props {
  verse: TypedVerse;
  problems: VerseProblems;
  onChange(verse: TypedVerse): void;
}

interface Caret {
  half: Half;
  at: number;
}

/** The two hemistich fields, and the vowel keys that write into whichever was used last. */
export function VerseFields({ verse, problems, onChange }: Props) {
  const { width } = useWindowDimensions();
  const inputs = useRef<Partial<Record<Half, TextInput | null>>>({});
  const caret = useRef<Caret>({ half: 'sadr', at: Infinity });
  const [focused, setFocused] = useState<Half | null>(null);
  const [movedCaret, setMovedCaret] = useState<Caret | null>(null);

  // The selection is steered for one frame only: a controlled one fights Android's keyboard.
  useEffect(() => {
    if (!movedCaret) return;
    inputs.current[movedCaret.half]?.focus();
    const frame = requestAnimationFrame(() => setMovedCaret(null));
    return () => cancelAnimationFrame(frame);
  }, [movedCaret]);

  function addMark(mark: string) {
    const { half, at } = caret.current;
    const marked = placeMark(verse[half], at, mark);
    caret.current = { half, at: marked.caret };
    setMovedCaret(caret.current);
    onChange({ ...verse, [half]: marked.text });
  }

  function focus(half: Half) {
    setFocused(half);
    if (caret.current.half !== half) caret.current = { half, at: Infinity };
  }

  return (
    <>
      {HALVES.map((half) => (
        <Fragment key={half}>
          {half === 'ajuz' && <Rule />}
          <View style={styles.row}>
            <Text variant="caption" color={focused === half ? 'ink' : 'muted'} style={styles.label}>
              {HALF_NAMES[half]}
            </Text>
            <Input
              ref={(input) => void (inputs.current[half] = input)}
              label={HALF_NAMES[half]}
              variant={width < NARROW_WIDTH ? 'verseSmall' : 'verse'}
              multiline
              submitBehavior={half === 'sadr' ? 'submit' : 'blurAndSubmit'}
              blurOnSubmit
              enterKeyHint={half === 'sadr' ? 'next' : 'done'}
              maxLength={MAX_FIELD_LENGTH}
              placeholder={METER.placeholders[half]}
              value={verse[half]}
              selection={movedCaret?.half === half ? { start: movedCaret.at } : undefined}
              onChangeText={(text) => onChange(editVerse(verse, half, text))}
              onSelectionChange={({ nativeEvent }) => {
                if (focused === half) caret.current = { half, at: nativeEvent.selection.end };
              }}
              onFocus={() => focus(half)}
              onBlur={() => setFocused((last) => (last === half ? null : last))}
              onSubmitEditing={() => half === 'sadr' && inputs.current.ajuz?.focus()}
              style={styles.input}
            />
          </View>
          {problems[half] && (
            <View style={styles.problem}>
              <FieldError message={HEMISTICH_PROBLEMS[problems[half]]} />
            </View>
          )}
        </Fragment>
      ))}
      <VowelKeys onMark={addMark} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, gap: SPACE.sm, paddingVertical: SPACE.xs },
  label: { minWidth: 34 },
  input: { flex: 1, maxHeight: 200 },
  problem: { paddingBottom: SPACE.sm },
});

import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { PASTE } from '../../../constants/strings/poems';
import type { Draft } from '../../../services/poems/draft';
import { MAX_PASTE_LENGTH } from '../../../services/poems/poemText';
import { appendText } from '../../../services/poems/typing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Couplet } from '../../ui/Couplet';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TYPING_PROBLEMS, useTyping } from './useTyping';

interface Props {
  draft: Draft;
  /** Held by the editor, so that closing the sheet loses nothing. */
  text: string;
  onChangeText(text: string): void;
  onClose(): void;
}

/** Takes a whole poem as text, and shows how it was read before adding it. */
export function PasteSheet({ draft, text, onChangeText, onClose }: Props) {
  const type = useTyping(draft);
  const trial = appendText(draft.poem.get(), useDeferredValue(text));
  const pasted = typeof trial === 'string' ? undefined : trial.pasted;
  const opening = pasted?.verses[0];
  const heading = [pasted?.title, pasted?.poet].filter(Boolean).join('، ');

  function add() {
    onClose();
    onChangeText('');
    type((poem) => appendText(poem, text));
  }

  return (
    <Sheet
      title={PASTE.title}
      onClose={onClose}
      footer={<Button tone="primary" label={PASTE.add} disabled={!opening} onPress={add} />}
    >
      <Field
        hideLabel
        multiline
        label={PASTE.field}
        placeholder={PASTE.placeholder}
        maxLength={MAX_PASTE_LENGTH + 1}
        error={typeof trial === 'string' ? TYPING_PROBLEMS[trial] : null}
        value={text}
        onChangeText={onChangeText}
        style={styles.field}
      />
      {opening ? (
        <Card tone="band">
          {heading !== '' && (
            <Text variant="label" centred>
              {heading}
            </Text>
          )}
          <Text variant="caption" color="muted" centred>
            {PASTE.found(pasted.verses.length)}
          </Text>
          <Couplet {...opening} />
        </Card>
      ) : (
        <Text variant="caption" color="muted">
          {PASTE.hint}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { maxHeight: 132 } });

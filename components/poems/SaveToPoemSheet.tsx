import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { COMMON } from '../../constants/strings/common';
import { POEMS_TEXT, SAVE_TO_POEM } from '../../constants/strings/poems';
import { usePoems } from '../../contexts/PoemsContext';
import { useToast } from '../../contexts/ToastContext';
import { PoemFullError } from '../../services/poems/poem';
import { saveVerse, type VerseToSave } from '../../services/poems/poemVerse';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PoemPicker } from './PoemPicker';

export function SaveToPoemSheet({ onClose, ...saved }: VerseToSave & { onClose(): void }) {
  const poems = usePoems();
  const router = useRouter();
  const toast = useToast();
  const [failure, setFailure] = useState<string | null>(null);
  // A second tap must not add the verse twice.
  const isSaving = useRef(false);

  function saveTo(poemId: string | null, confirmation: string) {
    if (isSaving.current) return;
    isSaving.current = true;
    saveVerse(poems, poemId, saved).then(
      (id) => {
        onClose();
        const onPress = () => router.push({ pathname: '/poems/[id]', params: { id } });
        toast(confirmation, { label: SAVE_TO_POEM.open, onPress });
      },
      (error: unknown) => {
        isSaving.current = false;
        setFailure(error instanceof PoemFullError ? SAVE_TO_POEM.full : COMMON.saveFailed);
      },
    );
  }

  return (
    <PoemPicker
      title={SAVE_TO_POEM.title}
      emptyHint={SAVE_TO_POEM.emptyHint}
      onPick={({ id, title }) => saveTo(id, SAVE_TO_POEM.saved(title))}
      onClose={onClose}
      footer={
        <>
          {failure !== null && <Notice tone="error" message={failure} />}
          <Button
            tone="primary"
            icon="plus"
            label={POEMS_TEXT.newPoem}
            onPress={() => saveTo(null, SAVE_TO_POEM.started)}
          />
        </>
      }
    />
  );
}

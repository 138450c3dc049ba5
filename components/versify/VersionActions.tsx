import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { VERSIFY } from '../../constants/strings/rewording';
import { usePoems } from '../../contexts/PoemsContext';
import { useToast } from '../../contexts/ToastContext';
import type { Version } from '../../engine/rewording/types';
import { useCopy } from '../../hooks/useCopy';
import { plainText, versesOf } from '../../services/rewording/generate';
import { Button } from '../ui/Button';
import { Cluster } from '../ui/Cluster';

interface Props {
  version: Version;
  /** The poem that this version was saved as. */
  poemId: string | undefined;
  onSaved(poemId: string): void;
}

export function VersionActions({ version, poemId, onSaved }: Props) {
  const router = useRouter();
  const poems = usePoems();
  const toast = useToast();
  const copy = useCopy();
  const isSaving = useRef(false);

  async function save() {
    if (isSaving.current) return;
    isSaving.current = true;
    const poem = await poems
      .create({ verses: versesOf(version), meter: version.meter })
      .catch(() => null);
    isSaving.current = false;
    toast(poem ? VERSIFY.saved : COMMON.saveFailed);
    if (poem) onSaved(poem.id);
  }

  return (
    <Cluster>
      <Button
        icon="copy"
        label={VERSIFY.copy}
        onPress={() => copy(plainText(version))}
        style={styles.action}
      />
      <Button
        icon={poemId ? 'book-open' : 'bookmark'}
        label={poemId ? VERSIFY.openPoem : VERSIFY.save}
        onPress={
          poemId ? () => router.push({ pathname: '/poems/[id]', params: { id: poemId } }) : save
        }
        style={styles.action}
      />
    </Cluster>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

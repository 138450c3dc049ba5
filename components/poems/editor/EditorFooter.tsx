import { Keyboard, StyleSheet } from 'react-native';

import { COMMON } from '../../../constants/strings/common';
import { METER } from '../../../constants/strings/meter';
import { EDITOR, POEMS_TEXT } from '../../../constants/strings/poems';
import { POEM_SCAN } from '../../../constants/strings/poemScan';
import { SPACE } from '../../../constants/theme';
import { useObserved } from '../../../hooks/useObserved';
import type { Draft } from '../../../services/poems/draft';
import { Button } from '../../ui/Button';
import { Cluster } from '../../ui/Cluster';
import { Confirmation } from '../../ui/Confirmation';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { ACTION_ICONS } from '../../wallet/actionIcons';
import { usePoemScan } from './usePoemScan';

interface Props {
  draft: Draft;
  /** Whether a scanned poem has verses that were written or changed since. */
  hasChanges: boolean;
  onAddVerse(): void;
  onSettled(): void;
}

export function EditorFooter({ draft, hasChanges, onAddVerse, onSettled }: Props) {
  const saveFailure = useObserved(draft.failure);
  const scan = usePoemScan(draft, onSettled);
  const { offered, likelierMode } = scan;

  function startScan() {
    Keyboard.dismiss();
    scan.start();
  }

  return (
    <>
      {saveFailure === 'tooLarge' && <Notice tone="error" message={EDITOR.tooLargeToSave} />}
      {saveFailure === 'disk' && (
        <Notice tone="error" message={POEMS_TEXT.unsaved}>
          <Button compact label={COMMON.retry} onPress={draft.save} />
        </Notice>
      )}
      {scan.hasFailed && <Notice tone="error" message={COMMON.actionFailed} />}
      {scan.isUnrecognised && <Notice message={POEM_SCAN.unrecognised} />}
      {likelierMode && (
        <Notice message={METER.otherMode[likelierMode]}>
          <Button
            compact
            label={METER.switchMode[likelierMode]}
            onPress={() => scan.startIn(likelierMode)}
          />
        </Notice>
      )}
      {scan.progress === null ? (
        <Cluster>
          <Button
            tone="primary"
            icon="plus"
            label={EDITOR.addVerse}
            onPress={onAddVerse}
            style={styles.button}
          />
          <Button
            icon={ACTION_ICONS.scan}
            label={hasChanges ? POEM_SCAN.scanChanged : POEM_SCAN.scan}
            busy={scan.isBusy}
            onPress={startScan}
            style={styles.button}
          />
        </Cluster>
      ) : (
        <Progress label={POEM_SCAN.working} fraction={scan.progress} onCancel={scan.cancel} />
      )}
      {offered && (
        <Confirmation
          title={offered.kept ? POEM_SCAN.askChangedTitle : POEM_SCAN.askTitle}
          message={POEM_SCAN.cost(offered.verses.length, offered.cost)}
          confirmLabel={POEM_SCAN.confirm(offered.cost)}
          onConfirm={() => scan.accept(offered)}
          onCancel={scan.decline}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACE.md } });

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { METER } from '../../constants/strings/meter';
import { SPACE } from '../../constants/theme';
import { useEngines } from '../../contexts/EnginesContext';
import { usePreload } from '../../hooks/usePreload';
import { useResultScroll } from '../../hooks/useResultScroll';
import type { Half } from '../../services/scanning/typedVerse';
import { Button } from '../ui/Button';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { BalanceBadge } from '../wallet/BalanceBadge';
import { Invitation } from './Invitation';
import { OtherModeOffer } from './OtherModeOffer';
import { RecentScans } from './RecentScans';
import { SaveToPoem } from './SaveToPoem';
import { ScanForm } from './ScanForm';
import { ScanResult } from './ScanResult';
import { usePoemLink } from './usePoemLink';
import { useScanSession, type ShownScan } from './useScanSession';

export function MeterScreen() {
  const session = useScanSession();
  const poemLink = usePoemLink(session);
  const { scrollRef, onFormLayout, showForm, showResult } = useResultScroll();
  const [replaced, setReplaced] = useState<{ half: Half; was: string; now: string } | null>(null);
  const { form, shown, recents } = session;
  const canUndo = replaced !== null && form[replaced.half] === replaced.now;
  usePreload(useEngines().scanners[form.mode]);

  function onScanned(outcome: ShownScan) {
    poemLink?.noteScan(outcome);
    showResult();
  }

  function replace(half: Half, text: string) {
    const was = canUndo && replaced.half === half ? replaced.was : form[half];
    setReplaced({ half, was, now: text });
    session.edit({ [half]: text });
    showForm();
  }

  return (
    <Screen title={METER.title} headerEnd={<BalanceBadge />} scrollRef={scrollRef}>
      <View style={styles.form} onLayout={onFormLayout}>
        <ScanForm session={session} onScan={() => session.scan(onScanned)} />
      </View>
      {shown && !session.isCurrent && (
        <Notice icon="edit-3" message={canUndo ? METER.suggestionApplied : METER.stale}>
          {canUndo && (
            <Button
              compact
              icon="rotate-cw"
              label={METER.undo}
              onPress={() => session.edit({ [replaced.half]: replaced.was })}
            />
          )}
        </Notice>
      )}
      {poemLink?.canWriteBack && (
        <Button icon="check" label={METER.writeBack} onPress={poemLink.writeBack} />
      )}
      {shown && session.isCurrent && (
        <OtherModeOffer query={shown.query} onAccept={session.switchMode} />
      )}
      {shown && <ScanResult outcome={shown} onRejudge={session.reopen} onReplace={replace} />}
      {shown && session.isCurrent && !poemLink && <SaveToPoem verse={form} outcome={shown} />}
      {!shown && !poemLink && !form.sadr && !form.ajuz && <Invitation onTry={session.edit} />}
      {!poemLink && recents.length > 0 && (
        <RecentScans scans={recents} onOpen={(query) => session.reopen(query).then(showForm)} />
      )}
      <LeaveGuard when={poemLink?.canWriteBack ?? (session.isValid && !session.isRecent)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.md } });

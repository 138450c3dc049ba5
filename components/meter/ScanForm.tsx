import { StyleSheet } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { METER } from '../../constants/strings/meter';
import { COMMANDS, counted } from '../../constants/strings/numbers';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { MeterPicker } from './MeterPicker';
import { ModeSwitch } from './ModeSwitch';
import type { ScanSession } from './useScanSession';
import { VerseFields } from './VerseFields';

export function ScanForm({ session, onScan }: { session: ScanSession; onScan(): void }) {
  const { form, cost } = session;
  return (
    <>
      <ModeSwitch value={form.mode} onChange={session.switchMode} />
      <Card style={styles.card}>
        <VerseFields verse={form} problems={session.problems} onChange={session.edit} />
        <MeterPicker mode={form.mode} value={form.meter ?? null} onChange={session.pinMeter} />
      </Card>
      <Button
        tone="primary"
        label={cost === 1 ? METER.scanHemistich : METER.scanVerse}
        detail={session.isRecent && !session.isCurrent ? METER.free : counted(cost, COMMANDS)}
        busy={session.isBusy}
        disabled={session.isCurrent}
        onPress={onScan}
      />
      {session.hasFailed && <Notice tone="error" message={COMMON.actionFailed} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });

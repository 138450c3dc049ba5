import { StyleSheet } from 'react-native';

import { clockTime } from '../../constants/strings/dates';
import { arabicDigits } from '../../constants/strings/numbers';
import { ACTION_NAMES, LEDGER } from '../../constants/strings/wallet';
import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { useCopy } from '../../hooks/useCopy';
import { balanceChange, type LedgerEntry } from '../../services/wallet/walletSchema';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ACTION_ICONS } from './actionIcons';
import type { LedgerLine } from './useLedgerLines';

function describe({ type, action }: LedgerEntry): { title: string; icon: IconName } {
  if (action) return { title: ACTION_NAMES[action], icon: ACTION_ICONS[action] };
  if (type === 'grant') return { title: LEDGER.grant, icon: 'gift' };
  return { title: LEDGER.purchase, icon: 'shopping-bag' };
}

function Change({ by }: { by: number }) {
  const amount = Math.abs(by);
  return (
    <Text variant="heading" color={by > 0 ? 'sound' : 'ink'}>
      {`${by > 0 ? '+' : '−'}${arabicDigits(amount)}`}
    </Text>
  );
}

function Reference({ paymentRef }: { paymentRef: string }) {
  const copy = useCopy();
  return (
    <>
      <Rule />
      <Touchable onPress={() => copy(paymentRef)} style={styles.reference}>
        <Text variant="caption" color="muted">
          {LEDGER.reference}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.referenceText}>
          {paymentRef}
        </Text>
        <Icon name="copy" size={16} color="muted" />
      </Touchable>
    </>
  );
}

export function LedgerLineView({ line }: { line: LedgerLine }) {
  if (line.kind === 'day') {
    return (
      <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.day}>
        {line.title}
      </Text>
    );
  }
  if (line.kind === 'carriedOver') {
    return (
      <Card style={styles.card}>
        <ListRow
          icon="archive"
          title={LEDGER.carriedOver}
          hint={LEDGER.carriedOverHint}
          end={<Change by={line.amount} />}
        />
      </Card>
    );
  }
  const { entry } = line;
  return (
    <Card testID="ledger-entry" style={styles.card}>
      <ListRow
        {...describe(entry)}
        hint={clockTime(entry.createdAt)}
        end={<Change by={balanceChange(entry)} />}
      />
      {entry.paymentRef !== null && <Reference paymentRef={entry.paymentRef} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: SPACE.sm },
  card: { paddingVertical: 0, marginBottom: SPACE.sm, borderRadius: RADIUS.card },
  reference: { ...ROW, gap: SPACE.md },
  referenceText: { flex: 1, writingDirection: 'ltr' },
});

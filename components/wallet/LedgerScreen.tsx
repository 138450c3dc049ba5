import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { LEDGER } from '../../constants/strings/wallet';
import { SPACE } from '../../constants/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';
import { BalanceBadge } from './BalanceBadge';
import { LedgerLineView } from './LedgerLineView';
import { useLedgerLines } from './useLedgerLines';

function LedgerList() {
  const { lines, hasFailed, readOlder, retry } = useLedgerLines();
  if (hasFailed) {
    return (
      <EmptyState icon="alert-triangle" title={LEDGER.failedTitle} hint={LEDGER.failedHint}>
        <Button tone="primary" label={COMMON.retry} onPress={retry} />
      </EmptyState>
    );
  }
  if (!lines) return <Spinner />;
  return (
    <FlashList
      testID="ledger"
      data={lines}
      tabIndex={0}
      getItemType={(line) => line.kind}
      renderItem={({ item }) => <LedgerLineView line={item} />}
      onEndReached={readOlder}
      onEndReachedThreshold={4}
      contentContainerStyle={styles.list}
    />
  );
}

export function LedgerScreen() {
  return (
    <Screen title={LEDGER.title} headerEnd={<BalanceBadge />} holdsList>
      <LedgerList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.xl },
});

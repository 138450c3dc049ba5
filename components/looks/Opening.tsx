import { COMMON } from '../../constants/strings/common';
import { LOOKS } from '../../constants/strings/looks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';

interface Props {
  title: string;
  loading: { hasFailed: boolean; retry(): void };
}

/** Stands for a screen whose stored choices are still being read, or could not be. */
export function Opening({ title, loading }: Props) {
  return (
    <Screen title={title}>
      {loading.hasFailed ? (
        <EmptyState icon="alert-circle" title={LOOKS.unreadableTitle} hint={LOOKS.unreadableHint}>
          <Button tone="primary" label={COMMON.retry} onPress={loading.retry} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

import { useRouter } from 'expo-router';

import { SHELL } from '../../constants/strings/common';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen title={SHELL.notFoundHeader}>
      <EmptyState icon="compass" title={SHELL.notFoundTitle} hint={SHELL.notFoundHint}>
        <Button tone="primary" label={SHELL.goHome} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { COMMON, SHELL } from '../../constants/strings/common';
import { SchemeContext, useDeviceScheme } from '../../contexts/ThemeContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { RightToLeft } from '../ui/RightToLeft';

/** Stands outside the app's providers, since one of them may be what failed. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(hideSplashScreen, []);
  return (
    <SchemeContext value={useDeviceScheme()}>
      <RightToLeft>
        <Page>
          <EmptyState icon="alert-triangle" title={SHELL.crashTitle} hint={SHELL.crashHint}>
            <Button tone="primary" icon="refresh-cw" label={COMMON.retry} onPress={retry} />
          </EmptyState>
        </Page>
      </RightToLeft>
    </SchemeContext>
  );
}

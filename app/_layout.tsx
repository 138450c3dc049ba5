import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppProviders } from '../components/shell/AppProviders';
import { Navigator } from '../components/shell/Navigator';
import { RightToLeft } from '../components/ui/RightToLeft';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

void preventAutoHideAsync();

export default function Shell() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RightToLeft>
          <AppProviders>
            <Navigator />
          </AppProviders>
        </RightToLeft>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

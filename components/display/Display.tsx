import { useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DISPLAY } from '../../constants/strings/display';
import { useServices } from '../../contexts/ServicesContext';
import type { DisplaySettings } from '../../services/display/displaySettings';
import type { Size } from '../../services/looks/geometry';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PauseControls } from './PauseControls';
import { TapHint } from './TapHint';
import { useRotation } from './useRotation';
import { useSource } from './useSource';
import { VerseWall } from './VerseWall';

export function Display({ settings }: { settings: DisplaySettings }) {
  const router = useRouter();
  const { keepAwake } = useServices();
  const { position, isPaused, pause, resume, step } = useRotation(settings.intervalMinutes);
  const { verse, count, isEmpty } = useSource(settings, position);
  const [size, setSize] = useState<Size | null>(null);
  // Android's window may leave out the hidden bars, so it serves only until the screen is measured.
  const window = useWindowDimensions();
  const { width, height } = size ?? window;
  const exit = () => router.dismissTo('/display-setup');

  useEffect(() => (isEmpty ? undefined : keepAwake()), [isEmpty, keepAwake]);

  if (isEmpty) {
    return (
      <Screen title={DISPLAY.title}>
        <EmptyState icon="monitor" title={DISPLAY.noVerses} hint={DISPLAY.emptyHint}>
          <Button tone="primary" label={DISPLAY.toSetup} onPress={exit} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <View
      role="main"
      onAccessibilityEscape={exit}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.screen}
    >
      <StatusBar hidden />
      {/* For screen readers: the wall covers it. */}
      <Text role="heading">{DISPLAY.title}</Text>
      <VerseWall look={settings.look} verse={verse} width={width} height={height} />
      <Pressable
        role="button"
        aria-label={isPaused ? DISPLAY.unpause : DISPLAY.pause}
        onPress={isPaused ? resume : pause}
        style={StyleSheet.absoluteFill}
      />
      {!isPaused && position === 0 && <TapHint />}
      {isPaused && (
        <PauseControls
          title={verse?.title ?? ''}
          place={DISPLAY.position(((position % count) + count) % count, count)}
          onStep={step}
          onResume={resume}
          onExit={exit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

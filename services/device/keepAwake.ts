import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../ports';

let holds = 0;

export const keepAwake: KeepAwake = () => {
  const tag = `display-${++holds}`;
  // A device that refuses, as one saving its battery may, must not stop the Display.
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
};

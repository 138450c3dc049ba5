import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useObserved } from '../../hooks/useObserved';
import { createRotation } from '../../services/display/rotation';

/** Timers sleep in the background, so the clock is read again on the app's return. */
export function useRotation(intervalMinutes: number) {
  const [rotation] = useState(() => createRotation(intervalMinutes * 60_000));

  useEffect(() => {
    rotation.catchUp();
    const subscription = AppState.addEventListener('change', rotation.catchUp);
    return () => {
      subscription.remove();
      rotation.stop();
    };
  }, [rotation]);

  return {
    ...useObserved(rotation.state),
    pause: rotation.pause,
    resume: rotation.resume,
    step: rotation.step,
  };
}

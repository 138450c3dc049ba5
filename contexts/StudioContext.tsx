import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { createStudio, type Studio } from '../services/looks/studio';
import { usePoems } from './PoemsContext';
import { useRecords } from './RecordsContext';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const StudioContext = createContext<Studio | null>(null);

export function StudioProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const records = useRecords();
  const poems = usePoems();
  const [studio] = useState(() => createStudio(services, records));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void studio.autosaves.saveAll());
    return () => subscription.remove();
  }, [studio]);

  useEffect(
    () =>
      poems.onRemove(async (poemId) => {
        await studio.autosaves.remove('design', poemId);
        await studio.images.sweep();
      }),
    [poems, studio],
  );

  return <StudioContext value={studio}>{children}</StudioContext>;
}

export const useStudio = () => useProvided(StudioContext);

import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { createPoems, type Poems } from '../services/poems/poems';
import { useRecords } from './RecordsContext';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const PoemsContext = createContext<Poems | null>(null);

export function PoemsProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const records = useRecords();
  const [poems] = useState(() => createPoems(services, records));

  useEffect(() => {
    // A failure shows through the shelf's phase.
    poems.list().catch(() => {});
    // The system may end an app that is left, and a user who returns may have freed some space.
    const subscription = AppState.addEventListener('change', () => void poems.saveDrafts());
    return () => subscription.remove();
  }, [poems]);

  return <PoemsContext value={poems}>{children}</PoemsContext>;
}

export const usePoems = () => useProvided(PoemsContext);

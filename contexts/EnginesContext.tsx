import { createContext, useState, type PropsWithChildren } from 'react';

import { createEngines, type Engines } from '../services/engines';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const EnginesContext = createContext<Engines | null>(null);

export function EnginesProvider({ children }: PropsWithChildren) {
  const { readAsset } = useServices();
  const [engines] = useState(() => createEngines(readAsset));
  return <EnginesContext value={engines}>{children}</EnginesContext>;
}

export const useEngines = () => useProvided(EnginesContext);

import { createContext, useState, type PropsWithChildren } from 'react';

import { createRecords, type Records } from '../services/storage/records';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const RecordsContext = createContext<Records | null>(null);

export function RecordsProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [records] = useState(() => createRecords(services));
  return <RecordsContext value={records}>{children}</RecordsContext>;
}

export const useRecords = () => useProvided(RecordsContext);

import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import type { Scheme } from '../constants/theme';
import type { Stored } from '../services/storage/schema';
import { useRecords } from './RecordsContext';
import { useProvided } from './useProvided';

type ThemeChoice = Stored<'theme'>;

interface ThemeSetting {
  choice: ThemeChoice;
  choose(choice: ThemeChoice): Promise<void>;
}

export const SchemeContext = createContext<Scheme>('light');
const ThemeSettingContext = createContext<ThemeSetting | null>(null);

export const useDeviceScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export function ThemeProvider({ children }: PropsWithChildren) {
  const records = useRecords();
  const deviceScheme = useDeviceScheme();
  const [choice, setChoice] = useState<ThemeChoice | null>(null);

  useEffect(() => {
    records
      .read('theme')
      .catch(() => null)
      .then((stored) => setChoice(stored ?? 'automatic'));
  }, [records]);

  // Waiting behind the splash screen avoids a flash of the other theme.
  if (choice === null) return null;

  function choose(next: ThemeChoice) {
    setChoice(next);
    return records.write('theme', next);
  }

  return (
    <ThemeSettingContext value={{ choice, choose }}>
      <SchemeContext value={choice === 'automatic' ? deviceScheme : choice}>
        {children}
      </SchemeContext>
    </ThemeSettingContext>
  );
}

export const useThemeSetting = () => useProvided(ThemeSettingContext);

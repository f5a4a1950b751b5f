import { createContext, useContext, useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { ThemeProvider } from '@app/theme';
import type { Appearance } from '@app/theme';
import { useServices } from '@services/ServicesContext';

/** The suffix is the version of the stored format. */
const STORAGE_KEY = 'appearance:v1';

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance(appearance: Appearance): void;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

function parseAppearance(value: string | null): Appearance {
  return value === 'light' || value === 'dark' ? value : 'system';
}

interface AppearanceProviderProps {
  children: ReactNode;
}

/** Provides the theme chosen on this phone, whichever vendor is signed in. */
export function AppearanceProvider({ children }: AppearanceProviderProps) {
  const { storage } = useServices();
  const [appearance, setCurrentAppearance] = useState(() =>
    parseAppearance(storage.getItem(STORAGE_KEY)),
  );
  const setting = useMemo<AppearanceSetting>(
    () => ({
      appearance,
      setAppearance: value => {
        storage.setItem(STORAGE_KEY, value);
        setCurrentAppearance(value);
      },
    }),
    [appearance, storage],
  );

  return (
    <AppearanceContext.Provider value={setting}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </AppearanceContext.Provider>
  );
}

export function useAppearance(): AppearanceSetting {
  const setting = useContext(AppearanceContext);
  if (!setting) {
    throw new Error('useAppearance was called outside AppearanceProvider');
  }
  return setting;
}

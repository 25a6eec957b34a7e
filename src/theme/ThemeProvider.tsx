import '../styles/global.css';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ScopedTheme, Uniwind } from 'uniwind';
import type { Settings } from '@/lib/settings';
import { palettes } from './palette';
import { createPaperTheme } from './paperTheme';
import { PaletteContext } from './usePalette';

for (const colorScheme of ['light', 'dark'] as const) {
  const variables = Object.entries(palettes[colorScheme]).map(([name, color]) => [
    `--color-${name}`,
    color,
  ]);
  Uniwind.updateCSSVariables(colorScheme, Object.fromEntries(variables));
}

interface ThemeProviderProps {
  theme: Settings['theme'];
  children: ReactNode;
}

/** Feeds one palette to Uniwind's classes, Paper's controls, `usePalette` and the system bars. */
export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const paperTheme = useMemo(() => createPaperTheme(colorScheme), [colorScheme]);

  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
  useLayoutEffect(
    () => void setBackgroundColorAsync(palettes[colorScheme].background),
    [colorScheme],
  );

  return (
    <PaletteContext value={palettes[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {/* On Android, `setTheme` does not restyle classes whose variables are assigned at run time. */}
      <ScopedTheme theme={colorScheme}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ScopedTheme>
    </PaletteContext>
  );
}

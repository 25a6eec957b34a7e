import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppStore } from '@/hooks/useAppStore';
import { i18n } from '@/i18n/i18n';
import { createSettingsStore } from '@/stores/settingsStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const theme = useAppStore(createSettingsStore, (state) => state.settings.theme);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider theme={theme}>{children}</ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import { useFonts } from 'expo-font';
import { Stack, useIsFocused } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useAppVisibility } from '@/hooks/useAppVisibility';
import { ScreenFocusContext } from '@/hooks/useBackHandler';
import { useProcessSupervision } from '@/hooks/useProcessSupervision';
import { fontAssets } from '@/theme/fontAssets';
import { usePalette } from '@/theme/usePalette';
import { ModalHost } from '../ui/ModalPortal';
import { ToastHost } from '../ui/ToastHost';
import { AppProviders } from './AppProviders';

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isStarted = useAppStartup();

  if (fontError) throw fontError;
  if (!areFontsLoaded || !isStarted) return null;
  return (
    <AppProviders>
      <ModalHost>
        <ScreenStack />
      </ModalHost>
      {/* Outside the host, toasts stay above dialogs and sheets. */}
      <ToastHost />
    </AppProviders>
  );
}

function ScreenStack(): ReactNode {
  const palette = usePalette();
  useAppVisibility();
  useProcessSupervision();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Stack
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    >
      <Stack.Screen name="index" />
      <Stack.Screen name="settings" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

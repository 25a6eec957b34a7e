import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '@/api/services';
import { ContainerContext } from '@/hooks/useContainer';
import { createContainer } from '@/stores/container';

export function registerApp(services: Services): void {
  const container = createContainer(services);
  const routes = require.context('../app');

  function App(): ReactNode {
    return (
      <ContainerContext value={container}>
        <ExpoRoot context={routes} />
      </ContainerContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}

import { createContext, useContext } from 'react';
import type { AppContainer } from '@/stores/container';

export const ContainerContext = createContext<AppContainer | null>(null);

export function useContainer(): AppContainer {
  const container = useContext(ContainerContext);
  if (!container) throw new Error('useContainer requires a ContainerContext provider');
  return container;
}

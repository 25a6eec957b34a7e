import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createCurrentRefTracker } from '@/stores/currentRefTracker';
import { createPurchaseStore } from '@/stores/purchaseStore';
import { createToolingClient } from '@/stores/toolingClient';
import { useContainer } from './useContainer';

/**
 * Tells the tooling server when the app is in the background. On return, it refreshes purchases and
 * branch names.
 */
export function useAppVisibility(): void {
  const container = useContainer();

  useEffect(() => {
    const tooling = container.get(createToolingClient);
    tooling.setBackground(false);
    const subscription = AppState.addEventListener('change', (appState) => {
      tooling.setBackground(appState === 'background');
      if (appState === 'active') {
        void container.get(createPurchaseStore).getState().refreshPurchases();
        void container.get(createCurrentRefTracker).refreshAllProjects();
      }
    });
    return () => subscription.remove();
  }, [container]);
}

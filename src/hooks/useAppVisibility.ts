import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppContainer } from '@/stores/container';
import { createCurrentRefTracker } from '@/stores/currentRefTracker';
import { createProjectsStore } from '@/stores/projectsStore';
import { createPurchaseStore } from '@/stores/purchaseStore';
import { createToolingClient } from '@/stores/toolingClient';
import { useContainer } from './useContainer';

async function refreshProjects(container: AppContainer): Promise<void> {
  // A failed reload keeps the previous list.
  await Promise.allSettled([container.get(createProjectsStore).getState().loadProjects()]);
  await container.get(createCurrentRefTracker).refreshAllProjects();
}

/**
 * Tells the tooling server when the app is in the background. On return, it refreshes purchases,
 * the list of projects and their branch names.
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
        void refreshProjects(container);
      }
    });
    return () => subscription.remove();
  }, [container]);
}

import { useEffect, useLayoutEffect, useState } from 'react';
import { i18n } from '@/i18n/i18n';
import type { AppContainer } from '@/stores/container';
import { createCurrentRefTracker } from '@/stores/currentRefTracker';
import { createProjectsStore } from '@/stores/projectsStore';
import { createPurchaseStore } from '@/stores/purchaseStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { useAppStore } from './useAppStore';
import { useContainer } from './useContainer';

/** Loads what the first screen needs, then starts the work that it does not wait for. */
async function startApp(container: AppContainer): Promise<void> {
  await Promise.all([
    container.get(createSettingsStore).getState().loadSettings(),
    container.get(createProjectsStore).getState().loadProjects(),
  ]);
  void container.get(createRuntimeStore).getState().prepareRuntime();
  void container.get(createPurchaseStore).getState().refreshPurchases();
  void container.get(createCurrentRefTracker).refreshAllProjects();
}

/** Returns whether the app has started. A failure is thrown to the error boundary. */
export function useAppStartup(): boolean {
  const container = useContainer();
  const locale = useAppStore(createSettingsStore, (state) => state.settings.locale);
  const [isStarted, setIsStarted] = useState(false);
  const [error, setError] = useState<unknown>(null);

  // Android can recreate the activity around a live JavaScript instance, which starts only once.
  useEffect(
    () => void container.get(startApp).then(() => setIsStarted(true), setError),
    [container],
  );
  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
    container.services.crashReporter.setLocale(locale);
  }, [container, locale]);

  if (error) throw error;
  return isStarted;
}

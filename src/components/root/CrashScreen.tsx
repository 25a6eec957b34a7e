import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContainer } from '@/hooks/useContainer';
import { createDocumentsStore } from '@/stores/documentsStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { AppProviders } from './AppProviders';

/** Replaces the whole app after a rendering error: saves the open buffers and offers a restart. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const container = useContainer();
  const [saveStatus, setSaveStatus] = useState<'saving' | 'saved' | 'unsaved'>('saving');

  useEffect(() => {
    hideSplashScreen();
    container.services.crashReporter.reportError(error);
    container
      .get(createDocumentsStore)
      .getState()
      .saveAll()
      .then(
        () => setSaveStatus('saved'),
        () => setSaveStatus('unsaved'),
      );
  }, [container, error]);

  return (
    <AppProviders>
      <Screen>
        <EmptyState title={t('common.crash.title')} message={t(`common.crash.${saveStatus}`)} />
        <Button
          className="p-4"
          label={t('common.crash.restart')}
          loading={saveStatus === 'saving'}
          onPress={() => reloadAppAsync()}
        />
      </Screen>
    </AppProviders>
  );
}

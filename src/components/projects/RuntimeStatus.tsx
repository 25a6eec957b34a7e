import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ExtractionProgress } from './ExtractionProgress';

/** Shows the first launch's extraction of the Java runtime, or its failure. */
export function RuntimeStatus(): ReactNode {
  const { t } = useTranslation();
  const { error, prepareRuntime } = useAppStore(createRuntimeStore, (state) => state);

  if (!error) return <ExtractionProgress className="px-4 pt-3" />;
  return (
    <ErrorBanner
      className="mx-4 mt-3"
      title={t('projects.setup.failed')}
      error={error}
      onRetry={prepareRuntime}
    />
  );
}

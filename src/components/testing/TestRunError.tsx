import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode } from '@/lib/errors';
import { createPanelStore } from '@/stores/panelStore';
import { createTestRunStore } from '@/stores/testRunStore';
import { Banner } from '../ui/Banner';

/** Says why the last run did not start or finish, and offers the next step. */
export function TestRunError(): ReactNode {
  const { t } = useTranslation();
  const runError = useAppStore(createTestRunStore, (state) => state.runError);
  const showPanel = useAppStore(createPanelStore, (state) => state.showPanel);
  if (!runError) return null;

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (hasErrorCode(runError, 'MISSING_ARTIFACTS', 'JUNIT_MISSING')) {
      return {
        label: t('testing.openDependencies'),
        onPress: () => router.navigate('/dependencies'),
      };
    }
    if (hasErrorCode(runError, 'COMPILATION_FAILED', 'BUILD_FILE_INVALID')) {
      return { label: t('testing.showProblems'), onPress: () => showPanel('problems') };
    }
    if (hasErrorCode(runError, 'TEST_RUN_INCOMPLETE')) {
      return { label: t('testing.showOutput'), onPress: () => showPanel('run') };
    }
    return undefined;
  }

  const isFailure = !hasErrorCode(runError, 'TEST_RUN_STOPPED', 'NO_TESTS_FOUND');
  return (
    <Banner
      tone={isFailure ? 'error' : 'info'}
      className="mx-4 my-2"
      message={describeError(runError)}
      action={getAction()}
    />
  );
}

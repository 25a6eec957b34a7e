import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HammerLine from 'react-native-remix-icon/src/icons/HammerLine';
import PlayFill from 'react-native-remix-icon/src/icons/PlayFill';
import StopFill from 'react-native-remix-icon/src/icons/StopFill';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { createCompileStore } from '@/stores/compileStore';
import { createDiagnosticsStore } from '@/stores/diagnosticsStore';
import { createProcessStore, isRunning } from '@/stores/processStore';
import { createRunStore } from '@/stores/runStore';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { showErrorToast, showToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';
import { RunPrompts } from './RunPrompts';
import { useShownProcess } from './useShownProcess';

/** The Workspace toolbar's Build, Stop and Run buttons, and the prompts that they open. */
export function RunControls(): ReactNode {
  return (
    <>
      <BuildButton />
      <StopButton />
      <RunButton />
      <RunPrompts />
    </>
  );
}

function BuildButton(): ReactNode {
  const { t } = useTranslation();
  const buildProject = useAppStore(createRunStore, (state) => state.buildProject);
  const isBuilding = useAppStore(createRunStore, (state) => state.pendingAction === 'build');

  function handlePress(): void {
    buildProject().then((hasBuilt) => {
      if (hasBuilt) showToast(t('run.buildSucceeded'), { tone: 'success' });
    }, showErrorToast);
  }

  return (
    <IconButton
      icon={HammerLine}
      label={t('run.build')}
      loading={isBuilding}
      onPress={handlePress}
    />
  );
}

/** Cancels the build while there is one, and otherwise stops the selected process. */
function StopButton(): ReactNode {
  const { t } = useTranslation();
  const container = useContainer();
  const process = useShownProcess();
  const isCompiling = useAppStore(createCompileStore, (state) => state.isCompiling);
  const isEnabled = isCompiling || (process !== undefined && isRunning(process));

  function handlePress(): void {
    if (isCompiling) {
      container.get(createCompileStore).getState().cancelCompilation();
    } else if (process) {
      container.get(createProcessStore).getState().stopProcess(process.id).catch(showErrorToast);
    }
  }

  return (
    <IconButton
      icon={StopFill}
      label={t('processes.stop')}
      color={isEnabled ? 'error' : 'muted'}
      disabled={!isEnabled}
      onPress={handlePress}
    />
  );
}

/** With errors it looks and is announced as disabled, but a tap still says why. */
function RunButton(): ReactNode {
  const { t } = useTranslation();
  const runProject = useAppStore(createRunStore, (state) => state.runProject);
  const isStarting = useAppStore(createRunStore, (state) => state.pendingAction === 'run');
  const hasErrors = useAppStore(createDiagnosticsStore, (state) => state.errorCount > 0);
  const showPrompt = useAppStore(createRunStore, (state) => state.showPrompt);

  function handlePress(): void {
    playHaptic('press');
    runProject().catch(showErrorToast);
  }

  return (
    <Touchable
      aria-label={t('run.run')}
      aria-disabled={hasErrors}
      aria-busy={isStarting}
      accessibilityHint={hasErrors ? t('errors.COMPILATION_FAILED') : t('run.optionsHint')}
      className="size-11 rounded-xl p-1"
      onPress={handlePress}
      onLongPress={() => showPrompt('options')}
    >
      <View
        className={`flex-1 items-center justify-center rounded-lg ${hasErrors || isStarting ? 'bg-subtle' : 'bg-primary'}`}
      >
        {isStarting ? (
          <Spinner />
        ) : (
          <Icon icon={PlayFill} color={hasErrors ? 'muted' : 'onPrimary'} />
        )}
      </View>
    </Touchable>
  );
}

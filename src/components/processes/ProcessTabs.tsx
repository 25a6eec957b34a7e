import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { useShallow } from 'zustand/react/shallow';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useAppStore } from '@/hooks/useAppStore';
import { createProcessStore, isRunning, selectTabProcesses } from '@/stores/processStore';
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CopyOutputButton } from './CopyOutputButton';
import { STATE_COLORS, getProcessName } from './processLabels';
import { StopProcessButton } from './StopProcessButton';

/** One sub-tab for each process of the project, then the actions on the selected one. */
export function ProcessTabs({ selectedProcess }: { selectedProcess: ProcessRecord }): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const closeTab = useAppStore(createProcessStore, (state) => state.closeTab);
  const processes = useAppStore(
    createProcessStore,
    useShallow((state) => selectTabProcesses(state, selectedProcess.projectId)),
  );

  function revealNewTab(): void {
    if (processes.at(-1) === selectedProcess) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View className="h-13 flex-row items-center pr-1">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-1.5 py-1.5 pl-3"
        onContentSizeChange={revealNewTab}
      >
        {processes.map((process) => (
          <ProcessTab
            key={process.id}
            process={process}
            isSelected={process === selectedProcess}
            runNumber={getRunNumber(process, processes)}
          />
        ))}
      </ScrollView>
      <CopyOutputButton processId={selectedProcess.id} />
      {isRunning(selectedProcess) ? (
        <View className="pr-2">
          <StopProcessButton process={selectedProcess} />
        </View>
      ) : (
        <IconButton
          icon={CloseLine}
          label={t('processes.closeNamed', { name: getProcessName(selectedProcess) })}
          onPress={() => closeTab(selectedProcess.id)}
        />
      )}
    </View>
  );
}

/** Returns the 1-based position of `process` among those of its name, or null if the name is unique. */
function getRunNumber(process: ProcessRecord, processes: ProcessRecord[]): number | null {
  const sameNameProcesses = processes.filter(
    (other) => getProcessName(other) === getProcessName(process),
  );
  return sameNameProcesses.length > 1 ? sameNameProcesses.indexOf(process) + 1 : null;
}

interface ProcessTabProps {
  process: ProcessRecord;
  isSelected: boolean;
  runNumber: number | null;
}

function ProcessTab({ process, isSelected, runNumber }: ProcessTabProps): ReactNode {
  const { t } = useTranslation();
  const selectTab = useAppStore(createProcessStore, (state) => state.selectTab);
  const name = getProcessName(process);

  function handlePress(): void {
    playHaptic('selection');
    selectTab(process.id);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${name}, ${t(`processes.state.${process.state}`)}`}
      hitSlop={{ top: 6, bottom: 6 }}
      className={`min-h-8 max-w-44 flex-row items-center gap-1.5 rounded-lg border px-2.5 ${isSelected ? 'border-subtle bg-subtle' : 'border-border'}`}
      onPress={handlePress}
    >
      <StatusDot color={STATE_COLORS[process.state]} />
      <Text
        variant="caption"
        color={isSelected ? 'foreground' : 'muted'}
        numberOfLines={1}
        className="shrink"
      >
        {name}
      </Text>
      {runNumber !== null && (
        <Text variant="codeCaption" color="muted">
          {runNumber}
        </Text>
      )}
    </Touchable>
  );
}

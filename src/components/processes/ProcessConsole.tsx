import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useContainer } from '@/hooks/useContainer';
import { createProcessOutputStore } from '@/stores/processOutputStore';
import { OutputList } from './OutputList';
import { ProcessInput } from './ProcessInput';
import { ProcessStatus } from './ProcessStatus';

/** The state, output and input of one process. Give it the process's `id` as its `key`. */
export function ProcessConsole({ process }: { process: ProcessRecord }): ReactNode {
  const { javaRuntime } = useContainer().services;
  const [outputStore] = useState(() => createProcessOutputStore(javaRuntime, process.id));

  return (
    <View className="flex-1">
      <ProcessStatus process={process} />
      <OutputList process={process} outputStore={outputStore} />
      {process.isInputOpen && <ProcessInput process={process} />}
    </View>
  );
}

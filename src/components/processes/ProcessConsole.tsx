import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useContainer } from '@/hooks/useContainer';
import type { OutputBlock } from '@/lib/processes/OutputBuffer';
import { createProcessOutputStore } from '@/stores/processOutputStore';
import { OutputList } from './OutputList';
import { ProcessInput } from './ProcessInput';
import { ProcessStatus } from './ProcessStatus';
import { useFollowEnd } from './useFollowEnd';

/** The state, output and input of one process. Give it the process's `id` as its `key`. */
export function ProcessConsole({ process }: { process: ProcessRecord }): ReactNode {
  const { javaRuntime } = useContainer().services;
  const [outputStore] = useState(() => createProcessOutputStore(javaRuntime, process.id));
  const followEnd = useFollowEnd<OutputBlock>();

  return (
    <View className="flex-1">
      <ProcessStatus process={process} />
      <OutputList process={process} outputStore={outputStore} followEnd={followEnd} />
      {process.isInputOpen && <ProcessInput process={process} onSend={followEnd.resumeFollowing} />}
    </View>
  );
}

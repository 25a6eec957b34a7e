import type { ProcessRecord } from '@/api/javaRuntime';
import { useAppStore } from '@/hooks/useAppStore';
import { createProcessStore, selectShownProcess } from '@/stores/processStore';
import { createProjectsStore } from '@/stores/projectsStore';

/** Returns the process of the selected sub-tab in the open project's Run panel. */
export function useShownProcess(): ProcessRecord | undefined {
  const projectId = useAppStore(createProjectsStore, (state) => state.activeProjectId);
  return useAppStore(createProcessStore, (state) => selectShownProcess(state, projectId));
}

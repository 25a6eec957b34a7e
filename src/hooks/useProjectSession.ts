import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createWorkspaceStore } from '@/stores/workspaceStore';
import { useContainer } from './useContainer';

/** Keeps `projectId` open while the screen is mounted. Saves on backgrounding and rescans on resume. */
export function useProjectSession(projectId: string): void {
  const container = useContainer();
  const { openProject, closeProject, rescanProject } = container
    .get(createWorkspaceStore)
    .getState();
  const { saveForBackground } = container.get(createDocumentsStore).getState();

  // A link can stack a second Workspace on this one, so regaining the focus opens the project again.
  useFocusEffect(useCallback(() => void openProject(projectId), [openProject, projectId]));
  useEffect(() => () => void closeProject(projectId), [closeProject, projectId]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      void (appState === 'active' ? rescanProject() : saveForBackground());
    });
    return () => subscription.remove();
  }, [rescanProject, saveForBackground]);
}

import { router, usePathname } from 'expo-router';
import { useCallback } from 'react';
import { findFrameSourceRequest } from '@/api/tooling/testing';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { AppError } from '@/lib/errors';
import type { StackFrame } from '@/lib/processes/stackFrames';
import { createCompilerClient } from '@/stores/compilerClient';
import type { AppContainer } from '@/stores/container';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createPanelStore } from '@/stores/panelStore';
import { createProjectsStore } from '@/stores/projectsStore';
import { showErrorToast } from '../ui/toast';

/** Returns a function that shows a frame's line in the editor, while `projectId` is open. */
export function useStackFrameOpener(
  projectId: string | null,
): ((frame: StackFrame) => void) | undefined {
  const container = useContainer();
  const isProjectOpen = useAppStore(
    createProjectsStore,
    (state) => state.activeProjectId === projectId,
  );
  const isInWorkspace = usePathname().startsWith('/workspace/');

  const handleFramePress = useCallback(
    (frame: StackFrame) => {
      openStackFrame(container, frame).then(() => {
        if (!isInWorkspace) router.dismissTo(`/workspace/${projectId}`);
      }, showErrorToast);
    },
    [container, isInWorkspace, projectId],
  );
  return isProjectOpen ? handleFramePress : undefined;
}

async function openStackFrame(container: AppContainer, frame: StackFrame): Promise<void> {
  const { activePath, openFile } = container.get(createDocumentsStore).getState();
  const path = await container
    .get(createCompilerClient)
    .request(findFrameSourceRequest, { ...frame, activePath });
  if (path === null) {
    throw new AppError('SOURCE_NOT_IN_PROJECT', `No source file declares ${frame.className}`, {
      name: frame.fileName,
    });
  }
  container.get(createPanelStore).getState().revealEditor();
  await openFile(path, { line: frame.line, col: 1 });
}

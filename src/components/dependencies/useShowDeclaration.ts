import { useAppStore } from '@/hooks/useAppStore';
import type { BuildFileLocation } from '@/lib/build/buildModel';
import { createDocumentsStore } from '@/stores/documentsStore';
import { navigateBack } from '../ui/navigateBack';

/** Returns a function that goes back to the Workspace and opens a build file at a line. */
export function useShowDeclaration(): (location: BuildFileLocation) => void {
  const openFile = useAppStore(createDocumentsStore, (state) => state.openFile);
  return ({ path, line }) => {
    void openFile(path, { line, col: 1 });
    navigateBack();
  };
}

import { Keyboard } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import type { TextPosition } from '@/lib/lsp/positions';
import { createDocumentsStore } from '@/stores/documentsStore';

/** Returns a function that opens a result, and hides the keyboard so that the editor is in view. */
export function useOpenMatch(): (path: string, position?: TextPosition) => void {
  const openFile = useAppStore(createDocumentsStore, (state) => state.openFile);
  return (path, position) => {
    Keyboard.dismiss();
    void openFile(path, position);
  };
}

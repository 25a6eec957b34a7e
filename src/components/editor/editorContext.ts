import { createContext, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { TouchController } from '@/lib/editor/touch/TouchController';
import type { EditorViewport } from '@/lib/editor/viewport/EditorViewport';

interface Editor {
  viewport: EditorViewport;
  touch: TouchController;
  isFocused: boolean;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires a CodeEditor ancestor');
  return editor;
}

/** Subscribes to the viewport and its document. Results of `selector` are compared shallowly. */
export function useViewportValue<Value>(selector: (viewport: EditorViewport) => Value): Value {
  const { viewport } = useEditor();
  const select = useShallow(selector);
  return useSyncExternalStore(viewport.subscribe, () => select(viewport));
}

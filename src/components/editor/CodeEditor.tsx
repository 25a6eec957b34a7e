import { useMemo, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useContainer } from '@/hooks/useContainer';
import { EDITING_SHORTCUT_NAMES, runKeyCommand } from '@/lib/editor/commands/keymap';
import { TouchController } from '@/lib/editor/touch/TouchController';
import type { Point } from '@/lib/editor/viewport/Geometry';
import { showErrorToast } from '../ui/toast';
import { copySelection, cutSelection, pasteClipboard } from './clipboard';
import type { CodeEditorProps, EditorAction } from './codeEditorProps';
import { EditorContext } from './editorContext';
import { EditorKeyRows } from './EditorKeyRows';
import { EditorMenu } from './EditorMenu';
import { FindBar } from './FindBar';
import { GoToLineDialog } from './GoToLineDialog';
import { HiddenInput } from './HiddenInput';
import { LineEditorDialog } from './LineEditorDialog';
import { Scrollbar } from './Scrollbar';
import { SelectionHandles } from './SelectionHandles';
import { SelectionMenu } from './SelectionMenu';
import { EditorSurface } from './surface/EditorSurface';
import { useStableCallback } from './useStableCallback';
import { useViewport } from './useViewport';

const SHORTCUT_NAMES = [
  ...EDITING_SHORTCUT_NAMES,
  ...['Ctrl-c', 'Ctrl-x', 'Ctrl-v', 'Ctrl-f', 'Ctrl-g', 'Ctrl-s', 'Ctrl-Shift-f', 'Ctrl-Space'],
];

type Overlay = 'menu' | 'allActionsMenu' | 'goToLine' | 'lineEditor';

/** Shows and edits one document. It knows nothing of files, projects or the compiler. */
export function CodeEditor(props: CodeEditorProps): ReactNode {
  const { document, selectionMenuItems = [], moreMenuItems = [], children } = props;
  const commands = useContainer().services.textInputCommands;
  const { viewport, measurementView } = useViewport(document);
  const [touch] = useState(() => new TouchController(viewport));
  const [input, setInput] = useState<TextInput | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  /** Zero while the find bar is closed. Each request remounts it, which focuses its field. */
  const [findRequestCount, setFindRequestCount] = useState(0);
  const editor = useMemo(() => ({ viewport, touch, isFocused }), [viewport, touch, isFocused]);
  const actions = [...new Set([...selectionMenuItems, ...moreMenuItems])];
  const shortcutNames = useShallow(listShortcutNames)(actions);

  const focus = useStableCallback(() => input && commands.focus(input));
  const blur = useStableCallback(() => input && commands.blur(input));
  const openMenu = useStableCallback(() => setOverlay('menu'));
  const closeOverlay = (): void => setOverlay(null);
  useBackHandler(isFocused, blur);

  const keyHandlers: Partial<Record<string, () => unknown>> = {
    'Ctrl-c': () => copySelection(document).catch(showErrorToast),
    'Ctrl-x': () => cutSelection(document).catch(showErrorToast),
    'Ctrl-v': () => pasteClipboard(document).catch(showErrorToast),
    'Ctrl-f': () => setFindRequestCount(findRequestCount + 1),
    'Ctrl-g': () => setOverlay('goToLine'),
    'Ctrl-s': props.onSave,
    'Ctrl-Shift-f': props.onFind,
  };

  const pressKey = useStableCallback((keyName: string) => {
    if (props.onKey?.(keyName)) return;
    const handleKey =
      keyHandlers[keyName] ?? actions.find(({ shortcut }) => shortcut === keyName)?.onPress;
    if (handleKey) handleKey();
    else runKeyCommand(viewport, keyName);
  });

  const handleTap = useStableCallback((point: Point) => {
    const squiggles = touch.tap(point);
    focus();
    props.onTap?.(squiggles);
  });

  const handleFocusChange = useStableCallback((hasFocus: boolean) => {
    setIsFocused(hasFocus);
    if (hasFocus) props.onFocus?.();
    else props.onBlur?.();
  });

  const editLine = useStableCallback((line: number) => {
    document.revealPosition({ line, col: Infinity });
    setOverlay('lineEditor');
  });

  function closeFindBar(): void {
    focus();
    setFindRequestCount(0);
  }

  return (
    <EditorContext value={editor}>
      <View testID="code-editor" className="flex-1 bg-background">
        {findRequestCount > 0 && (
          <FindBar key={findRequestCount} document={document} onClose={closeFindBar} />
        )}
        <View className="flex-1 overflow-hidden">
          {measurementView}
          <HiddenInput
            document={document}
            input={input}
            shortcutNames={shortcutNames}
            onInputChange={setInput}
            onKey={pressKey}
            onFocusChange={handleFocusChange}
          />
          <EditorSurface viewport={viewport} onTap={handleTap} onEditLine={editLine} />
          <Scrollbar />
          <SelectionHandles />
          <SelectionMenu extraItems={selectionMenuItems} onKey={pressKey} />
          {children}
        </View>
        {isFocused && <EditorKeyRows onKey={pressKey} onOpenMenu={openMenu} onHide={blur} />}
      </View>
      {overlay === 'menu' && (
        <EditorMenu extraItems={moreMenuItems} onKey={pressKey} onDismiss={closeOverlay} />
      )}
      {overlay === 'allActionsMenu' && (
        <EditorMenu extraItems={actions} onKey={pressKey} onDismiss={closeOverlay} />
      )}
      {overlay === 'goToLine' && (
        <GoToLineDialog document={document} onJump={focus} onDismiss={closeOverlay} />
      )}
      {overlay === 'lineEditor' && (
        <LineEditorDialog
          document={document}
          onOpenMenu={() => setOverlay('allActionsMenu')}
          onDismiss={closeOverlay}
        />
      )}
    </EditorContext>
  );
}

function listShortcutNames(actions: EditorAction[]): string[] {
  return [...SHORTCUT_NAMES, ...actions.flatMap(({ shortcut }) => shortcut ?? [])];
}

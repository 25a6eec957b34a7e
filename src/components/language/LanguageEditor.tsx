import { useState, type ReactNode } from 'react';
import { useContainer } from '@/hooks/useContainer';
import type { Squiggle } from '@/lib/editor/squiggles';
import { createDiagnosticsStore } from '@/stores/diagnosticsStore';
import { CodeEditor } from '../editor/CodeEditor';
import type { CodeEditorProps } from '../editor/codeEditorProps';
import { useRunMenuItems } from '../processes/useRunMenuItems';
import { LanguageOverlay, type OverlayTarget } from './LanguageOverlay';
import { RenameSymbolDialog } from './RenameSymbolDialog';
import { TypingPopups, closeTypingPopups, handleCompletionKey } from './TypingPopups';
import { useLanguageMenuItems } from './useLanguageMenuItems';

/** The editor of the active tab, with the compiler's completion, diagnostics and navigation. */
export function LanguageEditor({ path, ...props }: CodeEditorProps & { path: string }): ReactNode {
  const { document } = props;
  const container = useContainer();
  const [overlay, setOverlay] = useState<OverlayTarget | null>(null);
  const [renamedSymbol, setRenamedSymbol] = useState<string | null>(null);
  const runItems = useRunMenuItems(path);
  const { symbolItems, fileItems } = useLanguageMenuItems({
    document,
    onShowOverlay: setOverlay,
    onRename: setRenamedSymbol,
  });

  function showTooltip(squiggles: Squiggle[]): void {
    if (squiggles.length === 0) return;
    const fileDiagnostics = container
      .get(createDiagnosticsStore)
      .getState()
      .getFileDiagnostics(path);
    setOverlay({
      kind: 'diagnostics',
      from: Math.min(...squiggles.map(({ from }) => from)),
      to: Math.max(...squiggles.map(({ to }) => to)),
      diagnostics: squiggles.map(({ id }) => fileDiagnostics[id]),
    });
  }

  function handleKey(keyName: string): boolean {
    if (keyName === 'Escape') {
      setOverlay(null);
      closeTypingPopups(container);
    }
    return handleCompletionKey(container, keyName);
  }

  function handleBlur(): void {
    closeTypingPopups(container);
    props.onBlur?.();
  }

  return (
    <CodeEditor
      {...props}
      selectionMenuItems={[...symbolItems, ...fileItems]}
      moreMenuItems={[...fileItems, ...runItems]}
      onKey={handleKey}
      onTap={showTooltip}
      onBlur={handleBlur}
    >
      {overlay ? (
        <LanguageOverlay target={overlay} document={document} onDismiss={() => setOverlay(null)} />
      ) : (
        <TypingPopups />
      )}
      {renamedSymbol !== null && (
        <RenameSymbolDialog name={renamedSymbol} onDismiss={() => setRenamedSymbol(null)} />
      )}
    </CodeEditor>
  );
}

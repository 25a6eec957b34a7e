import { useEffect, type ReactNode } from 'react';
import { useContainer } from '@/hooks/useContainer';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { createDocumentsStore, selectActiveTab } from '@/stores/documentsStore';
import { createPanelStore } from '@/stores/panelStore';
import { DiagnosticTooltip, type TooltipTarget } from './DiagnosticTooltip';
import { DocumentationPopup } from './DocumentationPopup';
import { OutlineSheet } from './OutlineSheet';
import { UsagesSheet } from './UsagesSheet';

export type OverlayTarget =
  | ({ kind: 'diagnostics' } & TooltipTarget)
  | { kind: 'documentation'; offset: number }
  | { kind: 'usages'; name: string }
  | { kind: 'outline' };

interface LanguageOverlayProps {
  target: OverlayTarget;
  document: EditorDocument;
  onDismiss: () => void;
}

/** A popup or sheet about the selection. An edit, a caret move, a tab switch or the panel dismisses it. */
export function LanguageOverlay({ target, document, onDismiss }: LanguageOverlayProps): ReactNode {
  const container = useContainer();
  const documentsStore = container.get(createDocumentsStore);
  const panelStore = container.get(createPanelStore);

  useEffect(
    () =>
      document.subscribe(({ docChanged, selection }) => {
        if (docChanged || selection) onDismiss();
      }),
    [document, onDismiss],
  );
  useEffect(
    () =>
      documentsStore.subscribe((state) => {
        if (selectActiveTab(state)?.document !== document) onDismiss();
      }),
    [documentsStore, document, onDismiss],
  );
  useEffect(
    () =>
      panelStore.subscribe((state, previousState) => {
        if (state.showCount > previousState.showCount) onDismiss();
      }),
    [panelStore, onDismiss],
  );

  switch (target.kind) {
    case 'diagnostics':
      return <DiagnosticTooltip key={target.from} {...target} onDismiss={onDismiss} />;
    case 'documentation':
      return <DocumentationPopup offset={target.offset} onDismiss={onDismiss} />;
    case 'usages':
      return <UsagesSheet name={target.name} onDismiss={onDismiss} />;
    case 'outline':
      return <OutlineSheet document={document} onDismiss={onDismiss} />;
  }
}

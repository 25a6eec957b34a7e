import type { Transaction } from '@codemirror/state';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { AppError } from '@/lib/errors';
import { toPosition } from '@/lib/lsp/positions';
import type { TextDocumentPositionParams } from '@/lib/lsp/types';
import { joinPath, toFileUri } from '@/lib/paths';
import type { AppContainer } from '../container';
import { createDocumentsStore, selectActiveTab } from '../documentsStore';
import { createProjectsStore, getActiveProject } from '../projectsStore';

/** The Java source in the active tab. */
export interface ActiveSource {
  document: EditorDocument;
  textDocument: { uri: string };
}

export function getFileUri(container: AppContainer, path: string): string {
  return toFileUri(joinPath(getActiveProject(container).rootPath, path));
}

/** Returns null unless the tooling server has the active tab's text. */
export function findActiveSource(container: AppContainer): ActiveSource | null {
  const documents = container.get(createDocumentsStore).getState();
  const tab = selectActiveTab(documents);
  if (!tab?.document || container.get(createProjectsStore).getState().activeProjectId === null)
    return null;
  if (tab.isLibrarySource) return { document: tab.document, textDocument: { uri: tab.path } };
  if (documents.getDocumentVersion(tab.path) === undefined) return null;
  return { document: tab.document, textDocument: { uri: getFileUri(container, tab.path) } };
}

export function getActiveSource(container: AppContainer): ActiveSource {
  const source = findActiveSource(container);
  if (!source) throw new AppError('CANCELLED', 'The active tab is not a Java source');
  return source;
}

/** Returns the request parameters for the start of the selection. */
export function getSelectionParams({
  document: { state },
  textDocument,
}: ActiveSource): TextDocumentPositionParams {
  return { textDocument, position: toPosition(state.doc, state.selection.main.from) };
}

interface ActiveDocumentListener {
  onSwitch: () => void;
  /** Receives each edit and caret move of the active document. */
  onTransaction: (transaction: Transaction) => void;
}

export function watchActiveDocument(
  container: AppContainer,
  listener: ActiveDocumentListener,
): void {
  const documentsStore = container.get(createDocumentsStore);
  let watchedDocument: EditorDocument | null = null;
  let unsubscribe: (() => void) | undefined;

  function followActiveTab(): void {
    const document = selectActiveTab(documentsStore.getState())?.document ?? null;
    if (document === watchedDocument) return;
    watchedDocument = document;
    unsubscribe?.();
    unsubscribe = document?.subscribe((transaction) => {
      if (transaction.docChanged || transaction.selection) listener.onTransaction(transaction);
    });
    listener.onSwitch();
  }

  followActiveTab();
  documentsStore.subscribe(followActiveTab);
  container.onDispose(listener.onSwitch);
}

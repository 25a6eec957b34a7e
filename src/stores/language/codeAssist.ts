import { isolateHistory } from '@codemirror/commands';
import type { Text } from '@codemirror/state';
import {
  codeActionRequest,
  documentationLinkRequest,
  formattingRequest,
  hoverRequest,
  type CodeAction,
  type SymbolDocumentation,
} from '@/api/tooling/language';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { AppError } from '@/lib/errors';
import { toOffsetEdit, toPosition } from '@/lib/lsp/positions';
import type { TextEdit } from '@/lib/lsp/types';
import { createCompilerClient } from '../compilerClient';
import type { AppContainer } from '../container';
import { createSettingsStore } from '../settingsStore';
import { createToolingClient } from '../toolingClient';
import { findActiveSource, getActiveSource, getSelectionParams } from './activeSource';

type QuickFix = CodeAction['data'] & { apply(): void };

/** The compiler's help with the source in the active tab. */
interface CodeAssist {
  /** Documents the symbol that `link` names or, without it, the one at the selection. */
  fetchDocumentation(link?: string): Promise<SymbolDocumentation | null>;
  fetchQuickFixes(from: number, to: number): Promise<QuickFix[]>;
  formatDocument(): Promise<void>;
}

export function createCodeAssist(container: AppContainer): CodeAssist {
  const tooling = container.get(createToolingClient);
  const compiler = container.get(createCompilerClient);

  function getFormattingOptions(): { tabSize: number } {
    return { tabSize: container.get(createSettingsStore).getState().settings.tabWidth };
  }

  return {
    async fetchDocumentation(link) {
      const source = getActiveSource(container);
      if (link !== undefined)
        return compiler.request(documentationLinkRequest, {
          textDocument: source.textDocument,
          link,
        });
      const hover = await compiler.request(hoverRequest, getSelectionParams(source));
      return hover?.documentation ?? null;
    },

    async fetchQuickFixes(from, to) {
      const source = findActiveSource(container);
      if (!source) return [];
      const { document, textDocument } = source;
      const text = document.state.doc;
      const range = { start: toPosition(text, from), end: toPosition(text, to) };
      const actions = await compiler.request(codeActionRequest, {
        textDocument,
        range,
        options: getFormattingOptions(),
      });
      return actions.map(({ data, edit }) => ({
        ...data,
        apply: () => applyEdits(document, text, Object.values(edit.changes).flat()),
      }));
    },

    async formatDocument() {
      const { document, textDocument } = getActiveSource(container);
      const text = document.state.doc;
      applyEdits(
        document,
        text,
        await tooling.request(formattingRequest, { textDocument, options: getFormattingOptions() }),
      );
    },
  };
}

/** Applies `edits`, which were computed for `expectedText`, as one undo step. */
function applyEdits(document: EditorDocument, expectedText: Text, edits: TextEdit[]): void {
  if (document.state.doc !== expectedText || document.state.readOnly) {
    throw new AppError(
      'DOCUMENT_CHANGED',
      'The document is read-only or no longer has expectedText',
    );
  }
  document.dispatch({
    changes: edits.map((edit) => toOffsetEdit(expectedText, edit)),
    annotations: isolateHistory.of('full'),
    userEvent: 'input.replace',
  });
}

import {
  definitionRequest,
  documentSymbolRequest,
  readSourceRequest,
  referencesRequest,
  type DocumentSymbol,
  type Reference,
} from '@/api/tooling/navigation';
import { AppError } from '@/lib/errors';
import type { FindMatch, MatchPreview } from '@/lib/find/findMatch';
import { toTextPosition, type TextPosition } from '@/lib/lsp/positions';
import { getProjectPath } from '@/lib/paths';
import { createCompilerClient } from '../compilerClient';
import type { AppContainer } from '../container';
import { createDocumentsStore } from '../documentsStore';
import { getActiveProject } from '../projectsStore';
import { createToolingClient } from '../toolingClient';
import { getActiveSource, getSelectionParams } from './activeSource';

/** At most this much of a line precedes a usage, so that the usage fits a phone's width. */
const PREVIEW_LEADING_LENGTH = 20;

export interface OutlineEntry extends Pick<DocumentSymbol, 'name' | 'detail' | 'kind'> {
  /** 0 for a top-level type. */
  depth: number;
  position: TextPosition;
}

/** Navigation from the source in the active tab. */
interface CodeNavigation {
  goToDefinition(): Promise<void>;
  findUsages(signal: AbortSignal): Promise<FindMatch[]>;
  fetchOutline(): Promise<OutlineEntry[]>;
}

export function createCodeNavigation(container: AppContainer): CodeNavigation {
  const tooling = container.get(createToolingClient);
  const compiler = container.get(createCompilerClient);
  const documents = container.get(createDocumentsStore).getState();

  return {
    async goToDefinition() {
      const [location] = await compiler.request(
        definitionRequest,
        getSelectionParams(getActiveSource(container)),
      );
      if (!location) throw new AppError('DEFINITION_NOT_FOUND', 'The server returned no location');

      const { uri, range } = location;
      const path = getProjectPath(getActiveProject(container).rootPath, uri);
      if (path !== null) return documents.openFile(path, toTextPosition(range.start));
      const source = await tooling.request(readSourceRequest, { uri });
      await documents.openReadOnlyDocument({ uri, ...source }, toTextPosition(range.start));
    },

    async findUsages(signal) {
      const { rootPath } = getActiveProject(container);
      const params = {
        ...getSelectionParams(getActiveSource(container)),
        context: { includeDeclaration: false },
      };
      const references = await compiler.request(referencesRequest, params, { signal });
      return references.flatMap((reference) => {
        const path = getProjectPath(rootPath, reference.uri);
        return path === null
          ? []
          : { path, ...toTextPosition(reference.range.start), preview: createPreview(reference) };
      });
    },

    async fetchOutline() {
      const { textDocument } = getActiveSource(container);
      return flattenSymbols(await tooling.request(documentSymbolRequest, { textDocument }), 0);
    },
  };
}

function createPreview({ lineText, range: { start, end } }: Reference): MatchPreview {
  const leadingText = lineText.slice(0, start.character).trimStart();
  const visibleLeadingText =
    leadingText.length > PREVIEW_LEADING_LENGTH
      ? `…${leadingText.slice(-PREVIEW_LEADING_LENGTH)}`
      : leadingText;
  return {
    text: visibleLeadingText + lineText.slice(start.character),
    matchStart: visibleLeadingText.length,
    matchEnd: visibleLeadingText.length + end.character - start.character,
  };
}

function flattenSymbols(symbols: DocumentSymbol[], depth: number): OutlineEntry[] {
  return symbols.flatMap(({ name, detail, kind, selectionRange, children }) => [
    { name, detail, kind, depth, position: toTextPosition(selectionRange.start) },
    ...flattenSymbols(children, depth + 1),
  ]);
}

import {
  documentSymbolRequest,
  prepareRenameRequest,
  renameRequest,
  type WorkspaceEdit,
} from '@/api/tooling/navigation';
import { AppError } from '@/lib/errors';
import { toOffsetEdit } from '@/lib/lsp/positions';
import type { TextDocumentPositionParams } from '@/lib/lsp/types';
import { getFileName, getParentPath, getProjectPath, joinPath } from '@/lib/paths';
import { followRename } from '@/lib/projects/followRename';
import { createCompilerClient } from './compilerClient';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { getActiveSource, getFileUri, getSelectionParams } from './language/activeSource';
import { createProjectsStore, getActiveProject } from './projectsStore';
import { createToolingClient } from './toolingClient';

interface Refactorings {
  /** Rejects if the selection is not on a symbol that can be renamed. */
  fetchSelectedSymbolName(): Promise<string>;
  /** Resolves with the number of files that changed. */
  renameSelectedSymbol(newName: string): Promise<number>;
  /** Renames the file and, across the project, the type that it is named after. */
  renameJavaFile(path: string, newTypeName: string): Promise<void>;
  /** Moves a file or directory. The project's main class and excluded files follow it. */
  renamePath(oldPath: string, newPath: string): Promise<void>;
  /** Applies the result of `fetchEdit`, and resolves with the number of files that changed. */
  applyRefactoring(fetchEdit: () => Promise<WorkspaceEdit>): Promise<number>;
}

export function createRefactorings(container: AppContainer): Refactorings {
  const tooling = container.get(createToolingClient);
  const compiler = container.get(createCompilerClient);
  const documents = container.get(createDocumentsStore).getState();

  function getPath(uri: string): string {
    const path = getProjectPath(getActiveProject(container).rootPath, uri);
    if (path === null) throw new AppError('CANCELLED', `uri ${uri} is not in the active project`);
    return path;
  }

  async function renamePath(oldPath: string, newPath: string): Promise<void> {
    await documents.renamePath(oldPath, newPath);
    const project = getActiveProject(container);
    await container
      .get(createProjectsStore)
      .getState()
      .updateProject(project.id, followRename(project, oldPath, newPath));
  }

  /** Applies every change or, if one fails, restores the text of the files that it has edited. */
  async function applyWorkspaceEdit({ documentChanges }: WorkspaceEdit): Promise<number> {
    const originalTexts = new Map<string, string>();
    try {
      for (const change of documentChanges) {
        if ('kind' in change) {
          await renamePath(getPath(change.oldUri), getPath(change.newUri));
          continue;
        }
        const path = getPath(change.textDocument.uri);
        await documents.editFile(path, (text) => {
          originalTexts.set(path, text.toString());
          return change.edits.map((edit) => toOffsetEdit(text, edit));
        });
      }
    } catch (error) {
      await Promise.allSettled(
        [...originalTexts].map(([path, insert]) =>
          documents.editFile(path, (text) => ({ from: 0, to: text.length, insert })),
        ),
      );
      throw error;
    }
    return originalTexts.size;
  }

  function applyRefactoring(fetchEdit: () => Promise<WorkspaceEdit>): Promise<number> {
    // The edits' positions are valid only while no buffer changes.
    return documents.runReadOnly(async () => {
      await documents.saveAll();
      return applyWorkspaceEdit(await fetchEdit());
    });
  }

  function renameSymbol(params: TextDocumentPositionParams, newName: string): Promise<number> {
    return applyRefactoring(() => compiler.request(renameRequest, { ...params, newName }));
  }

  return {
    renamePath,
    applyRefactoring,

    async fetchSelectedSymbolName() {
      const params = getSelectionParams(getActiveSource(container));
      const { placeholder } = await compiler.request(prepareRenameRequest, params);
      return placeholder;
    },

    renameSelectedSymbol: async (newName) =>
      renameSymbol(getSelectionParams(getActiveSource(container)), newName),

    async renameJavaFile(path, newTypeName) {
      const textDocument = { uri: getFileUri(container, path) };
      const types = await tooling.request(documentSymbolRequest, { textDocument });
      const type = types.find(({ name }) => `${name}.java` === getFileName(path));
      if (type)
        await renameSymbol({ textDocument, position: type.selectionRange.start }, newTypeName);
      else await renamePath(path, joinPath(getParentPath(path), `${newTypeName}.java`));
    },
  };
}

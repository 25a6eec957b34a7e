import type { WorkspaceEdit } from '@/api/tooling/navigation';
import { packageReferencesRequest } from '@/api/tooling/search';
import { AppError } from '@/lib/errors';
import { listMoves } from '@/lib/files/entryNames';
import type { ProjectRoots } from '@/lib/files/projectRoots';
import { joinPath } from '@/lib/paths';
import type { AppContainer } from './container';
import { getFileUri } from './language/activeSource';
import { createProjectsStore, getActiveProject } from './projectsStore';
import { createRefactorings } from './refactorings';
import { createToolingClient } from './toolingClient';

/** Moves a package in every source root that has it, and updates the sources that name it. */
export async function renamePackage(
  container: AppContainer,
  roots: ProjectRoots,
  oldName: string,
  newName: string,
): Promise<void> {
  const { id, rootPath, mainClass } = getActiveProject(container);
  const pathExists = async (path: string): Promise<boolean> =>
    (await container.services.fileSystem.getFileEntry(joinPath(rootPath, path))) !== null;

  const directories: string[] = [];
  const moves: WorkspaceEdit['documentChanges'] = [];
  for (const root of roots.keys()) {
    const [sourcePath, targetPath] = [oldName, newName].map((name) =>
      joinPath(root, ...name.split('.')),
    );
    if (!(await pathExists(sourcePath))) continue;
    if (await pathExists(targetPath))
      throw new AppError('FILE_EXISTS', `targetPath ${targetPath} exists`, { name: targetPath });
    directories.push(sourcePath);
    for (const [from, to] of listMoves(sourcePath, targetPath)) {
      moves.push({
        kind: 'rename',
        oldUri: getFileUri(container, from),
        newUri: getFileUri(container, to),
      });
    }
  }

  await container.get(createRefactorings).applyRefactoring(async () => {
    const references = await container
      .get(createToolingClient)
      .request(packageReferencesRequest, { packageName: oldName, directories });
    const edits = references.map(({ uri, ranges }) => ({
      textDocument: { uri },
      edits: ranges.map((range) => ({ range, newText: newName })),
    }));
    return { documentChanges: [...edits, ...moves] };
  });
  if (mainClass?.startsWith(`${oldName}.`)) {
    await container
      .get(createProjectsStore)
      .getState()
      .updateProject(id, { mainClass: newName + mainClass.slice(oldName.length) });
  }
}

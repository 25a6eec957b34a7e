import type { PickedArchive } from '@/api/filePicker';
import type { RequestOptions } from '@/api/rpc/protocol';
import { createArchiveRequest, extractArchiveRequest } from '@/api/tooling/archive';
import { AppError } from '@/lib/errors';
import { getFileName, joinPath } from '@/lib/paths';
import { deriveProjectName } from '@/lib/projects/deriveProjectName';
import { validateProjectName } from '@/lib/projects/names';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { createProjectQueue } from './projectQueue';
import {
  listUsedNames,
  publishStagedProject,
  runInStagingDirectory,
  type StagingOptions,
} from './stagedProject';
import { createToolingClient } from './toolingClient';

/** `maxMegabytes` bounds both the archive and its extracted files. */
const ARCHIVE_LIMITS = { maxEntryCount: 50_000, maxMegabytes: 500 };

export interface NameChoice {
  /** The archive's own name. Absent if it is unknown. */
  takenName?: string;
  usedNames: string[];
}

interface ImportOptions extends StagingOptions {
  /** Called only when the archive's own name is unknown or taken. */
  chooseName: (choice: NameChoice) => Promise<string>;
}

export async function importProject(
  container: AppContainer,
  archive: PickedArchive,
  { chooseName, ...options }: ImportOptions,
): Promise<Project> {
  if (archive.size > ARCHIVE_LIMITS.maxMegabytes * 1024 * 1024) {
    const message = `size ${archive.size} exceeds maxMegabytes ${ARCHIVE_LIMITS.maxMegabytes}`;
    throw new AppError('ARCHIVE_TOO_LARGE', message, ARCHIVE_LIMITS);
  }
  return runInStagingDirectory(container, async (stagingDirectory) => {
    const archivePath = joinPath(stagingDirectory, 'archive.zip');
    const directory = joinPath(stagingDirectory, 'files');
    await archive.copyTo(archivePath);
    const { projectDirectory } = await container
      .get(createToolingClient)
      .request(extractArchiveRequest, { archivePath, directory, limits: ARCHIVE_LIMITS }, options);

    const wrapperName = projectDirectory === directory ? null : getFileName(projectDirectory);
    const sourceName = archive.name?.replace(/\.zip$/i, '') ?? wrapperName;
    const ownName = sourceName === null ? undefined : deriveProjectName(sourceName);
    const usedNames = await listUsedNames(container);
    const isUsable = ownName !== undefined && validateProjectName(ownName, usedNames) === null;
    const name = isUsable ? ownName : await chooseName({ takenName: ownName, usedNames });
    return publishStagedProject(container, projectDirectory, { name }, options);
  });
}

/** Saves the open files, and writes the project as a ZIP file where the user chooses. */
export async function exportProject(
  container: AppContainer,
  project: Project,
  options?: RequestOptions,
): Promise<{ fileName: string; fileCount: number }> {
  const tooling = container.get(createToolingClient);
  await container.get(createDocumentsStore).getState().saveAll();

  return runInStagingDirectory(container, async (stagingDirectory) => {
    const archivePath = joinPath(stagingDirectory, `${project.name}.zip`);
    const { fileCount } = await container
      .get(createProjectQueue)
      .enqueue(project.id, () =>
        tooling.request(
          createArchiveRequest,
          { archivePath, directory: project.rootPath },
          options,
        ),
      );
    return { fileName: await container.services.filePicker.saveArchive(archivePath), fileCount };
  });
}

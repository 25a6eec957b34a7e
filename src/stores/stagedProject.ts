import type { RequestOptions } from '@/api/rpc/protocol';
import { detectLayoutRequest } from '@/api/tooling/layout';
import { getOnlyBuildChoice, type BuildChoice } from '@/lib/build/layout';
import { createUuid } from '@/lib/createUuid';
import { AppError } from '@/lib/errors';
import { joinPath } from '@/lib/paths';
import { validateProjectName } from '@/lib/projects/names';
import type { Project, ProjectFields } from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createProjectsStore } from './projectsStore';
import { createToolingClient } from './toolingClient';

export interface StagingOptions extends RequestOptions {
  /** Called only when the build files are all in subdirectories. */
  chooseBuild: (choices: BuildChoice[]) => Promise<BuildChoice>;
}

/** Runs `task` with a new directory outside the projects, and deletes it however `task` ends. */
export async function runInStagingDirectory<Result>(
  container: AppContainer,
  task: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const { fileSystem, javaRuntime } = container.services;
  const stagingDirectory = joinPath(javaRuntime.directories.staging, createUuid());
  await fileSystem.createDirectory(stagingDirectory);
  try {
    return await task(stagingDirectory);
  } finally {
    await fileSystem.deleteTree(stagingDirectory);
  }
}

/** Returns the names in the projects directory, including any that another app has just added. */
export async function listUsedNames(container: AppContainer): Promise<string[]> {
  const { fileSystem, javaRuntime } = container.services;
  const entries = await fileSystem.listDirectory(javaRuntime.directories.projects);
  return entries.map(({ name }) => name);
}

export async function checkNameIsUnused(container: AppContainer, name: string): Promise<void> {
  if (validateProjectName(name, await listUsedNames(container)) === 'PROJECT_NAME_TAKEN') {
    throw new AppError('TARGET_EXISTS', `The projects directory has an entry ${name}`, { name });
  }
}

/** Turns a complete `directory` into a project with one rename, so no project is ever partial. */
export async function publishStagedProject(
  container: AppContainer,
  directory: string,
  fields: Omit<ProjectFields, 'buildType'>,
  { chooseBuild, signal }: StagingOptions,
): Promise<Project> {
  const { fileSystem, javaRuntime } = container.services;
  const layout = await container
    .get(createToolingClient)
    .request(detectLayoutRequest, { directory });
  const build = getOnlyBuildChoice(layout) ?? (await chooseBuild(layout.buildRoots));
  await checkNameIsUnused(container, fields.name);
  if (signal?.aborted) throw new AppError('CANCELLED', 'signal was aborted before the rename');
  await fileSystem.move(directory, joinPath(javaRuntime.directories.projects, fields.name));
  const { addProject } = container.get(createProjectsStore).getState();
  return addProject({ ...fields, ...build });
}

import path from 'node:path';
import { createToolingGitClient } from '@/api/tooling/git';
import type { Project } from '@/lib/projects/project';
import { createContainer, type AppContainer } from '@/stores/container';
import { createProjectsStore } from '@/stores/projectsStore';
import { startNodeRuntime } from '../../dev/services/nodeRuntime';
import { createStandIns } from '../../dev/services/standIns';
import { FakeFilePicker } from '../archive/FakeFilePicker';
import { registerCleanup } from './cleanup';
import { writeFiles, type FileContents } from './files';
import { createSimulatedTextInputCommands } from './simulatedTextInputCommands';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
export type TestContainer = AppContainer & { services: TestServices };

/** Starts a real supervisor on a temporary data directory. Other services are stand-ins. */
export async function createTestServices() {
  const { javaRuntime, fileSystem, dispose } = await startNodeRuntime();
  registerCleanup(dispose);
  return {
    javaRuntime,
    fileSystem,
    filePicker: new FakeFilePicker(),
    createGitClient: createToolingGitClient,
    textInputCommands: createSimulatedTextInputCommands(),
    ...createStandIns(),
  };
}

/** Pass an earlier container's `services` to simulate a relaunch of the app. */
export async function createTestContainer(services?: TestServices): Promise<TestContainer> {
  const container = createContainer(services ?? (await createTestServices()));
  registerCleanup(() => container.dispose());
  return container as TestContainer;
}

/** Writes `files` to a new project directory and records the project. */
export function addTestProject(
  container: AppContainer,
  files: FileContents,
  fields: Partial<Project> = {},
): Promise<Project> {
  const { name = 'sample', buildType = 'plain' } = fields;
  writeFiles(path.join(container.services.javaRuntime.directories.projects, name), files);
  return container
    .get(createProjectsStore)
    .getState()
    .addProject({ ...fields, name, buildType });
}

import type { Project } from '@/lib/projects/project';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createDiagnosticsStore } from '@/stores/diagnosticsStore';
import { createResolveStore } from '@/stores/resolveStore';
import type { FileContents } from './files';
import { GSON_VERSION, startMavenRepository } from './mavenRepository';
import { renderDependencies, renderPom } from './pom';
import { openRunnableProject, renderProgram, runProject, waitForExit } from './programs';
import { createTestServices } from './testContainer';

export const GSON = `com.google.code.gson:gson:${GSON_VERSION}`;
export const GSON_JAR_PATH = `com/google/code/gson/gson/${GSON_VERSION}/gson-${GSON_VERSION}.jar`;
export const GSON_POM = renderPom(renderDependencies(GSON));
/** Prints `[1]`. */
export const GSON_PROGRAM = renderProgram(
  'System.out.print(new com.google.gson.Gson().toJson(new int[] {1}));',
);

/** Opens a project in the stores, with an empty cache and a loopback repository. */
export async function openBuildProject(files: FileContents, fields: Partial<Project>) {
  const services = await createTestServices();
  const startServer = jest.spyOn(services.javaRuntime, 'startServer');
  const repository = await startMavenRepository(services.javaRuntime.directories.home);
  const { container, project } = await openRunnableProject(files, fields, services);
  const getBuild = container.get(createBuildModelStore).getState;
  await getBuild().getCurrentModel();

  return {
    container,
    project,
    repository,
    getBuild,
    getResolve: container.get(createResolveStore).getState,
    getDiagnostics: () => container.get(createDiagnosticsStore).getState().listDiagnostics(),
    killToolingServer: async () => (await startServer.mock.results[0].value).kill(),
    runToExit: async () => waitForExit(container, await runProject(container)),
  };
}

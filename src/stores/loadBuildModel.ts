import type { RequestOptions } from '@/api/rpc/protocol';
import { resolveMavenRequests, type ResolveMode } from '@/api/tooling/dependencies';
import { detectLayoutRequest } from '@/api/tooling/layout';
import { createBuildModel, type BuildModel } from '@/lib/build/buildModel';
import { createPlainModel } from '@/lib/build/layout';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createToolingClient } from './toolingClient';

interface LoadedBuild {
  model: BuildModel;
  /** The project-relative files whose content determines `model`. */
  inputPaths: string[];
}

/** Reads the saved build files of `project`, which must be open, and resolves its dependencies. */
export async function loadBuildModel(
  container: AppContainer,
  { buildType, buildRoot, rootPath }: Project,
  mode: ResolveMode,
  options?: RequestOptions,
): Promise<LoadedBuild> {
  const tooling = container.get(createToolingClient);
  const homeDirectory = container.services.javaRuntime.directories.home;

  if (buildType === 'maven') {
    const params = { homeDirectory, buildRoot };
    const { settings, resolution } = await tooling.request(
      resolveMavenRequests[mode],
      params,
      options,
    );
    return { model: createBuildModel(settings, resolution), inputPaths: settings.buildFilePaths };
  }
  const layout = await tooling.request(detectLayoutRequest, { directory: rootPath }, options);
  return { model: createPlainModel(rootPath, layout), inputPaths: [] };
}

import type { FileSystem } from '@/api/fileSystem';
import type { RequestOptions } from '@/api/rpc/protocol';
import {
  resolveMavenRequests,
  resolveModulesRequests,
  type ResolveMode,
} from '@/api/tooling/dependencies';
import { detectLayoutRequest } from '@/api/tooling/layout';
import { createBuildModel, type BuildModel } from '@/lib/build/buildModel';
import { createPlainModel } from '@/lib/build/layout';
import { hasErrorCode } from '@/lib/errors';
import type { ProjectFiles } from '@/lib/gradle/GradleBuild';
import { readGradleBuild } from '@/lib/gradle/readGradleBuild';
import { joinPath } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createToolingClient } from './toolingClient';

interface LoadedBuild {
  model: BuildModel;
  /** The project-relative files whose content or absence determines `model`. */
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
  const { fileSystem, javaRuntime } = container.services;
  const homeDirectory = javaRuntime.directories.home;

  switch (buildType) {
    case 'plain': {
      const layout = await tooling.request(detectLayoutRequest, { directory: rootPath }, options);
      return { model: createPlainModel(rootPath, layout), inputPaths: [] };
    }
    case 'maven': {
      const params = { homeDirectory, buildRoot };
      const { settings, resolution } = await tooling.request(
        resolveMavenRequests[mode],
        params,
        options,
      );
      return { model: createBuildModel(settings, resolution), inputPaths: settings.buildFilePaths };
    }
    case 'gradle': {
      const files = new RecordingFiles(fileSystem, rootPath);
      const { settings, modules } = await readGradleBuild(files, buildRoot);
      const params = { homeDirectory, modules };
      const resolution = await tooling.request(resolveModulesRequests[mode], params, options);
      return { model: createBuildModel(settings, resolution), inputPaths: [...files.readPaths] };
    }
  }
}

/** Records which files the Gradle reader asks for. */
class RecordingFiles implements ProjectFiles {
  readonly rootPath: string;
  readonly readPaths = new Set<string>();
  private readonly fileSystem: FileSystem;

  constructor(fileSystem: FileSystem, rootPath: string) {
    this.fileSystem = fileSystem;
    this.rootPath = rootPath;
  }

  async readText(path: string): Promise<string | null> {
    this.readPaths.add(path);
    try {
      return (await this.fileSystem.readTextFile(joinPath(this.rootPath, path))).text;
    } catch (error) {
      if (hasErrorCode(error, 'FILE_NOT_FOUND')) return null;
      throw error;
    }
  }

  async listFiles(directory: string): Promise<string[]> {
    const absolutePath = joinPath(this.rootPath, directory);
    const entry = await this.fileSystem.getFileEntry(absolutePath);
    if (entry?.kind !== 'dir' || entry.isSymbolicLink) return [];
    const paths: string[] = [];
    for (const { kind, name } of await this.fileSystem.listDirectory(absolutePath)) {
      const path = joinPath(directory, name);
      paths.push(...(kind === 'dir' ? await this.listFiles(path) : [path]));
    }
    return paths;
  }
}

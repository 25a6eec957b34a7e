import { getInnermostDirectory, joinPath } from '../paths';
import type { Project } from '../projects/project';
import type { BuildModel, BuildModule } from './buildModel';

export type BuildChoice = Pick<Project, 'buildType' | 'buildRoot'>;

/** The builds in a directory, and its layout as a plain project. Paths are relative to it. */
export interface ProjectLayout {
  /** The outermost directories that have a build file. */
  buildRoots: BuildChoice[];
  /** The directories whose sources compile apart, because they repeat a file such as `Main.java`. */
  moduleDirectories: string[];
  sourceRoots: string[];
  testSourceRoots: string[];
  resourceRoots: string[];
  libraryJars: string[];
  processorJars: string[];
}

export const PLAIN_BUILD: BuildChoice = { buildType: 'plain', buildRoot: '' };

/** Returns null when build files exist only in subdirectories, so that the user must choose. */
export function getOnlyBuildChoice({ buildRoots }: ProjectLayout): BuildChoice | null {
  if (buildRoots.length === 0) return PLAIN_BUILD;
  return buildRoots.find(({ buildRoot }) => buildRoot === '') ?? null;
}

export function createPlainModel(rootPath: string, layout: ProjectLayout): BuildModel {
  return {
    modules: ['', ...layout.moduleDirectories].map((directory) =>
      createPlainModule(rootPath, layout, directory),
    ),
    processorJars: layout.processorJars.map((jar) => joinPath(rootPath, jar)),
    dependencies: [],
    buildFilePaths: [],
    hasUnusedBuildFiles: layout.buildRoots.length > 0,
    excludedPaths: [],
    missingArtifacts: [],
    problems: [],
  };
}

/** Every module can use the sources and jars of the root module, whose `directory` is `''`. */
function createPlainModule(
  rootPath: string,
  layout: ProjectLayout,
  directory: string,
): BuildModule {
  const selectPaths = (paths: string[], moduleDirectory = directory): string[] =>
    paths.filter(
      (path) => getInnermostDirectory(layout.moduleDirectories, path) === moduleDirectory,
    );
  const moduleDependencies = directory === '' ? [] : [''];
  const classPath = [directory, ...moduleDependencies]
    .flatMap((moduleDirectory) => selectPaths(layout.libraryJars, moduleDirectory))
    .map((jar) => joinPath(rootPath, jar));
  return {
    directory,
    sourceRoots: selectPaths(layout.sourceRoots),
    resourceRoots: selectPaths(layout.resourceRoots),
    testSourceRoots: selectPaths(layout.testSourceRoots),
    testResourceRoots: selectPaths(layout.testSourceRoots),
    moduleDependencies,
    compileClassPath: classPath,
    runtimeClassPath: classPath,
    testClassPath: classPath,
    processorPath: [],
  };
}

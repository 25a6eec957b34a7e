import { joinPath } from '../paths';
import type { Project } from '../projects/project';
import type { BuildModel } from './buildModel';

export type BuildChoice = Pick<Project, 'buildType' | 'buildRoot'>;

/** The builds in a directory, and its layout as a plain project. Paths are relative to it. */
export interface ProjectLayout {
  /** The outermost directories that have a build file. */
  buildRoots: BuildChoice[];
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
  const classPath = layout.libraryJars.map((jar) => joinPath(rootPath, jar));
  return {
    modules: [
      {
        directory: '',
        sourceRoots: layout.sourceRoots,
        resourceRoots: layout.resourceRoots,
        testSourceRoots: layout.testSourceRoots,
        testResourceRoots: layout.testSourceRoots,
        moduleDependencies: [],
        compileClassPath: classPath,
        runtimeClassPath: classPath,
        testClassPath: classPath,
        processorPath: [],
      },
    ],
    processorJars: layout.processorJars.map((jar) => joinPath(rootPath, jar)),
    dependencies: [],
    buildFilePaths: [],
    hasUnusedBuildFiles: layout.buildRoots.length > 0,
    excludedPaths: [],
    missingArtifacts: [],
    problems: [],
  };
}

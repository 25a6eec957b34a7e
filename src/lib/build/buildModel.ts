export const DEPENDENCY_SCOPES = ['compile', 'provided', 'runtime', 'test'] as const;

export type DependencyScope = (typeof DEPENDENCY_SCOPES)[number];

/** A project-relative build file and a 1-based line in it. */
export interface BuildFileLocation {
  path: string;
  line: number;
}

/** A library that a build file declares, at the location of its declaration. */
export interface Dependency extends BuildFileLocation {
  groupId: string;
  artifactId: string;
  /** The selected version. Empty while the parent POM or BOM that sets it is missing. */
  version: string;
  scope: DependencyScope;
  /** True when the library and everything that it depends on are in the cache. */
  resolved: boolean;
  jarPath?: string;
}

/** Project-relative directories. A resource root may repeat a source root. */
export interface ModuleRoots {
  sourceRoots: string[];
  resourceRoots: string[];
  testSourceRoots: string[];
  testResourceRoots: string[];
}

/** A module as the compiler sees it. Class path entries are absolute. */
export interface BuildModule extends ModuleRoots {
  /** Project-relative, and the module's identifier. */
  directory: string;
  moduleDependencies: string[];
  compileClassPath: string[];
  runtimeClassPath: string[];
  /** Absent until the test dependencies are resolved. */
  testClassPath?: string[];
  processorPath: string[];
}

export interface BuildProblem extends BuildFileLocation {
  severity: 'error' | 'warning';
  code:
    | 'INVALID_BUILD_FILE'
    | 'MISSING_BUILD_FILE'
    | 'MISSING_VERSION'
    | 'MODULE_CYCLE'
    | 'OUTSIDE_PROJECT'
    | 'UNBALANCED_DELIMITER'
    | 'UNKNOWN_MODULE'
    | 'UNSUPPORTED_DECLARATION'
    | 'UNSUPPORTED_PLUGIN'
    | 'UNSUPPORTED_TASK';
  /** The name, source text or library message that the translated message includes. */
  detail: string;
}

/** An artifact that is not in the cache, at the declaration that requires it. */
export interface MissingArtifact extends BuildFileLocation {
  coordinates: string;
  isTestOnly: boolean;
}

/** What a project's build files say besides their dependencies. */
export interface BuildSettings {
  /** The build file of each module, the root's first. Empty for a plain project. */
  buildFilePaths: string[];
  /** True for a plain project that has build files nevertheless. */
  hasUnusedBuildFiles?: boolean;
  declaredLanguageLevel?: number;
  mainClass?: string;
  /** Source files that a build file leaves out. */
  excludedPaths: string[];
  problems: BuildProblem[];
}

/** A build's class paths, and what they lack. */
export interface Resolution {
  /** In build order. */
  modules: BuildModule[];
  dependencies: Dependency[];
  /** The jars whose annotation processors run once the user allows them. */
  processorJars: string[];
  missingArtifacts: MissingArtifact[];
  problems: BuildProblem[];
}

/** How a project is built, whatever its build type. */
export type BuildModel = BuildSettings & Resolution;

export function createBuildModel(settings: BuildSettings, resolution: Resolution): BuildModel {
  return { ...settings, ...resolution, problems: [...settings.problems, ...resolution.problems] };
}

import type { BuildFileLocation, DependencyScope, ModuleRoots } from './buildModel';

/** A dependency as a build file declares it. */
export interface DeclaredDependency extends BuildFileLocation {
  groupId: string;
  artifactId: string;
  /** A version, a Maven range, or empty when a platform provides it. */
  version: string;
  classifier: string;
  type: string;
  scope: DependencyScope;
  /** Each is `groupId:artifactId`, where either part may be `*`. */
  exclusions: string[];
  /** The absolute path of a jar that comes from no repository. */
  jarPath?: string;
}

/** The resolver's input for one module. */
export interface DeclaredModule {
  directory: string;
  buildFilePath: string;
  /** The `groupId:artifactId:version` by which other modules depend on this one. */
  coordinates: string;
  roots: ModuleRoots;
  dependencies: DeclaredDependency[];
  /** Constraints, whose versions are lower bounds. */
  managedDependencies: DeclaredDependency[];
  platforms: DeclaredDependency[];
  enforcedPlatforms: DeclaredDependency[];
  processors: DeclaredDependency[];
  /** Searched in order, before Maven Central. */
  repositories: { id: string; url: string }[];
}

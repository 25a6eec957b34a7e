import type { ModuleRoots } from '../build/buildModel';
import { formatLibrary, type Library } from '../build/coordinates';
import type { DeclaredDependency, DeclaredModule } from '../build/declaredModule';
import { joinPath } from '../paths';
import type { Value } from './expressions';

/** The version that a project or a local jar has in the dependency graph. */
export const LOCAL_VERSION = 'local';

/** What the scripts of a build have declared so far about one of its projects. */
export class GradleProject {
  /** Gradle's path, such as `:app`. Empty for the root project. */
  readonly path: string;
  readonly parent: GradleProject | null;
  readonly variables = new Map<string, Value>();
  readonly pluginVersions = new Map<string, string>();
  readonly appliedPlugins = new Set<string>();
  readonly appliedScripts = new Set<string>();
  readonly dependencies: DeclaredDependency[] = [];
  readonly enforcedPlatforms: DeclaredDependency[] = [];
  readonly processors: DeclaredDependency[] = [];
  /** Applied to every dependency. */
  readonly exclusions: string[] = [];
  readonly repositoryUrls = new Set<string>();
  /** Only the roots that a script has changed. */
  readonly customRoots: Partial<ModuleRoots> = {};
  constraints: DeclaredDependency[] = [];
  platforms: DeclaredDependency[] = [];
  /** Relative to the directory of the Cortado project. */
  directory: string;
  buildFilePath: string | null = null;
  languageLevel?: number;
  toolchainLevel?: number;
  mainClass?: string;

  constructor(path: string, directory: string, parent: GradleProject | null) {
    this.path = path;
    this.directory = directory;
    this.parent = parent;
  }

  findVariable(name: string): Value {
    return this.variables.has(name) ? this.variables.get(name) : this.parent?.findVariable(name);
  }

  findPluginVersion(pluginId: string): string | undefined {
    return this.pluginVersions.get(pluginId) ?? this.parent?.findPluginVersion(pluginId);
  }

  getRoots(): ModuleRoots {
    return {
      sourceRoots: [joinPath(this.directory, 'src/main/java')],
      resourceRoots: [joinPath(this.directory, 'src/main/resources')],
      testSourceRoots: [joinPath(this.directory, 'src/test/java')],
      testResourceRoots: [joinPath(this.directory, 'src/test/resources')],
      ...this.customRoots,
    };
  }

  /** Returns the coordinates that stand for this project in the dependency graph. */
  getLibrary(): Library {
    return { groupId: 'gradle.project', artifactId: `root${this.path.replaceAll(':', '.')}` };
  }

  toDeclaredModule(buildFilePath: string, roots: ModuleRoots): DeclaredModule {
    return {
      directory: this.directory,
      buildFilePath,
      coordinates: `${formatLibrary(this.getLibrary())}:${LOCAL_VERSION}`,
      roots,
      dependencies: this.dependencies.map((dependency) => ({
        ...dependency,
        exclusions: [...dependency.exclusions, ...this.exclusions],
      })),
      managedDependencies: this.constraints,
      platforms: this.platforms,
      enforcedPlatforms: this.enforcedPlatforms,
      processors: this.processors,
      repositories: Array.from(this.repositoryUrls, (url) => ({
        id: url.replace(/\W+/g, '-'),
        url,
      })),
    };
  }
}

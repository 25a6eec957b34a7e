import type { BuildProblem } from '../build/buildModel';
import { formatLibrary } from '../build/coordinates';
import type { DeclaredDependency } from '../build/declaredModule';
import { joinPath } from '../paths';
import { GradleProject } from './GradleProject';

/** The files of a Cortado project. Paths are relative to the absolute `rootPath`. */
export interface ProjectFiles {
  rootPath: string;
  /** Returns null if there is no such file. */
  readText(path: string): Promise<string | null>;
  /** Returns the paths of all files below `directory`, which need not exist. */
  listFiles(directory: string): Promise<string[]>;
}

/** The projects of a Gradle build, and the problems found so far in its scripts. */
export class GradleBuild {
  readonly files: ProjectFiles;
  readonly rootProject: GradleProject;
  /** Each project follows its parent. */
  readonly projects: GradleProject[];
  /** The directories of the builds that hold convention plugins. */
  readonly pluginDirectories: string[];
  private readonly problemsByKey = new Map<string, BuildProblem>();

  constructor(files: ProjectFiles, buildRoot: string) {
    this.files = files;
    this.rootProject = new GradleProject('', buildRoot, null);
    this.projects = [this.rootProject];
    this.pluginDirectories = [joinPath(buildRoot, 'buildSrc')];
  }

  /** Returns the file's text with `\n` line breaks, or null if there is no such file. */
  async readSource(path: string): Promise<string | null> {
    return (await this.files.readText(path))?.replace(/\r\n?/g, '\n') ?? null;
  }

  findProject(projectPath: string): GradleProject | undefined {
    const path = splitProjectPath(projectPath)
      .map((name) => `:${name}`)
      .join('');
    return this.projects.find((project) => project.path === path);
  }

  /** Adds the project and its missing ancestors, as Gradle's `include` does. */
  includeProject(projectPath: string): void {
    let parent = this.rootProject;
    for (const name of splitProjectPath(projectPath)) {
      const path = `${parent.path}:${name}`;
      const existing = this.findProject(path);
      parent = existing ?? new GradleProject(path, joinPath(parent.directory, name), parent);
      if (!existing) this.projects.push(parent);
    }
  }

  /** Gives each project the platforms and constraints of the projects that it depends on. */
  propagateVersionConstraints(): void {
    const projectsByLibrary = new Map(
      this.projects.map((project) => [formatLibrary(project.getLibrary()), project]),
    );
    const findTarget = (dependency: DeclaredDependency): GradleProject | undefined =>
      projectsByLibrary.get(formatLibrary(dependency));
    const visitedProjects = new Set<GradleProject>();

    function visitProject(project: GradleProject): void {
      if (visitedProjects.has(project)) return;
      visitedProjects.add(project);
      const targets = [...project.dependencies, ...project.platforms].flatMap(
        (dependency) => findTarget(dependency) ?? [],
      );
      targets.forEach(visitProject);
      const sources = [project, ...targets];
      project.constraints = [...new Set(sources.flatMap(({ constraints }) => constraints))];
      project.platforms = [...new Set(sources.flatMap(({ platforms }) => platforms))].filter(
        (platform) => !findTarget(platform),
      );
    }

    this.projects.forEach(visitProject);
  }

  /** A statement that applies to several projects reports its problem once. */
  addProblem(problem: BuildProblem): void {
    this.problemsByKey.set(JSON.stringify(problem), problem);
  }

  listProblems(): BuildProblem[] {
    return [...this.problemsByKey.values()];
  }
}

function splitProjectPath(projectPath: string): string[] {
  return projectPath.split(':').filter((name) => name !== '');
}

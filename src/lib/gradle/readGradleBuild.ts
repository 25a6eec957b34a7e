import type { BuildSettings, ModuleRoots } from '../build/buildModel';
import type { DeclaredModule } from '../build/declaredModule';
import { joinPath } from '../paths';
import { createDefaultRule, readScript, type Rule } from './Declaration';
import { Call } from './expressions';
import { GradleBuild, type ProjectFiles } from './GradleBuild';
import type { GradleProject } from './GradleProject';
import { parseProperties } from './properties';
import { dependencyRules } from './rules/dependencyRules';
import { javaRules } from './rules/javaRules';
import { JAVA_PLUGINS, pluginRules } from './rules/pluginRules';
import { projectRules } from './rules/projectRules';
import { repositoryRules } from './rules/repositoryRules';
import { readVersionCatalog, settingsRules } from './rules/settingsRules';
import { taskRules } from './rules/taskRules';
import { variableRules } from './rules/variableRules';

const COMMON_RULES = [
  createDefaultRule(/^import$/),
  ...pluginRules,
  ...repositoryRules,
  ...variableRules,
];
const SETTINGS_RULES = [...settingsRules, ...COMMON_RULES];
const BUILD_RULES = [
  ...dependencyRules,
  ...javaRules,
  ...projectRules,
  ...taskRules,
  ...COMMON_RULES,
];
const NO_ROOTS: ModuleRoots = {
  sourceRoots: [],
  resourceRoots: [],
  testSourceRoots: [],
  testResourceRoots: [],
};

/** Reads the Gradle build in `buildRoot` without executing it. What it skips is in `problems`. */
export async function readGradleBuild(
  files: ProjectFiles,
  buildRoot: string,
): Promise<{ settings: BuildSettings; modules: DeclaredModule[] }> {
  const build = new GradleBuild(files, buildRoot);
  const { rootProject, projects } = build;
  await readProperties(build, rootProject);
  await readVersionCatalog(build, 'libs', joinPath(buildRoot, 'gradle/libs.versions.toml'));
  const settingsPath = await readEitherDsl(build, rootProject, 'settings', SETTINGS_RULES);
  for (const project of projects.slice(1)) {
    await readProperties(build, project);
    rootProject.variables.set(getProjectAccessor(project), new Call('project', [project.path]));
    rootProject.repositoryUrls.forEach((url) => project.repositoryUrls.add(url));
  }
  for (const project of projects) {
    project.buildFilePath = await readEitherDsl(build, project, 'build', BUILD_RULES);
  }
  build.propagateVersionConstraints();

  const rootScriptPath = rootProject.buildFilePath ?? settingsPath ?? reportMissingScript(build);
  const levels = projects.flatMap(
    (project) => project.languageLevel ?? project.toolchainLevel ?? [],
  );
  return {
    settings: {
      buildFilePaths: projects.flatMap((project) => project.buildFilePath ?? []),
      declaredLanguageLevel: levels.length > 0 ? Math.max(...levels) : undefined,
      mainClass: projects.find((project) => project.mainClass)?.mainClass,
      excludedPaths: [],
      problems: build.listProblems(),
    },
    modules: projects.map((project) =>
      project.toDeclaredModule(
        project.buildFilePath ?? rootScriptPath,
        isAggregator(build, project) ? NO_ROOTS : project.getRoots(),
      ),
    ),
  };
}

async function readProperties(build: GradleBuild, project: GradleProject): Promise<void> {
  const source = await build.readSource(joinPath(project.directory, 'gradle.properties'));
  parseProperties(source ?? '').forEach((value, name) => project.variables.set(name, value));
}

/** Returns the path of the script that exists, or null. Gradle prefers the Groovy one. */
async function readEitherDsl(
  build: GradleBuild,
  project: GradleProject,
  baseName: string,
  rules: Rule[],
): Promise<string | null> {
  for (const extension of ['.gradle', '.gradle.kts']) {
    const path = joinPath(project.directory, baseName + extension);
    if (await readScript(build, project, path, rules)) return path;
  }
  return null;
}

function reportMissingScript(build: GradleBuild): string {
  const path = joinPath(build.rootProject.directory, 'build.gradle');
  build.addProblem({ severity: 'error', code: 'MISSING_BUILD_FILE', detail: path, path, line: 1 });
  return path;
}

/** Returns the type-safe accessor of `project`: `projects.core.jsonApi` for `:core:json-api`. */
function getProjectAccessor({ path }: GradleProject): string {
  return `projects${path.replaceAll(':', '.').replace(/[-_](\w)/g, (_, letter: string) => letter.toUpperCase())}`;
}

function isAggregator({ projects }: GradleBuild, project: GradleProject): boolean {
  return (
    projects.some(({ parent }) => parent === project) &&
    !JAVA_PLUGINS.some((pluginId) => project.appliedPlugins.has(pluginId))
  );
}

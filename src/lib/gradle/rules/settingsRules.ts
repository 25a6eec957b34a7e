import { TomlError } from 'smol-toml';
import { createBlockRule, createDefaultRule, type Declaration, type Rule } from '../Declaration';
import { Call, matchStrings } from '../expressions';
import type { GradleBuild } from '../GradleBuild';
import { InvalidCatalogEntryError, parseVersionCatalog } from '../versionCatalog';

export const settingsRules: Rule[] = [
  createBlockRule(/^(pluginManagement|versionCatalogs(\.\w+)?)$/),
  createDefaultRule(/^(rootProject\.name|enableFeaturePreview|repositoriesMode)$/),
  // Plugins are never downloaded.
  { pattern: /^pluginManagement\.repositories$/, read: () => true },
  { pattern: /^dependencyResolutionManagement$/, read: (declaration) => declaration.readBlock('') },
  {
    pattern: /^include$/,
    read(declaration) {
      const projectPaths = matchStrings(declaration.getValues());
      if (!projectPaths || projectPaths.some((projectPath) => projectPath.includes('..')))
        return false;
      projectPaths.forEach((projectPath) => declaration.build.includeProject(projectPath));
      return true;
    },
  },
  {
    pattern: /^project\.projectDir$/,
    read(declaration) {
      const projectPath = declaration.getString(
        declaration.statement.segments[0].argumentNodes ?? [],
      );
      const project = projectPath && declaration.build.findProject(projectPath);
      const directory = getPath(declaration);
      if (!project || directory === null) return false;
      project.directory = directory;
      return true;
    },
  },
  {
    pattern: /^pluginManagement\.includeBuild$/,
    read(declaration) {
      const directory = getPath(declaration);
      if (directory !== null) declaration.build.pluginDirectories.push(directory);
      return directory !== null;
    },
  },
  {
    pattern: /^versionCatalogs\.(\w+)\.from$/,
    read(declaration, [, catalogName]) {
      const path = getPath(declaration);
      return path !== null && readVersionCatalog(declaration.build, catalogName, path);
    },
  },
];

/** Defines the accessors of the catalog at `path` under `name`. Returns false if it is absent. */
export async function readVersionCatalog(
  build: GradleBuild,
  name: string,
  path: string,
): Promise<boolean> {
  const source = await build.readSource(path);
  if (source === null) return false;
  try {
    for (const [accessor, value] of parseVersionCatalog(source)) {
      build.rootProject.variables.set(`${name}.${accessor}`, value);
    }
  } catch (error) {
    if (!(error instanceof TomlError || error instanceof InvalidCatalogEntryError)) throw error;
    const [detail] = error.message.split('\n');
    build.addProblem({
      severity: 'error',
      code: 'INVALID_BUILD_FILE',
      detail,
      path,
      line: error.line,
    });
  }
  return true;
}

function getPath(declaration: Declaration): string | null {
  const [value] = declaration.getValues();
  const path = value instanceof Call ? value.values[0] : value;
  return typeof path === 'string' ? declaration.resolvePath(path) : null;
}

import type { DependencyScope } from '../build/buildModel';
import type { DeclaredDependency } from '../build/declaredModule';
import { getFileName, joinPath } from '../paths';
import type { Declaration } from './Declaration';
import { Call, matchStrings, type Value } from './expressions';
import { LOCAL_VERSION } from './GradleProject';

const STRING_NOTATION = /^([\w.-]+):([\w.-]+)(?::([\w.+!,()[\]-]*)(?::([\w.-]*))?)?(?:@(\w+))?$/;
const ALL_JARS_PATTERN = /^(\*\*\/)?\*\.jar$/;

/** Returns the dependencies that `value` denotes, or null if it is not recognized. */
export async function parseNotation(
  declaration: Declaration,
  value: Value,
  scope: DependencyScope,
): Promise<DeclaredDependency[] | null> {
  if (!(value instanceof Call)) {
    const dependency = parseCoordinateNotation(declaration, value, scope);
    return dependency && [dependency];
  }
  if (value.name === 'project') return parseProjectNotation(declaration, value.values, scope);
  const jarPaths = await listJarPaths(declaration, value);
  return jarPaths && jarPaths.map((path) => createJarDependency(declaration, path, scope));
}

/** Parses `group:name:version:classifier@type`, or the map of the same parts. */
export function parseCoordinateNotation(
  { location }: Declaration,
  value: Value,
  scope: DependencyScope,
): DeclaredDependency | null {
  const notation = value instanceof Map ? formatMapNotation(value) : value;
  const match = typeof notation === 'string' && STRING_NOTATION.exec(notation.replace(/\s/g, ''));
  if (!match) return null;
  const [, groupId, artifactId, version = '', classifier = '', type] = match;
  return {
    groupId,
    artifactId,
    version: toMavenVersion(version),
    classifier,
    type: type ?? 'jar',
    scope,
    // An explicit type makes the notation artifact-only.
    exclusions: type ? ['*:*'] : [],
    ...location,
  };
}

/** Converts a dynamic version to a Maven range, and a strict one to its preferred version. */
export function toMavenVersion(version: string): string {
  if (version === '+' || version.startsWith('latest.')) return '(,)';
  return version
    .replace(/^.*!!(?=.)|!!$/, '')
    .replace(/^(.+?)\.?\+$/, '[$1.*]')
    .replace(/^\]/, '(')
    .replace(/\[$/, ')');
}

function formatMapNotation(map: Map<string, Value>): string | undefined {
  const keys = ['group', 'name', 'version', 'classifier'];
  if ([...map.keys()].some((key) => key !== 'ext' && !keys.includes(key))) return undefined;
  const parts = matchStrings([...keys, 'ext'].map((key) => (map.has(key) ? map.get(key) : '')));
  const type = parts?.pop();
  return parts?.join(':').concat(type ? `@${type}` : '');
}

function parseProjectNotation(
  declaration: Declaration,
  values: Value[],
  scope: DependencyScope,
): DeclaredDependency[] | null {
  const [first] = values;
  const projectPath = first instanceof Map && first.size === 1 ? first.get('path') : first;
  if (typeof projectPath !== 'string' || values.length > 1) return null;
  const { build, project } = declaration;
  const target = build.findProject(
    projectPath.startsWith(':') ? projectPath : `${project.path}:${projectPath}`,
  );
  if (!target) {
    declaration.reportProblem('error', 'UNKNOWN_MODULE', projectPath);
    return [];
  }
  const { groupId, artifactId } = target.getLibrary();
  return [createLocalDependency(declaration, groupId, artifactId, scope)];
}

async function listJarPaths(
  declaration: Declaration,
  { name, values }: Call,
): Promise<string[] | null> {
  if (name === 'fileTree') return listFileTreeJars(declaration, values);
  const paths =
    name === 'files'
      ? matchStrings(values)?.map((path) => declaration.resolvePath(path) ?? '')
      : null;
  return paths?.every((path) => path.endsWith('.jar')) ? paths : null;
}

/** Understands a tree that includes either all of its files or all of its jars. */
async function listFileTreeJars(
  declaration: Declaration,
  [first]: Value[],
): Promise<string[] | null> {
  const options = first instanceof Map ? Object.fromEntries(first) : { dir: first };
  const {
    dir,
    includes = '**/*.jar',
    include = includes,
    ...otherOptions
  } = options as Record<string, Value>;
  const directory = typeof dir === 'string' ? declaration.resolvePath(dir) : null;
  const patterns = matchStrings([include]);
  if (directory === null || Object.keys(otherOptions).length > 0) return null;
  if (!patterns?.every((pattern) => ALL_JARS_PATTERN.test(pattern))) return null;

  const isRecursive = patterns.some((pattern) => pattern.startsWith('**'));
  return (await declaration.build.files.listFiles(directory))
    .filter((path) => path.endsWith('.jar'))
    .filter((path) => isRecursive || path === joinPath(directory, getFileName(path)))
    .sort();
}

function createJarDependency(
  declaration: Declaration,
  path: string,
  scope: DependencyScope,
): DeclaredDependency {
  const directoryNames = path.split('/').slice(0, -1);
  return {
    ...createLocalDependency(declaration, directoryNames.join('.'), getFileName(path), scope),
    jarPath: joinPath(declaration.build.files.rootPath, path),
  };
}

function createLocalDependency(
  { location }: Declaration,
  groupId: string,
  artifactId: string,
  scope: DependencyScope,
): DeclaredDependency {
  return {
    groupId,
    artifactId,
    version: LOCAL_VERSION,
    classifier: '',
    type: 'jar',
    scope,
    exclusions: [],
    ...location,
  };
}

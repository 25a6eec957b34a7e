import type { DependencyScope } from '../../build/buildModel';
import { formatLibrary } from '../../build/coordinates';
import type { DeclaredDependency } from '../../build/declaredModule';
import { createBlockRule, type Declaration, type Rule } from '../Declaration';
import { Call, flattenValues, matchStrings, type Value } from '../expressions';
import { parseCoordinateNotation, parseNotation, toMavenVersion } from '../notation';

const SCOPES_BY_CONFIGURATION = new Map<string, DependencyScope>([
  ['implementation', 'compile'],
  ['api', 'compile'],
  ['compile', 'compile'],
  ['compileOnly', 'provided'],
  ['compileOnlyApi', 'provided'],
  ['providedCompile', 'provided'],
  ['runtimeOnly', 'runtime'],
  ['runtime', 'runtime'],
  ['developmentOnly', 'runtime'],
  ['testImplementation', 'test'],
  ['testCompileOnly', 'test'],
  ['testRuntimeOnly', 'test'],
  ['testCompile', 'test'],
  ['testRuntime', 'test'],
  ['annotationProcessor', 'compile'],
  ['testAnnotationProcessor', 'compile'],
]);

export const dependencyRules: Rule[] = [
  createBlockRule(
    /^(dependencies(\.constraints)?|configurations(\.all|\.implementation)?|dependencyManagement(\.imports)?)$/,
  ),
  { pattern: /^dependencies(\.constraints)?\.(\w+)$/, read: readDependency },
  {
    pattern: /^configurations(\.all|\.implementation)?\.exclude$/,
    read(declaration) {
      const exclusion = parseExclusion(declaration.getValues());
      if (exclusion) declaration.project.exclusions.push(exclusion);
      return exclusion !== null;
    },
  },
  {
    pattern: /^dependencyManagement\.imports\.mavenBom$/,
    read(declaration) {
      const bom = parseCoordinateNotation(declaration, declaration.getValues()[0], 'compile');
      if (bom) declaration.project.enforcedPlatforms.push(bom);
      return bom !== null;
    },
  },
];

async function readDependency(
  declaration: Declaration,
  [, constraintsBlock, configuration]: RegExpExecArray,
): Promise<boolean> {
  const { project, statement } = declaration;
  const scope = SCOPES_BY_CONFIGURATION.get(configuration);
  const values = listNotations(declaration);
  const hasUnreadNodes = statement.segments.at(-1)?.argumentNodes && statement.rest.length > 0;
  if (!scope || hasUnreadNodes) return false;

  function getTargetList(value: Value): DeclaredDependency[] {
    if (isPlatform(value))
      return value.name === 'platform' ? project.platforms : project.enforcedPlatforms;
    if (constraintsBlock) return project.constraints;
    return /annotationProcessor/i.test(configuration) ? project.processors : project.dependencies;
  }

  let isRecognized = true;
  for (const value of values) {
    const dependencies = await parseNotation(
      declaration,
      isPlatform(value) ? value.values[0] : value,
      scope,
    );
    isRecognized &&= dependencies !== null;
    for (const dependency of dependencies ?? []) {
      applyOptions(declaration, dependency);
      if (isPlatform(value) && dependency.version === '') {
        declaration.reportProblem('error', 'MISSING_VERSION', formatLibrary(dependency));
      } else {
        getTargetList(value).push(dependency);
      }
    }
  }
  return isRecognized;
}

/** Kotlin also takes the parts of one notation as separate arguments: `api("group", "name", "1.0")`. */
function listNotations(declaration: Declaration): Value[] {
  const values = flattenValues(declaration.getValues());
  const parts = matchStrings(values);
  return parts?.every((part) => !part.includes(':')) ? [parts.join(':')] : values;
}

function isPlatform(value: Value): value is Call {
  return value instanceof Call && ['platform', 'enforcedPlatform'].includes(value.name);
}

/** Applies the block that follows a dependency's notation. */
function applyOptions(declaration: Declaration, dependency: DeclaredDependency): void {
  for (const option of declaration.listChildren('')) {
    const text = option.getString();
    const exclusion = option.name === 'exclude' ? parseExclusion(option.getValues()) : null;
    if (exclusion) {
      dependency.exclusions.push(exclusion);
    } else if (/^(transitive|isTransitive)$/.test(option.name) && text !== null) {
      if (text === 'false') dependency.exclusions.push('*:*');
    } else if (/^(strictly|require|prefer)$/.test(option.name) && text !== null) {
      dependency.version = toMavenVersion(text);
    } else if (option.name === 'version' && option.statement.block) {
      applyOptions(option, dependency);
    } else if (option.name !== 'because') {
      option.reportUnsupported();
    }
  }
}

function parseExclusion(values: Value[]): string | null {
  const [first] = values;
  const parts =
    first instanceof Map
      ? ['group', 'module'].map((key) => (first.has(key) ? first.get(key) : '*'))
      : [first, ...values.slice(1), '*'].slice(0, 2);
  return matchStrings(parts)?.join(':') ?? null;
}

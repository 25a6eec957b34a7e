import { joinPath } from '../../paths';
import { createBlockRule, type Declaration, type Rule } from '../Declaration';
import { parseCoordinateNotation } from '../notation';
import type { SyntaxNode } from '../syntaxTree';

const SPRING_BOOT = 'org.springframework.boot';
const SPRING_DEPENDENCY_MANAGEMENT = 'io.spring.dependency-management';

export const JAVA_PLUGINS = ['java', 'java-library', 'application'];

/** Plugins that Cortado implements, or that have no part in compiling and running. */
const SUPPORTED_PLUGINS = [
  ...JAVA_PLUGINS,
  'base',
  'eclipse',
  'idea',
  'java-platform',
  'org.gradle.toolchains.foojay-resolver-convention',
  SPRING_BOOT,
  SPRING_DEPENDENCY_MANAGEMENT,
];

export const pluginRules: Rule[] = [
  createBlockRule(/^(pluginManagement\.)?plugins$/),
  { pattern: /^(pluginManagement\.)?plugins\.([\w-]+)$/, read: readPluginRequest },
  { pattern: /^apply$/, read: readApply },
];

/** Reads `id "name" version "1.0" apply false`, `alias(libs.plugins.name)` or a core plugin's name. */
async function readPluginRequest(
  declaration: Declaration,
  [, managementBlock, keyword]: RegExpExecArray,
): Promise<boolean> {
  const { segments, rest } = declaration.statement;
  const idNodes = segments[0].argumentNodes ?? (keyword === 'id' ? rest.slice(0, 1) : rest);
  const request =
    keyword === 'id' || keyword === 'alias' ? declaration.getString(idNodes) : keyword;
  if (request === null) return false;

  const [pluginId, catalogVersion] = request.split(':');
  const version = catalogVersion || declaration.getString(getClause(rest, 'version'));
  if (version) declaration.project.pluginVersions.set(pluginId, version);
  if (!managementBlock && declaration.getString(getClause(rest, 'apply')) !== 'false') {
    await applyPlugin(declaration, pluginId);
  }
  return true;
}

function getClause(nodes: SyntaxNode[], keyword: string): SyntaxNode[] {
  const index = nodes.findIndex(({ text }) => text === keyword);
  return index === -1 ? [] : nodes.slice(index + 1, index + 2);
}

async function readApply(declaration: Declaration): Promise<boolean> {
  const [options] = declaration.getValues();
  if (!(options instanceof Map)) return false;
  const { plugin, from } = Object.fromEntries(options);
  if (typeof plugin === 'string') {
    await applyPlugin(declaration, plugin);
    return true;
  }
  const scriptPath = typeof from === 'string' ? declaration.resolvePath(from) : null;
  return scriptPath !== null && declaration.readScript(scriptPath);
}

async function applyPlugin(declaration: Declaration, pluginId: string): Promise<void> {
  declaration.project.appliedPlugins.add(pluginId);
  if (pluginId === SPRING_BOOT || pluginId === SPRING_DEPENDENCY_MANAGEMENT)
    importSpringBootBom(declaration);
  if (
    !SUPPORTED_PLUGINS.includes(pluginId) &&
    !(await readConventionPlugin(declaration, pluginId))
  ) {
    declaration.reportProblem('warning', 'UNSUPPORTED_PLUGIN', pluginId);
  }
}

/** The two Spring plugins together import the BOM of Spring Boot's version. */
function importSpringBootBom(declaration: Declaration): void {
  const { project } = declaration;
  const version = project.findPluginVersion(SPRING_BOOT);
  const hasBoth =
    project.appliedPlugins.has(SPRING_BOOT) &&
    project.appliedPlugins.has(SPRING_DEPENDENCY_MANAGEMENT);
  const bom =
    version &&
    hasBoth &&
    parseCoordinateNotation(
      declaration,
      `${SPRING_BOOT}:spring-boot-dependencies:${version}`,
      'compile',
    );
  if (bom) project.enforcedPlatforms.push(bom);
}

async function readConventionPlugin(declaration: Declaration, pluginId: string): Promise<boolean> {
  if (!/^[\w.-]+$/.test(pluginId)) return false;
  for (const directory of declaration.build.pluginDirectories) {
    for (const script of [`kotlin/${pluginId}.gradle.kts`, `groovy/${pluginId}.gradle`]) {
      if (await declaration.readScript(joinPath(directory, 'src/main', script))) return true;
    }
  }
  return false;
}

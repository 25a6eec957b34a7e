import type { ModuleRoots } from '../../build/buildModel';
import { createBlockRule, createDefaultRule, type Declaration, type Rule } from '../Declaration';
import { Call, matchStrings } from '../expressions';

const ROOT_KEYS: Record<string, keyof ModuleRoots> = {
  'main.java': 'sourceRoots',
  'main.resources': 'resourceRoots',
  'test.java': 'testSourceRoots',
  'test.resources': 'testResourceRoots',
};
const COMPILE_TASK = String.raw`(?:tasks\.)?(?:compileJava|compileTestJava|JavaCompile)`;
const TEST_TASK = String.raw`(?:tasks\.)?[tT]est`;
const RUN_TASK = String.raw`(?:tasks\.)?run`;

/** Source sets, the language level, the main class, and the tasks that Cortado performs itself. */
export const javaRules: Rule[] = [
  createBlockRule(
    /^(java(\.toolchain)?|application|sourceSets(\.(main|test)(\.(java|resources))?)?)$/,
  ),
  createBlockRule(new RegExp(`^(tasks|${COMPILE_TASK}(\\.options)?|${TEST_TASK}|${RUN_TASK})$`)),
  createDefaultRule(
    new RegExp(`^(${TEST_TASK}\\.useJUnit(Platform)?|${RUN_TASK}\\.standardInput)$`),
  ),
  createDefaultRule(new RegExp(`^((java|${COMPILE_TASK})\\.)?targetCompatibility$`)),
  {
    pattern: new RegExp(`^${COMPILE_TASK}\\.options\\.encoding$`),
    read: (declaration) => /^utf-?8$/i.test(declaration.getString() ?? ''),
  },
  {
    pattern: /^sourceSets\.((?:main|test)\.(?:java|resources))\.(srcDirs?|setSrcDirs)$/,
    read: readSourceDirectories,
  },
  {
    pattern: new RegExp(
      `^((project|java|${COMPILE_TASK})\\.)?(sourceCompatibility|options\\.release)$`,
    ),
    read: (declaration) => readLevel(declaration, 'languageLevel'),
  },
  {
    pattern: /^java\.toolchain\.languageVersion$/,
    read: (declaration) => readLevel(declaration, 'toolchainLevel'),
  },
  {
    pattern: /^(application\.mainClass|(application\.|project\.)?mainClassName)$/,
    read(declaration) {
      declaration.project.mainClass = declaration.getString() ?? undefined;
      return declaration.project.mainClass !== undefined;
    },
  },
];

function readSourceDirectories(
  declaration: Declaration,
  [, directorySet, method]: RegExpExecArray,
): boolean {
  const { project, statement } = declaration;
  const values = declaration
    .getValues()
    .map((value) => (value instanceof Call && value.name === 'files' ? value.values : value));
  const directories = matchStrings(values)?.map((directory) => declaration.resolvePath(directory));
  if (!directories?.every((directory) => directory !== null)) return false;

  const key = ROOT_KEYS[directorySet];
  const isReplacement = statement.operator === '=' || method === 'setSrcDirs';
  const keptRoots = isReplacement ? [] : project.getRoots()[key];
  project.customRoots[key] = [...new Set([...keptRoots, ...directories])];
  return true;
}

function readLevel(
  declaration: Declaration,
  property: 'languageLevel' | 'toolchainLevel',
): boolean {
  const level = /^(?:1\.)?(\d{1,2})$/.exec(declaration.getString() ?? '');
  if (level) declaration.project[property] = Number(level[1]);
  return level !== null;
}

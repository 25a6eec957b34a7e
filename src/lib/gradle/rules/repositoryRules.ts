import { joinPath, toFileUri } from '../../paths';
import { createBlockRule, createDefaultRule, type Declaration, type Rule } from '../Declaration';

const NAMED_REPOSITORY_URLS: Record<string, string> = {
  google: 'https://dl.google.com/dl/android/maven2/',
  gradlePluginPortal: 'https://plugins.gradle.org/m2',
};

/** Maven Central and the local repository are always searched. JCenter now redirects to Central. */
export const repositoryRules: Rule[] = [
  createDefaultRule(/^repositories\.(mavenCentral|mavenLocal|jcenter|maven\.name)$/),
  {
    pattern: /^repositories\.(google|gradlePluginPortal)$/,
    read: (declaration, [, name]) => addRepository(declaration, NAMED_REPOSITORY_URLS[name]),
  },
  {
    pattern: /^repositories\.maven(\.url|\.setUrl)?$/,
    read(declaration) {
      const [value] = declaration.getValues();
      const location = value instanceof Map ? value.get('url') : value;
      return typeof location === 'string' && addRepository(declaration, location);
    },
  },
  createBlockRule(/^repositories(\.maven)?$/),
];

/** Returns false if `location` is unusable, or if the declaration has a block that is still unread. */
function addRepository(declaration: Declaration, location: string): boolean {
  const url = /^\w+:/.test(location) ? location : getDirectoryUrl(declaration, location);
  if (url !== null) declaration.project.repositoryUrls.add(url);
  return url !== null && !declaration.statement.block;
}

function getDirectoryUrl(declaration: Declaration, directory: string): string | null {
  const path = declaration.resolvePath(directory);
  return path === null ? null : toFileUri(joinPath(declaration.build.files.rootPath, path));
}

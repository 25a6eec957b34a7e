import type { DependencyScope } from './buildModel';

export interface Library {
  groupId: string;
  artifactId: string;
}

export interface LibraryVersion extends Library {
  version: string;
}

export interface NewDependency extends LibraryVersion {
  scope: DependencyScope;
}

/** None of these characters has a meaning in XML or in a Groovy or Kotlin string. */
const IDENTIFIER = String.raw`\w[\w.-]*`;
const VERSION = String.raw`\w[\w.+-]*`;
const COORDINATES = new RegExp(`^(${IDENTIFIER}):(${IDENTIFIER})(?::(${VERSION})?)?$`);
const PRERELEASE_QUALIFIER =
  /(^|[^a-z])(alpha|beta|milestone|preview|pre|rc|cr|ea|dev|snapshot|[abm](?=\d))([^a-z]|$)/i;

export function formatLibrary({ groupId, artifactId }: Library): string {
  return `${groupId}:${artifactId}`;
}

export function isSameLibrary(first: Library, second: Library): boolean {
  return formatLibrary(first) === formatLibrary(second);
}

/**
 * Parses `groupId:artifactId` with an optional `:version`, alone or in a pasted Gradle or Maven
 * declaration. The result's `version` is empty if `text` has none.
 */
export function parseCoordinates(text: string): LibraryVersion | null {
  const elementValues = ['groupId', 'artifactId', 'version'].map(
    (name) => new RegExp(`<${name}>([^<]*)<`).exec(text)?.[1] ?? '',
  );
  const quotedText = /["'‘“](.*?)["'’”]/.exec(text)?.[1];
  const notation = elementValues[0] === '' ? (quotedText ?? text) : elementValues.join(':');
  const match = COORDINATES.exec(notation.trim().replace(/\s*([:.])\s*/g, '$1'));
  return match && { groupId: match[1], artifactId: match[2], version: match[3] ?? '' };
}

/** Returns whether `library` can be written to a build file as it is. */
export function hasValidCoordinates(library: LibraryVersion): boolean {
  return library.version !== '' && COORDINATES.test(`${formatLibrary(library)}:${library.version}`);
}

export function isPrerelease(version: string): boolean {
  return PRERELEASE_QUALIFIER.test(version);
}

/**
 * Returns the highest stable version of `versions`, which are in descending order. Some early
 * releases are named after their date, such as commons-io 20030203.000550, and sort above all others.
 */
export function findLatestStableVersion(versions: string[]): string | undefined {
  const stableVersions = versions.filter((version) => !isPrerelease(version));
  return (
    stableVersions.find((version) => !/^200\d{5}/.test(version)) ?? stableVersions[0] ?? versions[0]
  );
}

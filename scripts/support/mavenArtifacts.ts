import { existsSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT, runCommand } from './commands';

export const DOWNLOAD_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/.cache/cortado');

/**
 * Returns the file for `groupId:artifactId:version:extension:classifier`. Maven downloads it, so
 * the workstation's mirrors and cache apply.
 */
export function fetchMavenArtifact(coordinates: string): string {
  const [, artifactId, version, extension, classifier] = coordinates.split(':');
  const file = path.join(DOWNLOAD_DIRECTORY, `${artifactId}-${version}-${classifier}.${extension}`);
  if (!existsSync(file)) {
    runCommand('mvn', [
      '--batch-mode',
      '--quiet',
      '--strict-checksums',
      'org.apache.maven.plugins:maven-dependency-plugin:3.9.0:copy',
      `-Dartifact=${coordinates}`,
      `-DoutputDirectory=${DOWNLOAD_DIRECTORY}`,
    ]);
  }
  return file;
}

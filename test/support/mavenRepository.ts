import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { homedir } from 'node:os';
import path from 'node:path';
import { startLoopbackServer } from '../../dev/loopbackServer';
import { registerCleanup } from './cleanup';
import { writeFiles } from './files';

export const LOCAL_REPOSITORY = path.join(homedir(), '.m2/repository');
const TOOLING_POM = readFileSync(path.join(__dirname, '../../tooling/pom.xml'), 'utf8');

/** Building the tooling server puts these versions in the workstation's local repository. */
export const GSON_VERSION = getToolingDependencyVersion('gson');
export const JUNIT_VERSION = getToolingDependencyVersion('junit-jupiter');

export const GSON_METADATA_PATH = 'com/google/code/gson/gson/maven-metadata.xml';

type Responder = (response: ServerResponse) => void;

export interface MavenRepository {
  /** The path of each request so far, such as `com/google/code/gson/gson/maven-metadata.xml`. */
  requestedPaths: string[];
  /** Content or responders by path, which take precedence over the local repository. */
  overrides: Map<string, string | Buffer | Responder>;
}

/**
 * Serves the workstation's local Maven repository on loopback, until the next `runCleanups`, and
 * makes it the mirror of every repository for JVMs whose `user.home` is `homeDirectory`.
 */
export async function startMavenRepository(homeDirectory: string): Promise<MavenRepository> {
  const repository: MavenRepository = { requestedPaths: [], overrides: new Map() };

  function findContent(resourcePath: string): string | Buffer | Responder | undefined {
    if (repository.overrides.has(resourcePath)) return repository.overrides.get(resourcePath);
    if (!resourcePath.endsWith('.sha1')) return readLocalResource(resourcePath);
    const content = findContent(resourcePath.slice(0, -'.sha1'.length));
    if (content === undefined || typeof content === 'function') return undefined;
    return createHash('sha1').update(content).digest('hex');
  }

  const { origin, close } = await startLoopbackServer((request, response) => {
    const resourcePath = new URL(request.url ?? '', 'http://localhost').pathname.slice(1);
    repository.requestedPaths.push(resourcePath);
    const content = findContent(resourcePath);
    if (typeof content === 'function') {
      content(response);
    } else {
      response.statusCode = content === undefined ? 404 : 200;
      response.end(content);
    }
  });
  registerCleanup(close);

  const mirror = `<mirror><id>loopback</id><mirrorOf>*</mirrorOf><url>${origin}</url></mirror>`;
  writeFiles(homeDirectory, {
    '.m2/settings.xml': `<settings><mirrors>${mirror}</mirrors></settings>`,
  });
  return repository;
}

export function renderMavenMetadata(versions: string[]): string {
  const elements = versions.map((version) => `<version>${version}</version>`).join('');
  return `<metadata><versioning><versions>${elements}</versions></versioning></metadata>`;
}

function readLocalResource(resourcePath: string): string | Buffer | undefined {
  const file = path.join(LOCAL_REPOSITORY, resourcePath);
  const directory = path.dirname(file);
  if (path.basename(file) === 'maven-metadata.xml' && existsSync(directory)) {
    const hasJar = (version: string) =>
      existsSync(path.join(directory, version, `${path.basename(directory)}-${version}.jar`));
    return renderMavenMetadata(readdirSync(directory).filter(hasJar));
  }
  return existsSync(file) && statSync(file).isFile() ? readFileSync(file) : undefined;
}

function getToolingDependencyVersion(artifactId: string): string {
  const match = new RegExp(`>${artifactId}</artifactId>\\s*<version>([^<]+)`).exec(TOOLING_POM);
  if (!match) throw new Error(`tooling/pom.xml has no dependency with artifactId ${artifactId}`);
  return match[1];
}

import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const INDEX_PATH = 'dists/stable/main/binary-aarch64/Packages';

const lockedPackageSchema = z.object({
  name: z.string(),
  version: z.string(),
  filename: z.string(),
  sha256: z.hash('sha256'),
});

type LockedPackage = z.infer<typeof lockedPackageSchema>;

export interface RepositoryOptions {
  /** The root of an APT repository. */
  repositoryUrl: string;
  lockFile: string;
  downloadDirectory: string;
}

/**
 * Returns the verified .deb file of each package. Versions and checksums come from `lockFile`,
 * which is first created from the repository's index if it is missing.
 */
export async function fetchPackages(
  packageNames: string[],
  options: RepositoryOptions,
): Promise<string[]> {
  if (!existsSync(options.lockFile)) {
    const packages = await resolvePackages(packageNames, options.repositoryUrl);
    writeFileSync(options.lockFile, `${JSON.stringify(packages, null, 2)}\n`);
  }
  const lockedPackages = z
    .array(lockedPackageSchema)
    .parse(JSON.parse(readFileSync(options.lockFile, 'utf8')));

  const files: string[] = [];
  for (const name of packageNames) {
    const lockedPackage = lockedPackages.find((candidate) => candidate.name === name);
    if (!lockedPackage)
      throw new Error(`${options.lockFile} lacks ${name}. Delete it to resolve again.`);
    files.push(await downloadPackage(lockedPackage, options));
  }
  return files;
}

async function resolvePackages(
  packageNames: string[],
  repositoryUrl: string,
): Promise<LockedPackage[]> {
  const index = await fetchFile(repositoryUrl, INDEX_PATH);
  if (!index) throw new Error(`${repositoryUrl} has no ${INDEX_PATH}.`);
  const stanzas = index
    .toString('utf8')
    .split('\n\n')
    .map(
      (stanza) =>
        new Map([...stanza.matchAll(/^(\S+): (.*)$/gm)].map(([, key, value]) => [key, value])),
    );

  return packageNames.map((name) => {
    const fields = stanzas.find((stanza) => stanza.get('Package') === name);
    if (!fields) throw new Error(`The index of ${repositoryUrl} does not list ${name}.`);
    return lockedPackageSchema.parse({
      name,
      version: fields.get('Version'),
      filename: fields.get('Filename'),
      sha256: fields.get('SHA256'),
    });
  });
}

async function downloadPackage(
  { filename, sha256 }: LockedPackage,
  options: RepositoryOptions,
): Promise<string> {
  const file = path.join(options.downloadDirectory, `${sha256}.deb`);
  if (existsSync(file) && computeSha256(readFileSync(file)) === sha256) return file;

  const content = await fetchFile(options.repositoryUrl, filename);
  if (!content) {
    throw new Error(
      `${options.repositoryUrl} no longer has ${filename}. Use a mirror that kept it, or delete ${options.lockFile} to take the current versions.`,
    );
  }
  const actualSha256 = computeSha256(content);
  if (actualSha256 !== sha256) {
    throw new Error(
      `${filename} has SHA-256 ${actualSha256}, but ${options.lockFile} expects ${sha256}.`,
    );
  }
  mkdirSync(options.downloadDirectory, { recursive: true });
  writeFileSync(file, content);
  return file;
}

/** Returns null if the repository has no such file. */
async function fetchFile(repositoryUrl: string, filePath: string): Promise<Buffer | null> {
  const url = `${repositoryUrl.replace(/\/$/, '')}/${filePath}`;
  // A server can close an idle connection while a large package is verified, just before its reuse.
  const response = await fetch(url, { headers: { connection: 'close' } }).catch((error: Error) => {
    throw new Error(`Cannot download ${url}: ${String(error.cause ?? error)}`);
  });
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`Cannot download ${url}: HTTP status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

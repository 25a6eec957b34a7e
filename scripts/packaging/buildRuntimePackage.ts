import { createHash } from 'node:crypto';
import {
  chmodSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getJdkCommand, runCommand } from '../support/commands';
import { extractDeb } from './extractDeb';
import { copyResolvingLinks, createZip, listFiles } from './fileTrees';
import { buildJdkImage } from './jdkImage';
import type { RuntimeTarget } from './runtimeTarget';

interface PackageInputs {
  target: RuntimeTarget;
  debFiles: string[];
  toolingJar: string;
  mavenHome: string;
}

/** Android installs a file as executable only if it is named like a library. */
const EXECUTABLE_NAMES = {
  'bin/java': 'libjavalauncher.so',
  'lib/jspawnhelper': 'libjspawnhelper.so',
};

/** Matches the part of an entry's name that selects a module's public packages. */
const API_SOURCE_PREFIX = /^[^/\n]+\/(java|javax|org|com\/sun\/net\/httpserver)\//gm;

/** Writes the `assets` and `jniLibs` that `ArchiveInstaller.java` installs to `outputDirectory`. */
export function buildRuntimePackage(inputs: PackageInputs, outputDirectory: string): void {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'cortado-package-'));
  const packageRoot = path.join(workDirectory, 'packages');
  const runtimeDirectory = path.join(workDirectory, 'runtime');
  const javaHome = path.join(runtimeDirectory, 'jdk');
  try {
    inputs.debFiles.forEach((debFile) => extractDeb(debFile, packageRoot));
    buildJdkImage(packageRoot, inputs.target, javaHome);
    pruneSources(path.join(javaHome, 'lib/src.zip'), path.join(workDirectory, 'sources'));
    copyResolvingLinks(inputs.toolingJar, path.join(runtimeDirectory, 'cortado-tooling.jar'));
    copyResolvingLinks(inputs.mavenHome, path.join(runtimeDirectory, 'maven'));

    rmSync(outputDirectory, { recursive: true, force: true });
    moveExecutables(javaHome, path.join(outputDirectory, 'jniLibs/arm64-v8a'));
    writeAssets(runtimeDirectory, path.join(outputDirectory, 'assets'));
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
}

/** Keeps the sources that hold the API's Javadoc, which are about a third of the archive. */
function pruneSources(sourceZip: string, workDirectory: string): void {
  const entries = runCommand(getJdkCommand('jar'), ['--list', '--file', sourceZip]);
  const prefixes = new Set(entries.match(API_SOURCE_PREFIX));
  if (!prefixes.has('java.base/java/')) throw new Error('src.zip has no sources for java.base.');

  mkdirSync(workDirectory);
  runCommand(getJdkCommand('jar'), ['--extract', '--file', sourceZip, ...prefixes], workDirectory);
  rmSync(sourceZip);
  createZip(workDirectory, sourceZip);
}

function moveExecutables(javaHome: string, libraryDirectory: string): void {
  for (const [executable, libraryName] of Object.entries(EXECUTABLE_NAMES)) {
    copyResolvingLinks(path.join(javaHome, executable), path.join(libraryDirectory, libraryName));
    chmodSync(path.join(libraryDirectory, libraryName), 0o755);
    rmSync(path.join(javaHome, executable));
  }
}

/** Writes the manifest last, because Gradle takes it as proof of a complete package. */
function writeAssets(runtimeDirectory: string, assetsDirectory: string): void {
  const archive = path.join(assetsDirectory, 'runtime.zip');
  createZip(runtimeDirectory, archive);
  const hash = createHash('sha256').update(readFileSync(archive)).digest('hex').slice(0, 16);
  const extractedBytes = listFiles(runtimeDirectory).reduce(
    (total, file) => total + statSync(path.join(runtimeDirectory, file)).size,
    0,
  );
  writeFileSync(
    path.join(assetsDirectory, 'runtime.properties'),
    `hash=${hash}\nextractedBytes=${extractedBytes}\n`,
  );
}

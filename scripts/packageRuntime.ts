/** Packages OpenJDK, Apache Maven and the tooling jar for the APK. See docs/android.md. */
import path from 'node:path';
import { buildRuntimePackage } from './packaging/buildRuntimePackage';
import { fetchPackages } from './packaging/packageRepository';
import { ANDROID_TARGET, TERMUX_REPOSITORY_URL } from './packaging/runtimeTarget';
import { REPOSITORY_ROOT, runCommand, runScript } from './support/commands';
import { DOWNLOAD_DIRECTORY, fetchMavenArtifact } from './support/mavenArtifacts';

const MAVEN_VERSION = '3.10.0';
const MODULE_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules/java-runtime');

/** Returns the home of the extracted distribution. */
function fetchMaven(): string {
  const archive = fetchMavenArtifact(`org.apache.maven:apache-maven:${MAVEN_VERSION}:tar.gz:bin`);
  runCommand('tar', ['-xf', archive], DOWNLOAD_DIRECTORY);
  return path.join(DOWNLOAD_DIRECTORY, `apache-maven-${MAVEN_VERSION}`);
}

runScript(async () => {
  console.log('Fetching OpenJDK and Apache Maven');
  const debFiles = await fetchPackages(ANDROID_TARGET.packageNames, {
    repositoryUrl: process.env.TERMUX_MIRROR_URL || TERMUX_REPOSITORY_URL,
    lockFile: path.join(MODULE_DIRECTORY, 'runtime.lock.json'),
    downloadDirectory: DOWNLOAD_DIRECTORY,
  });
  const mavenHome = fetchMaven();

  const outputDirectory = path.join(MODULE_DIRECTORY, 'android/packaged');
  console.log(`Packaging the runtime into ${path.relative(REPOSITORY_ROOT, outputDirectory)}`);
  const toolingJar = path.join(REPOSITORY_ROOT, 'tooling/target/cortado-tooling.jar');
  buildRuntimePackage({ target: ANDROID_TARGET, debFiles, toolingJar, mavenHome }, outputDirectory);
});

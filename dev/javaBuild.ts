import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT, runCommand } from '../scripts/support/commands';

export const TOOLING_JAR = path.join(REPOSITORY_ROOT, 'tooling/target/cortado-tooling.jar');
export const HOST_JAR = path.join(REPOSITORY_ROOT, 'dev/host/target/cortado-host.jar');

const JAVA_BUILDS = [
  { jar: TOOLING_JAR, script: 'build:tooling', inputs: ['tooling/pom.xml', 'tooling/src/main'] },
  {
    jar: HOST_JAR,
    script: 'build:host',
    inputs: ['dev/host/pom.xml', 'dev/host/src/main', 'modules/java-runtime/src/main'],
  },
];

/** Builds each jar that is missing or older than one of its inputs. */
export function buildOutdatedJars(): void {
  for (const { jar, script, inputs } of JAVA_BUILDS) {
    const inputMtimes = inputs.map((input) => getNewestMtime(path.join(REPOSITORY_ROOT, input)));
    if (existsSync(jar) && statSync(jar).mtimeMs > Math.max(...inputMtimes)) continue;

    console.log(`Building ${path.relative(REPOSITORY_ROOT, jar)}`);
    runCommand('npm', ['run', '--silent', script]);
  }
}

/** Includes directories, whose mtime changes when a file is deleted. */
function getNewestMtime(inputPath: string): number {
  const stats = statSync(inputPath);
  const children = stats.isDirectory() ? readdirSync(inputPath) : [];
  return Math.max(
    stats.mtimeMs,
    ...children.map((name) => getNewestMtime(path.join(inputPath, name))),
  );
}

import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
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
    const build = spawnSync('npm', ['run', '--silent', script], {
      cwd: REPOSITORY_ROOT,
      stdio: 'inherit',
    });
    if (build.status !== 0) throw new Error(`\`npm run ${script}\` failed.`);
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

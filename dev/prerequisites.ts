import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { getJdkCommand } from '../scripts/support/commands';

const MIN_JDK_VERSION = 17;

/** Throws an error whose message is one line that names the missing tool. */
export function checkPrerequisites(): void {
  const javac = getJdkCommand('javac');
  const { error, stdout, stderr } = spawnSync(javac, ['-version'], { encoding: 'utf8' });
  const version = error ? undefined : /javac (\d+)\S*/.exec(stdout + stderr);
  if (!version) {
    throw new Error(
      `Cortado needs a JDK, version ${MIN_JDK_VERSION} or later: ${javac} was not found.`,
    );
  }
  if (Number(version[1]) < MIN_JDK_VERSION) {
    throw new Error(
      `Cortado needs a JDK, version ${MIN_JDK_VERSION} or later: found ${version[0]}.`,
    );
  }

  const searchPath = (process.env.PATH ?? '').split(path.delimiter);
  if (!searchPath.some((directory) => existsSync(path.join(directory, 'mvn')))) {
    throw new Error('Cortado needs Maven: mvn was not found on PATH.');
  }
}

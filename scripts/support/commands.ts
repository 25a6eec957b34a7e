import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Returns the command's stdout. If it fails, throws an error that includes its output. */
export function runCommand(
  command: string,
  commandArguments: string[],
  workingDirectory = REPOSITORY_ROOT,
): string {
  const result = spawnSync(command, commandArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (result.error) throw result.error;
  if (result.status !== 0) {
    throw new Error(
      `${command} exited with ${result.signal ?? `code ${result.status}`}\n${result.stdout}${result.stderr}`,
    );
  }
  return result.stdout;
}

/** Chooses the JDK as Maven does: `JAVA_HOME` if it is set, and otherwise `PATH`. */
export function getJdkCommand(name: 'java' | 'javac' | 'jar'): string {
  return process.env.JAVA_HOME ? path.join(process.env.JAVA_HOME, 'bin', name) : name;
}

/** Runs a script's `main`, and reports a failure by its message alone. */
export function runScript(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(1);
    });
}

import { execFileSync } from 'node:child_process';

/** The workstation's own Git configuration could sign commits, run hooks or convert line endings. */
export const GIT_ENVIRONMENT = {
  ...process.env,
  GIT_CONFIG_GLOBAL: '/dev/null',
  GIT_CONFIG_NOSYSTEM: '1',
  GIT_AUTHOR_NAME: 'Sample',
  GIT_AUTHOR_EMAIL: 'sample@example.com',
  GIT_COMMITTER_NAME: 'Sample',
  GIT_COMMITTER_EMAIL: 'sample@example.com',
  LC_ALL: 'C',
};

/** Runs Git in `directory` and returns its output, without the final line break. */
export function runGit(directory: string, ...gitArguments: string[]): string {
  return execFileSync('git', gitArguments, {
    cwd: directory,
    env: GIT_ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trimEnd();
}

export function commitAll(directory: string, message: string): void {
  runGit(directory, 'add', '--all');
  runGit(directory, 'commit', '--message', message);
}

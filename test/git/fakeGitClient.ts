import path from 'node:path';
import type { GitClient } from '@/api/gitClient';
import type { ToolingClient } from '@/api/tooling/toolingClient';
import { createToolingGitClient } from '@/api/tooling/git';
import { AppError } from '@/lib/errors';
import { writeFiles } from '../support/files';
import { MAIN_FILE } from './remotes';

const ERROR_CODES = {
  offline: 'OFFLINE',
  'authentication failed': 'GIT_AUTHENTICATION_FAILED',
  'not found': 'GIT_REPOSITORY_NOT_FOUND',
  'target exists': 'TARGET_EXISTS',
  cancelled: 'CANCELLED',
};

export type CloneOutcome = 'success' | keyof typeof ERROR_CODES;

/** A `GitClient` whose clone reports progress, then waits for the test to choose its outcome. */
export function createFakeGit() {
  let resolveOutcome: (outcome: CloneOutcome) => void;

  const cloneRepository: GitClient['cloneRepository'] = async ({ url, directory }, options) => {
    const outcome = await new Promise<CloneOutcome>((resolve) => {
      resolveOutcome = resolve;
      options.signal?.addEventListener('abort', () => resolve('cancelled'));
      options.onProgress?.({ task: 'receivingObjects', completed: 1284, total: 2051 });
    });
    if (outcome !== 'success') {
      const details = { host: new URL(url).host, name: path.basename(url, '.git') };
      throw new AppError(ERROR_CODES[outcome], `The clone ended with ${outcome}`, details);
    }
    writeFiles(directory, MAIN_FILE);
    return { kind: 'branch', name: 'main' };
  };

  return {
    createGitClient: (tooling: ToolingClient): GitClient => ({
      ...createToolingGitClient(tooling),
      prepareClone: () => Promise.resolve(),
      cloneRepository,
    }),
    finishClone: (outcome: CloneOutcome) => resolveOutcome(outcome),
  };
}

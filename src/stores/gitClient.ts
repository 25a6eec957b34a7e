import { assertOnline } from '@/api/assertOnline';
import type { GitCredential } from '@/api/credentialStore';
import type { GitClient } from '@/api/gitClient';
import { AppError, hasErrorCode } from '@/lib/errors';
import { parseRemote } from '@/lib/git/remoteUrl';
import type { AppContainer } from './container';
import { createToolingClient } from './toolingClient';

export function createGitClient(container: AppContainer): GitClient {
  return container.services.createGitClient(container.get(createToolingClient));
}

/** Runs `transfer` with the credential saved for `remoteUrl`. Rejects with OFFLINE if need be. */
export async function runTransfer<Result>(
  container: AppContainer,
  remoteUrl: string,
  transfer: (savedCredential: GitCredential | null) => Promise<Result>,
): Promise<Result> {
  const { credentialStore, networkMonitor } = container.services;
  await assertOnline(networkMonitor);
  const remote = parseRemote(remoteUrl);
  try {
    return await transfer(remote && (await credentialStore.getCredential(remote.host)));
  } catch (error) {
    if (hasErrorCode(error, 'GIT_HOST_UNREACHABLE', 'GIT_CONNECTION_LOST')) {
      await assertOnline(networkMonitor);
    }
    if (hasErrorCode(error, 'GIT_AUTHENTICATION_FAILED') && !remote?.isConfidential) {
      throw new AppError('GIT_TOKEN_NEEDS_HTTPS', 'The remote requires a token over plain HTTP');
    }
    throw error;
  }
}

import type { FileDiff, GitRef, Head, RepositoryStatus } from '@/lib/git/repository';
import type { GitCredential } from '../credentialStore';
import type { BranchParams, CloneParams, CommitParams, GitClient } from '../gitClient';
import { defineRequest } from '../rpc/protocol';
import type { ToolingClient } from './toolingClient';

/** A download stops before it takes the storage that saving files needs. */
const RESERVED_STORAGE_BYTES = 50 * 1024 * 1024;

interface TransferParams {
  credential: GitCredential | null;
  reservedBytes: number;
}

interface UpdateParams {
  discardedPaths: string[];
}

const prepareCloneRequest = defineRequest<object, void>('git/prepareClone');
const cloneRequest = defineRequest<CloneParams & TransferParams, Head>('git/clone');
const initRequest = defineRequest<object, void>('git/init');
const setRemoteUrlRequest = defineRequest<{ url: string }, void>('git/setRemoteUrl');
const statusRequest = defineRequest<object, RepositoryStatus>('git/status');
const refsRequest = defineRequest<object, GitRef[]>('git/refs');
const diffRequest = defineRequest<{ path: string }, FileDiff>('git/diff');
const conflictsRequest = defineRequest<{ refName: string }, string[]>('git/conflicts');
const checkoutRequest = defineRequest<UpdateParams & { refName: string }, void>('git/checkout');
const fastForwardRequest = defineRequest<UpdateParams, void>('git/fastForward');
const rollBackCheckoutRequest = defineRequest<object, boolean>('git/rollBackCheckout');
const createBranchRequest = defineRequest<BranchParams, void>('git/createBranch');
const discardRequest = defineRequest<{ paths: string[] }, void>('git/discard');
const commitRequest = defineRequest<CommitParams, void>('git/commit');
const fetchRequest = defineRequest<TransferParams, void>('git/fetch');
const pushRequest = defineRequest<TransferParams, void>('git/push');

/** Returns a client of JGit in the tooling server. */
export function createToolingGitClient(
  tooling: ToolingClient,
  reservedBytes = RESERVED_STORAGE_BYTES,
): GitClient {
  return {
    prepareClone: () => tooling.request(prepareCloneRequest, {}),
    cloneRepository: (params, { credential, ...options }) =>
      tooling.request(cloneRequest, { ...params, credential, reservedBytes }, options),
    initRepository: () => tooling.request(initRequest, {}),
    setRemoteUrl: (url) => tooling.request(setRemoteUrlRequest, { url }),
    getStatus: () => tooling.request(statusRequest, {}),
    listRefs: () => tooling.request(refsRequest, {}),
    getDiff: (path) => tooling.request(diffRequest, { path }),
    findConflicts: (refName) => tooling.request(conflictsRequest, { refName }),
    checkOutRef: (refName, discardedPaths) =>
      tooling.request(checkoutRequest, { refName, discardedPaths }),
    fastForwardBranch: (discardedPaths) => tooling.request(fastForwardRequest, { discardedPaths }),
    rollBackCheckout: () => tooling.request(rollBackCheckoutRequest, {}),
    createBranch: (params) => tooling.request(createBranchRequest, params),
    discardChanges: (paths) => tooling.request(discardRequest, { paths }),
    commitChanges: (params) => tooling.request(commitRequest, params),
    fetchRefs: ({ credential, ...options }) =>
      tooling.request(fetchRequest, { credential, reservedBytes }, options),
    pushBranch: ({ credential, ...options }) =>
      tooling.request(pushRequest, { credential, reservedBytes: 0 }, options),
  };
}

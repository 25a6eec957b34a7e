import type { Identity } from '@/lib/git/forms';
import type { FileDiff, GitRef, Head, RepositoryStatus } from '@/lib/git/repository';
import type { GitCredential } from './credentialStore';
import type { RequestOptions } from './rpc/protocol';

export interface CloneParams {
  url: string;
  /** The first of these branches or tags that exists is checked out. Empty for the default. */
  refNames: string[];
  /** Absolute. After a failure it can hold partial files, which the caller deletes. */
  directory: string;
}

export interface CommitParams {
  paths: string[];
  message: string;
  identity: Identity;
}

export interface BranchParams {
  name: string;
  /** Moves the unpushed commits: the branch that is left goes back to its upstream. */
  resetsPreviousBranch: boolean;
}

export interface TransferOptions extends RequestOptions {
  credential: GitCredential | null;
}

/**
 * Git for the open project, and `cloneRepository`, which needs none. Failures are `AppError`s whose
 * codes start with `GIT_`. A `refName` is a full name, such as `refs/tags/v1`.
 */
export interface GitClient {
  /** Optional. Does the start-up work of `cloneRepository` ahead of time, with no network. */
  prepareClone(): Promise<void>;
  cloneRepository(params: CloneParams, options: TransferOptions): Promise<Head>;
  initRepository(): Promise<void>;
  setRemoteUrl(url: string): Promise<void>;

  getStatus(): Promise<RepositoryStatus>;
  /** Returns local branches, remote branches that have no local one, then tags, newest first. */
  listRefs(): Promise<GitRef[]>;
  getDiff(path: string): Promise<FileDiff>;
  /** Returns the changed files that moving to `refName` would overwrite. */
  findConflicts(refName: string): Promise<string[]>;

  /** Keeps uncommitted changes. Does nothing unless `discardedPaths` lists every conflict. */
  checkOutRef(refName: string, discardedPaths: string[]): Promise<void>;
  /** Advances the current branch to its upstream, under the rule of `checkOutRef`. */
  fastForwardBranch(discardedPaths: string[]): Promise<void>;
  /** Undoes a checkout or pull that a killed server left unfinished. False if there was none. */
  rollBackCheckout(): Promise<boolean>;
  /** Creates a branch at HEAD and makes it current. */
  createBranch(params: BranchParams): Promise<void>;
  discardChanges(paths: string[]): Promise<void>;
  commitChanges(params: CommitParams): Promise<void>;

  fetchRefs(options: TransferOptions): Promise<void>;
  /** Never forces. The remote branch of the same name becomes the upstream. */
  pushBranch(options: TransferOptions): Promise<void>;
}

import type { BranchParams, CommitParams, GitClient, TransferOptions } from '@/api/gitClient';
import type { RequestOptions } from '@/api/rpc/protocol';
import { AppError, hasErrorCode } from '@/lib/errors';
import { parseRemote, splitUserInfo } from '@/lib/git/remoteUrl';
import type { Change, NamedRef } from '@/lib/git/repository';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { createGitClient, runTransfer } from './gitClient';
import { createGitIdentityStore } from './gitIdentityStore';
import { createGitStore } from './gitStore';
import { createProjectQueue } from './projectQueue';
import { createProjectsStore } from './projectsStore';

/** What moving the working tree to `target` would do to the uncommitted `changes`. */
export interface UpdatePlan {
  kind: 'checkout' | 'pull';
  target: NamedRef;
  changes: Change[];
  /** Applying the plan discards these, and keeps the other changes. */
  conflictingPaths: string[];
}

export function createGitOperations(container: AppContainer): GitOperations {
  return new GitOperations(container);
}

/** Changes the open project's repository, and keeps the editor and the Git store in step. */
class GitOperations {
  private readonly git: GitClient;

  constructor(private readonly container: AppContainer) {
    this.git = container.get(createGitClient);
  }

  /** Saves first, so that the status includes the latest edits. The editor reports a failed save. */
  async refreshRepository(): Promise<void> {
    await this.saveAll().catch(() => undefined);
    const { loadIdentity } = this.container.get(createGitIdentityStore).getState();
    await Promise.all([this.loadRepository(), loadIdentity()]);
  }

  initRepository(): Promise<void> {
    return this.runAndReload(() => this.git.initRepository());
  }

  /** Takes a URL as typed. A token in it goes to the credential store. */
  async setRemoteUrl(input: string): Promise<void> {
    const remote = parseRemote(input);
    if (remote === null) throw new AppError('GIT_URL_INVALID', 'input is not an HTTP(S) URL');
    const { username = '', token } = splitUserInfo(input) ?? {};
    if (token) {
      const { credentialStore } = this.container.services;
      await credentialStore.saveCredential({ remoteHost: remote.host, username, token });
    }
    await this.runAndReload(() => this.git.setRemoteUrl(remote.url));
  }

  createBranch(params: BranchParams): Promise<void> {
    return this.runAndReload(() => this.git.createBranch(params));
  }

  fetchRefs(options?: RequestOptions): Promise<void> {
    return this.runTransfer((transferOptions) => this.git.fetchRefs(transferOptions), options);
  }

  pushBranch(options?: RequestOptions): Promise<void> {
    return this.runTransfer((transferOptions) => this.git.pushBranch(transferOptions), options);
  }

  async commitChanges(params: CommitParams): Promise<void> {
    await this.container.get(createGitIdentityStore).getState().saveIdentity(params.identity);
    await this.runAndReload(() => this.enqueueAfterSave(() => this.git.commitChanges(params)));
  }

  discardChanges(paths: string[]): Promise<void> {
    return this.rewriteFiles(() => this.git.discardChanges(paths));
  }

  planCheckout(target: NamedRef): Promise<UpdatePlan> {
    return this.planUpdate('checkout', target);
  }

  /** Fetches, and returns null if the upstream has no new commits. */
  async planPull(options?: RequestOptions): Promise<UpdatePlan | null> {
    await this.fetchRefs(options);
    const { head, upstream } = await this.git.getStatus();
    if (!upstream) throw new AppError('GIT_NO_UPSTREAM', `${head.name} has no upstream`);
    if (upstream.behindCount === 0) return null;
    if (upstream.aheadCount > 0) {
      throw new AppError('GIT_BRANCH_DIVERGED', `${head.name} has diverged from ${upstream.name}`);
    }
    return this.planUpdate('pull', upstream);
  }

  applyUpdate({ kind, target, conflictingPaths }: UpdatePlan): Promise<void> {
    return this.rewriteFiles(async () => {
      try {
        if (kind === 'pull') await this.git.fastForwardBranch(conflictingPaths);
        else await this.git.checkOutRef(target.fullName, conflictingPaths);
      } catch (error) {
        if (hasErrorCode(error, 'TOOLING_SERVER_STOPPED') && (await this.git.rollBackCheckout())) {
          throw new AppError(
            'GIT_UPDATE_INTERRUPTED',
            `The ${kind} of ${target.name} was rolled back`,
          );
        }
        throw error;
      }
    });
  }

  /** Rolls back a checkout or pull during which the app was killed. False if there was none. */
  async rollBackInterruptedUpdate(): Promise<boolean> {
    if (!(await this.git.rollBackCheckout())) return false;
    await this.container.get(createDocumentsStore).getState().reloadFromDisk();
    return true;
  }

  private async planUpdate(kind: UpdatePlan['kind'], target: NamedRef): Promise<UpdatePlan> {
    await this.saveAll();
    const { changes } = await this.git.getStatus();
    const conflictingPaths =
      changes.length > 0 ? await this.git.findConflicts(target.fullName) : [];
    return { kind, target, changes, conflictingPaths };
  }

  /** The editor is read-only until its buffers reload, so that no edit is based on a stale file. */
  private rewriteFiles(task: () => Promise<void>): Promise<void> {
    const { runReadOnly, reloadFromDisk } = this.container.get(createDocumentsStore).getState();
    return this.runAndReload(() =>
      runReadOnly(() => this.enqueueAfterSave(task).finally(() => reloadFromDisk())),
    );
  }

  private async enqueueAfterSave(task: () => Promise<void>): Promise<void> {
    const projectsStore = this.container.get(createProjectsStore);
    const projectId = projectsStore.getState().activeProjectId;
    if (projectId === null) throw new AppError('CANCELLED', 'activeProjectId is null');
    await this.saveAll();
    await this.container.get(createProjectQueue).enqueue(projectId, async () => {
      // The client acts on whichever project is open.
      if (projectsStore.getState().activeProjectId !== projectId) {
        throw new AppError('CANCELLED', `Project ${projectId} was closed`);
      }
      await task();
    });
  }

  private runTransfer(
    transfer: (options: TransferOptions) => Promise<void>,
    options?: RequestOptions,
  ): Promise<void> {
    return this.runAndReload(async () => {
      const { remoteUrl = '' } = await this.git.getStatus();
      await runTransfer(this.container, remoteUrl, (credential) =>
        transfer({ ...options, credential }),
      );
    });
  }

  private runAndReload(task: () => Promise<void>): Promise<void> {
    return task().finally(() => this.loadRepository());
  }

  private loadRepository(): Promise<void> {
    return this.container.get(createGitStore).getState().loadRepository();
  }

  private saveAll(): Promise<void> {
    return this.container.get(createDocumentsStore).getState().saveAll();
  }
}

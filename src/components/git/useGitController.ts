import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestOptions } from '@/api/rpc/protocol';
import { useCancellableAction, type CancellableAction } from '@/hooks/useCancellableAction';
import { useContainer } from '@/hooks/useContainer';
import type { Change, NamedRef, RepositoryStatus } from '@/lib/git/repository';
import { createGitOperations, type UpdatePlan } from '@/stores/GitOperations';
import { showToast } from '../ui/toast';

export type GitCommand =
  | { kind: 'fetch' | 'pull' | 'push' }
  | { kind: 'checkout'; target: NamedRef }
  | { kind: 'update'; plan: UpdatePlan }
  | { kind: 'discard'; changes: Change[] };

type GitDialog =
  | { kind: 'menu' | 'newBranch' | 'pushToNewBranch' | 'remote' | 'token' }
  | { kind: 'update'; plan: UpdatePlan }
  | { kind: 'serverMessage'; text: string }
  | { kind: 'commit' | 'discard'; changes: Change[] };

/** Runs the Git sheet's commands, one at a time, and holds its open dialog. */
export interface GitController extends CancellableAction<[GitCommand]> {
  /** The command that is pending, or that ran last. */
  lastCommand: GitCommand | null;
  retryFailedCommand: () => void;
  dialog: GitDialog | null;
  setDialog: (dialog: GitDialog | null) => void;
}

export interface RepositoryProps {
  status: RepositoryStatus;
  controller: GitController;
}

export function useGitController(): GitController {
  const { t } = useTranslation();
  const operations = useContainer().get(createGitOperations);
  const [lastCommand, setLastCommand] = useState<GitCommand | null>(null);
  const [dialog, setDialog] = useState<GitDialog | null>(null);

  async function applyUpdate(plan: UpdatePlan): Promise<void> {
    setLastCommand({ kind: 'update', plan });
    await operations.applyUpdate(plan);
    showSuccess(t(`git.done.${plan.kind}`, { name: plan.target.name }));
  }

  async function pullBranch(options: RequestOptions): Promise<void> {
    const plan = await operations.planPull(options);
    if (options.signal?.aborted) return;
    if (plan === null) showToast(t('git.done.upToDate'));
    else if (plan.conflictingPaths.length > 0) setDialog({ kind: 'update', plan });
    else await applyUpdate(plan);
  }

  async function checkOutRef(target: NamedRef): Promise<void> {
    const plan = await operations.planCheckout(target);
    if (plan.changes.length > 0) setDialog({ kind: 'update', plan });
    else await applyUpdate(plan);
  }

  const action = useCancellableAction(async (options, command: GitCommand) => {
    setLastCommand(command);
    switch (command.kind) {
      case 'fetch':
        await operations.fetchRefs(options);
        return showSuccess(t('git.done.fetch'));
      case 'push':
        await operations.pushBranch(options);
        return showSuccess(t('git.done.push'));
      case 'pull':
        return pullBranch(options);
      case 'checkout':
        return checkOutRef(command.target);
      case 'update':
        return applyUpdate(command.plan);
      case 'discard':
        return operations.discardChanges(command.changes.map(({ path }) => path));
    }
  });

  function retryFailedCommand(): void {
    if (action.error && isTransfer(lastCommand)) void action.run(lastCommand);
  }

  return { ...action, lastCommand, retryFailedCommand, dialog, setDialog };
}

/** Only a transfer can be cancelled, or repeated without a new confirmation. */
export function isTransfer(command: GitCommand | null): command is GitCommand {
  return command?.kind === 'fetch' || command?.kind === 'pull' || command?.kind === 'push';
}

function showSuccess(message: string): void {
  showToast(message, { tone: 'success' });
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContainer } from '@/hooks/useContainer';
import { parseRemote } from '@/lib/git/remoteUrl';
import { createGitOperations } from '@/stores/GitOperations';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { PromptDialog } from '../ui/PromptDialog';
import { ChangeSummary } from './ChangeLabel';
import { CommitDialog } from './CommitDialog';
import { GitMenu } from './GitMenu';
import { RemoteDialog } from './RemoteDialog';
import { ServerMessageDialog } from './ServerMessageDialog';
import { TokenDialog } from './TokenDialog';
import { UpdateDialog } from './UpdateDialog';
import type { GitCommand, RepositoryProps } from './useGitController';

/** Renders the controller's open dialog. */
export function GitDialogs({ status, controller }: RepositoryProps): ReactNode {
  const { t } = useTranslation();
  const operations = useContainer().get(createGitOperations);
  const [draftMessage, setDraftMessage] = useState('');
  const { dialog } = controller;
  const remote = parseRemote(status.remoteUrl ?? '');

  function closeDialog(): void {
    controller.setDialog(null);
  }

  function confirmCommand(command: GitCommand): void {
    closeDialog();
    void controller.run(command);
  }

  async function createBranch(name: string): Promise<void> {
    const isPushPending = dialog?.kind === 'pushToNewBranch';
    await operations.createBranch({ name, resetsPreviousBranch: isPushPending });
    if (isPushPending) void controller.run({ kind: 'push' });
    else controller.clearError();
  }

  switch (dialog?.kind) {
    case 'menu':
      return <GitMenu status={status} controller={controller} />;
    case 'remote':
      return (
        <RemoteDialog
          remoteUrl={status.remoteUrl}
          onSaved={controller.retryFailedCommand}
          onDismiss={closeDialog}
        />
      );
    case 'token':
      return (
        remote && (
          <TokenDialog
            host={remote.host}
            onSaved={controller.retryFailedCommand}
            onDismiss={closeDialog}
          />
        )
      );
    case 'serverMessage':
      return <ServerMessageDialog text={dialog.text} onDismiss={closeDialog} />;
    case 'update':
      return (
        <UpdateDialog
          plan={dialog.plan}
          onConfirm={() => confirmCommand(dialog)}
          onDismiss={closeDialog}
        />
      );
    case 'commit':
      return (
        <CommitDialog
          paths={dialog.changes.map(({ path }) => path)}
          draftMessage={draftMessage}
          onChangeDraft={setDraftMessage}
          onDismiss={closeDialog}
        />
      );
    case 'discard':
      return (
        <ConfirmDialog
          isDestructive
          title={t('git.discard.title', { count: dialog.changes.length })}
          message={t('git.discard.message')}
          confirmLabel={t('git.discard.confirm')}
          onConfirm={() => confirmCommand({ kind: 'discard', changes: dialog.changes })}
          onDismiss={closeDialog}
        >
          <ChangeSummary changes={dialog.changes} />
        </ConfirmDialog>
      );
    case 'newBranch':
    case 'pushToNewBranch':
      return (
        <PromptDialog
          title={t(`git.${dialog.kind}.title`)}
          message={t(`git.${dialog.kind}.message`, { name: status.head.name })}
          confirmLabel={t(`git.${dialog.kind}.confirm`)}
          label={t('git.newBranch.name')}
          isMonospace
          validate={(name) => (name === '' ? 'NAME_REQUIRED' : null)}
          onSubmit={createBranch}
          onDismiss={closeDialog}
        />
      );
    default:
      return null;
  }
}

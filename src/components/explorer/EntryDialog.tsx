import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import {
  getRenameTarget,
  validateEntryName,
  validateNewName,
  type EntryTarget,
} from '@/lib/files/entryNames';
import type { ExplorerNode } from '@/lib/files/explorerTree';
import type { FileNode } from '@/lib/files/fileNode';
import { getFileName } from '@/lib/paths';
import { createEntryOperations } from '@/stores/entryOperations';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { PromptDialog } from '../ui/PromptDialog';
import { showErrorToast } from '../ui/toast';

export type EntryPrompt =
  | { action: 'create'; target: EntryTarget; location: string }
  | { action: 'rename' | 'delete'; node: ExplorerNode };

interface EntryDialogProps {
  prompt: EntryPrompt;
  files: ReadonlyMap<string, FileNode>;
  onOpenFile: () => void;
  onDismiss: () => void;
}

export function EntryDialog({ prompt, files, onOpenFile, onDismiss }: EntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const { createEntry, renameEntry } = useContainer().get(createEntryOperations);

  if (prompt.action === 'create') {
    const { target, location } = prompt;
    return (
      <PromptDialog
        isMonospace
        title={t(`explorer.create.${target.kind}`)}
        message={location}
        label={t('explorer.name')}
        placeholder={t(`explorer.examples.${target.kind}`)}
        confirmLabel={t('common.create')}
        validate={(name) => validateEntryName(target, name, files)}
        onSubmit={async (name) => {
          await createEntry(target, name);
          if (target.kind !== 'package' && target.kind !== 'directory') onOpenFile();
        }}
        onDismiss={onDismiss}
      />
    );
  }
  const { node } = prompt;
  if (prompt.action === 'delete') return <DeleteDialog node={node} onDismiss={onDismiss} />;
  return (
    <PromptDialog
      isMonospace
      title={t('explorer.renameTitle', { name: node.label })}
      label={t('explorer.name')}
      initialValue={getRenameTarget(node).name}
      confirmLabel={t('common.rename')}
      validate={(name) => validateNewName(node, name, files)}
      onSubmit={(name) => renameEntry(node, name)}
      onDismiss={onDismiss}
    />
  );
}

function DeleteDialog({
  node,
  onDismiss,
}: {
  node: ExplorerNode;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { deleteEntry } = useContainer().get(createEntryOperations);
  const deletion = useAsyncAction(() => deleteEntry(node).then(onDismiss), showErrorToast);
  const fileMessage = node.kind === 'link' ? t('explorer.deleteLink') : t('explorer.deleteFile');
  return (
    <ConfirmDialog
      isDestructive
      title={t('explorer.deleteTitle', {
        name: node.children ? node.label : getFileName(node.path),
      })}
      message={node.children ? t('explorer.deleteDirectory') : fileMessage}
      confirmLabel={t('common.delete')}
      isBusy={deletion.isPending}
      onConfirm={deletion.run}
      onDismiss={onDismiss}
    />
  );
}

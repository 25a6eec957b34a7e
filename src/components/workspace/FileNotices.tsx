import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { describeError } from '@/i18n/describeError';
import { getFileName } from '@/lib/paths';
import { createDocumentsStore, selectActiveTab } from '@/stores/documentsStore';
import { createWorkspaceStore } from '@/stores/workspaceStore';
import { Notice } from './Notice';

/** Offers to restore a file that was deleted while it had unsaved text. */
export function DeletedFileNotice(): ReactNode {
  const { t } = useTranslation();
  const { restorablePaths, restoreDeletedFile, discardDeletedFile } = useAppStore(
    createDocumentsStore,
    (state) => state,
  );
  const rescanProject = useAppStore(createWorkspaceStore, (state) => state.rescanProject);
  if (restorablePaths.length === 0) return null;
  const [path] = restorablePaths;
  return (
    <Notice
      tone="warning"
      title={t('workspace.deleted.title', { name: getFileName(path) })}
      message={t('workspace.deleted.message')}
      actions={[
        {
          label: t('workspace.deleted.restore'),
          run: () => restoreDeletedFile(path).then(rescanProject),
        },
        { label: t('workspace.deleted.discard'), run: () => discardDeletedFile(path) },
      ]}
    />
  );
}

/** Shows the first tab that cannot be saved, or else why the active one cannot be edited. */
export function FileNotice(): ReactNode {
  const { t } = useTranslation();
  const documents = useAppStore(createDocumentsStore, (state) => state);
  const activeTab = selectActiveTab(documents);
  const tab =
    [activeTab, ...documents.tabs].find(
      (candidate) => candidate?.hasConflict || candidate?.saveError,
    ) ?? activeTab;
  if (!tab) return null;
  const { path, title: name, encoding } = tab;

  if (tab.hasConflict) {
    return (
      <Notice
        tone="warning"
        title={t('workspace.conflict.title', { name })}
        message={t('workspace.conflict.message')}
        actions={[
          { label: t('workspace.conflict.keepMine'), run: () => documents.overwriteFile(path) },
          {
            label: t('workspace.conflict.loadDiskVersion'),
            run: () => documents.discardEdits(path),
          },
        ]}
      />
    );
  }
  if (tab.saveError) {
    return (
      <Notice
        tone="error"
        title={t('workspace.saveFailed.title', { name })}
        message={describeError(tab.saveError)}
        actions={[
          { label: t('common.retry'), run: documents.saveAll },
          { label: t('workspace.saveFailed.discard'), run: () => documents.discardEdits(path) },
        ]}
      />
    );
  }
  if (encoding === 'utf-8') return null;
  return (
    <Notice
      tone="info"
      title={t('workspace.encoding.title', { name })}
      message={t(`workspace.encoding.${encoding}.message`)}
      actions={[
        {
          label: t(`workspace.encoding.${encoding}.convert`),
          run: () => documents.convertToUtf8(path),
        },
      ]}
    />
  );
}

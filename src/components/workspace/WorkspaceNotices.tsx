import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode } from '@/lib/errors';
import { getFileName } from '@/lib/paths';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createWorkspaceStore } from '@/stores/workspaceStore';
import { BuildNotices } from '../dependencies/BuildNotices';
import { WorkspaceNotificationBanner } from '../processes/NotificationBanner';
import { ExtractionProgress } from '../projects/ExtractionProgress';
import { showToast } from '../ui/toast';
import { DeletedFileNotice, FileNotice } from './FileNotices';
import { Notice } from './Notice';

/** The banners between the tabs and the editor. */
export function WorkspaceNotices(): ReactNode {
  useClosedTabToast();
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      <DeletedFileNotice />
      <FileNotice />
      <ExtractionProgress className="mx-2 my-1" />
      <ToolingNotice />
      <WorkspaceNotificationBanner />
    </ScrollView>
  );
}

/** Without the server there is no build model, so its failure replaces the build's notices. */
function ToolingNotice(): ReactNode {
  const { t } = useTranslation();
  const { toolingError, restartTooling } = useAppStore(createWorkspaceStore, (state) => state);
  if (!toolingError) return <BuildNotices />;
  // The title already says that the server stopped.
  const message = hasErrorCode(toolingError, 'TOOLING_SERVER_STOPPED')
    ? t('workspace.tooling.message')
    : `${describeError(toolingError)} ${t('workspace.tooling.message')}`;
  return (
    <Notice
      tone="error"
      title={t('workspace.tooling.title')}
      message={message}
      actions={[{ label: t('common.retry'), run: restartTooling }]}
    />
  );
}

function useClosedTabToast(): void {
  const { t } = useTranslation();
  const closedPaths = useAppStore(createDocumentsStore, (state) => state.closedPaths);
  const acknowledgeClosedPaths = useAppStore(
    createDocumentsStore,
    (state) => state.acknowledgeClosedPaths,
  );

  useEffect(() => {
    if (closedPaths.length === 0) return;
    showToast(
      t('workspace.deleted.closed', {
        count: closedPaths.length,
        name: getFileName(closedPaths[0]),
      }),
    );
    acknowledgeClosedPaths();
  }, [acknowledgeClosedPaths, closedPaths, t]);
}

const styles = StyleSheet.create({ list: { flexGrow: 0, maxHeight: '60%' } });

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import FileCodeLine from 'react-native-remix-icon/src/icons/FileCodeLine';
import FileForbidLine from 'react-native-remix-icon/src/icons/FileForbidLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { describeError } from '@/i18n/describeError';
import { createDocumentsStore, selectActiveTab } from '@/stores/documentsStore';
import { createFindStore } from '@/stores/findStore';
import { createPanelStore } from '@/stores/panelStore';
import { LanguageEditor } from '../language/LanguageEditor';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { showErrorToast } from '../ui/toast';

interface EditorAreaProps {
  onOpenDrawer: () => void;
}

/** The active tab's editor, or the reason why there is none. */
export function EditorArea({ onOpenDrawer }: EditorAreaProps): ReactNode {
  const { t } = useTranslation();
  const container = useContainer();
  const { closeTab, saveAll } = container.get(createDocumentsStore).getState();
  const path = useAppStore(createDocumentsStore, (state) => state.activePath);
  const document = useAppStore(createDocumentsStore, (state) => selectActiveTab(state)?.document);
  const loadError = useAppStore(createDocumentsStore, (state) => selectActiveTab(state)?.loadError);
  useBlurOnDeletion();

  if (path === null) {
    return (
      <EmptyState
        icon={FileCodeLine}
        title={t('workspace.noOpenFile.title')}
        message={t('workspace.noOpenFile.message')}
        action={{ label: t('workspace.noOpenFile.action'), onPress: onOpenDrawer }}
      />
    );
  }
  if (loadError) {
    return (
      <EmptyState
        icon={FileForbidLine}
        title={t('workspace.cannotOpenFile')}
        message={describeError(loadError)}
        action={{
          label: t('workspace.tabs.close'),
          onPress: () => void closeTab(path).catch(showErrorToast),
        }}
      />
    );
  }
  if (!document) return <Skeleton rowCount={8} />;
  return (
    <LanguageEditor
      path={path}
      document={document}
      onSave={() => void saveAll().catch(showErrorToast)}
      onFind={container.get(createFindStore).getState().openFind}
      onFocus={container.get(createPanelStore).getState().collapsePanel}
    />
  );
}

/** A deleted file's tab closes unasked, so the next keystrokes would edit the adjacent tab's file. */
function useBlurOnDeletion(): void {
  const documentsStore = useContainer().get(createDocumentsStore);
  useEffect(
    () =>
      documentsStore.subscribe(({ closedPaths, restorablePaths }, previousState) => {
        if (
          closedPaths.length > previousState.closedPaths.length ||
          restorablePaths.length > previousState.restorablePaths.length
        ) {
          Keyboard.dismiss();
        }
      }),
    [documentsStore],
  );
}

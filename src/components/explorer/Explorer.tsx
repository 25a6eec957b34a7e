import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import ContractUpDownLine from 'react-native-remix-icon/src/icons/ContractUpDownLine';
import FolderWarningLine from 'react-native-remix-icon/src/icons/FolderWarningLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import type { ExplorerNode } from '@/lib/files/explorerTree';
import type { Project } from '@/lib/projects/project';
import { createFilesStore } from '@/stores/filesStore';
import { useArchiveMenuItems } from '../archive/useArchiveMenuItems';
import { ErrorState } from '../ui/ErrorState';
import { playHaptic } from '../ui/haptics';
import { HeaderBar } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Menu } from '../ui/Menu';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryDialog, type EntryPrompt } from './EntryDialog';
import { EntryMenu, NewEntryMenu } from './EntryMenus';
import { ExplorerTree } from './ExplorerTree';

interface ExplorerProps {
  project: Project;
  isVisible: boolean;
  onOpenFile: () => void;
  onBack: () => void;
}

/** The package explorer: its header, its tree, and the menus and dialogs that they open. */
export function Explorer({ project, isVisible, onOpenFile, onBack }: ExplorerProps): ReactNode {
  const { t } = useTranslation();
  const { collapseAll, loadFiles } = useContainer().get(createFilesStore).getState();
  const files = useAppStore(createFilesStore, (state) => state.files);
  const loadError = useAppStore(createFilesStore, (state) => state.loadError);
  const projectItems = useArchiveMenuItems(project);
  const [menu, setMenu] = useState<ExplorerNode | 'new' | 'project' | null>(null);
  const [prompt, setPrompt] = useState<EntryPrompt | null>(null);

  const openEntryMenu = useCallback((node: ExplorerNode) => {
    playHaptic('selection');
    setMenu(node);
  }, []);

  function renderTree(): ReactNode {
    if (files) {
      return (
        <ExplorerTree
          files={files}
          project={project}
          isVisible={isVisible}
          onOpenFile={onOpenFile}
          onLongPress={openEntryMenu}
        />
      );
    }
    if (!loadError) return <Skeleton rowCount={6} />;
    return (
      <ErrorState
        icon={FolderWarningLine}
        title={t('explorer.cannotList')}
        error={loadError}
        onRetry={() => void loadFiles()}
      />
    );
  }

  const menuProps = {
    projectName: project.name,
    onPrompt: setPrompt,
    onDismiss: () => setMenu(null),
  };
  return (
    <>
      <HeaderBar>
        <IconButton
          icon={ArrowLeftSLine}
          color="foreground"
          label={t('workspace.backToProjects')}
          onPress={onBack}
        />
        <Touchable
          aria-label={t('explorer.projectActions', { name: project.name })}
          className="min-h-11 flex-1 justify-center rounded-lg"
          onPress={() => setMenu('project')}
        >
          <View className="flex-row items-center gap-0.5">
            <Text variant="header" numberOfLines={1} className="shrink">
              {project.name}
            </Text>
            <Icon icon={ArrowDownSLine} size={16} />
          </View>
          <Text variant="badge" color="muted" numberOfLines={1} className="font-sans">
            {[t(`projects.buildTypes.${project.buildType}`), project.currentRef]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Touchable>
        <IconButton
          icon={AddLine}
          label={t('explorer.new')}
          disabled={!files}
          onPress={() => setMenu('new')}
        />
        <IconButton
          icon={ContractUpDownLine}
          label={t('explorer.collapseAll')}
          onPress={collapseAll}
        />
      </HeaderBar>
      <View className="flex-1 overflow-hidden">{renderTree()}</View>
      {menu === 'new' && <NewEntryMenu {...menuProps} />}
      {menu === 'project' && (
        <Menu title={project.name} items={projectItems} onDismiss={menuProps.onDismiss} />
      )}
      {typeof menu === 'object' && menu && <EntryMenu node={menu} {...menuProps} />}
      {prompt && files && (
        <EntryDialog
          prompt={prompt}
          files={files}
          onOpenFile={onOpenFile}
          onDismiss={() => setPrompt(null)}
        />
      )}
    </>
  );
}

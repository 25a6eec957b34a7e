import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import GitBranchLine from 'react-native-remix-icon/src/icons/GitBranchLine';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import Settings3Line from 'react-native-remix-icon/src/icons/Settings3Line';
import SideBarLine from 'react-native-remix-icon/src/icons/SideBarLine';
import { useAppStore } from '@/hooks/useAppStore';
import type { Project } from '@/lib/projects/project';
import { createFindStore } from '@/stores/findStore';
import { GitSheet } from '../git/GitSheet';
import { RunControls } from '../processes/RunControls';
import { HeaderBar } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** On a narrower screen the buttons leave no room, and the name is only in the drawer. */
const MIN_WIDTH_FOR_NAME = 390;

interface ToolbarProps {
  project: Project;
  /** Shown in place of the project's name. */
  tabs: ReactNode;
  onOpenDrawer: () => void;
}

export function Toolbar({ project, tabs, onOpenDrawer }: ToolbarProps): ReactNode {
  const { t } = useTranslation();
  const showsName = useWindowDimensions().width >= MIN_WIDTH_FOR_NAME && !tabs;
  const openFind = useAppStore(createFindStore, (state) => state.openFind);

  return (
    <HeaderBar>
      <IconButton icon={SideBarLine} label={t('workspace.openExplorer')} onPress={onOpenDrawer} />
      <View className={`flex-1 ${tabs ? 'self-end' : ''}`}>
        {showsName && (
          <Text role="heading" variant="header" numberOfLines={1}>
            {project.name}
          </Text>
        )}
        {tabs}
      </View>
      <IconButton icon={SearchLine} label={t('workspace.find')} onPress={openFind} />
      <GitButton />
      <IconButton
        icon={Settings3Line}
        label={t('workspace.settings')}
        onPress={() => router.navigate('/settings')}
      />
      <RunControls />
    </HeaderBar>
  );
}

function GitButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton icon={GitBranchLine} label={t('workspace.git')} onPress={openSheet} />
      <GitSheet visible={isSheetVisible} onDismiss={() => setIsSheetVisible(false)} />
    </>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import GitBranchLine from 'react-native-remix-icon/src/icons/GitBranchLine';
import TerminalBoxLine from 'react-native-remix-icon/src/icons/TerminalBoxLine';
import { useAppStore } from '@/hooks/useAppStore';
import { createProjectsStore } from '@/stores/projectsStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { AdBanner } from '../store/AdBanner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ProjectList } from './ProjectList';
import { ProjectsHeader } from './ProjectsHeader';
import { RuntimeStatus } from './RuntimeStatus';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isEmpty = useAppStore(createProjectsStore, (state) => state.projects.length === 0);
  const adFree = useAppStore(createSettingsStore, (state) => state.settings.adFree);

  return (
    <Screen bottomInsetColor={adFree ? 'background' : 'card'}>
      <ProjectsHeader />
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <RuntimeStatus />
          {isEmpty ? (
            <EmptyState title={t('projects.empty.title')} message={t('projects.empty.message')} />
          ) : (
            <ProjectList />
          )}
        </View>
        <View className={`justify-end gap-2 px-4 pt-2 pb-4 ${isLandscape ? 'w-72' : ''}`}>
          <Button
            icon={AddLine}
            label={t('projects.newProject')}
            onPress={() => router.navigate('/new-project')}
          />
          <View className={isEmpty ? 'gap-2' : 'flex-row flex-wrap gap-2'}>
            <Button
              variant="outline"
              className="grow"
              icon={GitBranchLine}
              label={t('projects.cloneFromGit')}
              onPress={() => router.navigate('/clone')}
            />
            <Button
              variant={isEmpty ? 'ghost' : 'outline'}
              className="grow"
              icon={TerminalBoxLine}
              label={t('projects.openJShell')}
              onPress={() => router.navigate('/jshell')}
            />
          </View>
        </View>
      </View>
      <AdBanner />
    </Screen>
  );
}

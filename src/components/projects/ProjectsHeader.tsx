import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FolderZipLine from 'react-native-remix-icon/src/icons/FolderZipLine';
import PulseLine from 'react-native-remix-icon/src/icons/PulseLine';
import Settings3Line from 'react-native-remix-icon/src/icons/Settings3Line';
import { useAppStore } from '@/hooks/useAppStore';
import { createProcessStore, selectRunningCount } from '@/stores/processStore';
import { useArchiveImport } from '../archive/useArchiveImport';
import { HeaderBar } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function ProjectsHeader(): ReactNode {
  const { t } = useTranslation();
  const runningCount = useAppStore(createProcessStore, (state) => selectRunningCount(state));
  const { startImport, importDialog } = useArchiveImport();

  return (
    <HeaderBar>
      <View className="flex-1 flex-row items-center gap-2.5 pl-3">
        <Logo size={26} />
        <Text role="heading" variant="title">
          {t('common.appName')}
        </Text>
      </View>
      <IconButton icon={FolderZipLine} label={t('archive.import.title')} onPress={startImport} />
      <IconButton
        icon={PulseLine}
        label={
          runningCount > 0
            ? t('projects.processesRunning', { count: runningCount })
            : t('projects.processes')
        }
        dotColor={runningCount > 0 ? 'success' : undefined}
        onPress={() => router.navigate('/processes')}
      />
      <IconButton
        icon={Settings3Line}
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
      {importDialog}
    </HeaderBar>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Folder3Line from 'react-native-remix-icon/src/icons/Folder3Line';
import GitBranchLine from 'react-native-remix-icon/src/icons/GitBranchLine';
import GitRepositoryLine from 'react-native-remix-icon/src/icons/GitRepositoryLine';
import { useAppStore } from '@/hooks/useAppStore';
import { describeLastOpened } from '@/i18n/describeLastOpened';
import type { Project } from '@/lib/projects/project';
import { createProcessStore, selectRunningCount } from '@/stores/processStore';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';

const BUILD_TYPE_COLORS = { plain: 'muted', maven: 'info', gradle: 'success' } as const;

interface ProjectRowProps {
  project: Project;
  onLongPress: () => void;
}

export function ProjectRow({ project, onLongPress }: ProjectRowProps): ReactNode {
  const { t } = useTranslation();
  const isRunning = useAppStore(
    createProcessStore,
    (state) => selectRunningCount(state, project.id) > 0,
  );
  const buildType = t(`projects.buildTypes.${project.buildType}`);
  const lastOpened = describeLastOpened(new Date(project.lastOpenedAt), new Date());
  const labelParts = [
    project.name,
    buildType,
    lastOpened,
    project.currentRef,
    isRunning && t('projects.running'),
  ];

  return (
    <Row
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={
        <View className="size-10 items-center justify-center rounded-lg border border-border bg-card">
          <Icon icon={project.currentRef === null ? Folder3Line : GitRepositoryLine} />
        </View>
      }
      title={
        <View className="flex-row items-center gap-2">
          <Text variant="header" numberOfLines={1} className="shrink">
            {project.name}
          </Text>
          {isRunning && <StatusDot color="success" />}
        </View>
      }
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" color="muted">
            {lastOpened}
          </Text>
          {project.currentRef !== null && (
            <View className="max-w-full flex-row items-center gap-1">
              <Icon icon={GitBranchLine} size={12} />
              <Text variant="codeCaption" color="muted" numberOfLines={1} className="shrink">
                {project.currentRef}
              </Text>
            </View>
          )}
        </View>
      }
      trailing={<Badge label={buildType} color={BUILD_TYPE_COLORS[project.buildType]} />}
      onPress={() => router.navigate(`/workspace/${project.id}`)}
      onLongPress={onLongPress}
    />
  );
}

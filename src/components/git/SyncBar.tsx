import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import type { RepositoryStatus } from '@/lib/git/repository';
import { Button, type ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';
import type { RepositoryProps } from './useGitController';

/** Says how the current branch relates to its remote, beside the actions that change that. */
export function SyncBar({ status, controller }: RepositoryProps): ReactNode {
  const { t } = useTranslation();

  function listActions(): ButtonProps[] {
    if (status.head.kind !== 'branch') {
      return [
        {
          label: t('git.newBranch.title'),
          onPress: () => controller.setDialog({ kind: 'newBranch' }),
        },
      ];
    }
    if (status.remoteUrl === undefined) {
      return [
        { label: t('git.remote.add'), onPress: () => controller.setDialog({ kind: 'remote' }) },
      ];
    }
    const pull = {
      label: t('git.sync.pull'),
      icon: ArrowDownLine,
      onPress: () => controller.run({ kind: 'pull' }),
    };
    const push = {
      label: t('git.sync.push'),
      icon: ArrowUpLine,
      onPress: () => controller.run({ kind: 'push' }),
    };
    if (status.upstream) return [pull, push];
    return status.lastCommitSubject === undefined ? [] : [push];
  }

  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption" color="muted" className="flex-1">
        {describeSyncState(status, t)}
      </Text>
      {listActions().map((action) => (
        <Button
          key={action.label}
          variant="outline"
          size="small"
          disabled={controller.isPending}
          {...action}
        />
      ))}
    </View>
  );
}

function describeSyncState(status: RepositoryStatus, t: TFunction): string {
  if (status.head.kind !== 'branch') return t('git.sync.detached');
  if (status.lastCommitSubject === undefined) return t('git.sync.noCommits');
  if (!status.upstream) return t('git.sync.unpublished');
  const { aheadCount, behindCount } = status.upstream;
  const lines = [
    ...(behindCount > 0 ? [t('git.sync.behind', { count: behindCount })] : []),
    ...(aheadCount > 0 ? [t('git.sync.ahead', { count: aheadCount })] : []),
  ];
  return lines.join('\n') || t('git.sync.upToDate');
}

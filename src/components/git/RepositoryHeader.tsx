import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import More2Fill from 'react-native-remix-icon/src/icons/More2Fill';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { RepositoryProps } from './useGitController';

export function RepositoryHeader({ status, controller }: RepositoryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mr-3 flex-row items-center">
      <View accessible role="heading" className="flex-1 gap-0.5 pr-3">
        <Text variant="caption" color="muted">
          {t(`git.head.${status.head.kind}`)}
        </Text>
        <Text variant="codeHeader" numberOfLines={2}>
          {status.head.name}
        </Text>
      </View>
      {status.remoteUrl !== undefined && (
        <Button
          variant="outline"
          size="small"
          icon={RefreshLine}
          label={t('git.sync.fetch')}
          disabled={controller.isPending}
          onPress={() => controller.run({ kind: 'fetch' })}
        />
      )}
      <IconButton
        icon={More2Fill}
        label={t('git.moreActions')}
        disabled={controller.isPending}
        onPress={() => controller.setDialog({ kind: 'menu' })}
      />
    </View>
  );
}

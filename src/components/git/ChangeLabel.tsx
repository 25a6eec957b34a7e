import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Change } from '@/lib/git/repository';
import { getFileName, getParentPath } from '@/lib/paths';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

const CHANGE_COLORS = { added: 'success', modified: 'warning', deleted: 'error' } as const;
const MAX_LISTED_CHANGES = 50;

/** A changed file's name, directory and kind of change. */
export function ChangeLabel({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const directory = getParentPath(change.path);
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="code" numberOfLines={1} ellipsizeMode="middle">
          {getFileName(change.path)}
        </Text>
        {directory !== '' && (
          <Text variant="codeCaption" color="muted" numberOfLines={1} ellipsizeMode="head">
            {directory}
          </Text>
        )}
      </View>
      <Badge label={t(`git.changes.${change.kind}`)} color={CHANGE_COLORS[change.kind]} />
    </View>
  );
}

/** Names `changes` in a dialog, which does not virtualize its content. */
export function ChangeSummary({ changes }: { changes: Change[] }): ReactNode {
  const { t } = useTranslation();
  const omittedCount = changes.length - MAX_LISTED_CHANGES;
  return (
    <View className="gap-2.5 rounded-lg border border-border p-3">
      {changes.slice(0, MAX_LISTED_CHANGES).map((change) => (
        <ChangeLabel key={change.path} change={change} />
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="muted">
          {t('git.changes.more', { count: omittedCount })}
        </Text>
      )}
    </View>
  );
}

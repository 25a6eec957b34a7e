import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { useProjectRoots } from '@/hooks/useProjectRoots';
import { describeDirectory } from '@/lib/files/projectRoots';
import type { FindMatch } from '@/lib/find/findMatch';
import { groupMatchesByFile, type FileHeaderRow } from '@/lib/find/matchRows';
import { getFileName, getParentPath } from '@/lib/paths';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { Text, TextSpan } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PreviewText } from './PreviewText';
import { useOpenMatch } from './useOpenMatch';

interface MatchListProps {
  matches: readonly FindMatch[];
  /** Scrolls with the list. */
  header?: ReactElement;
}

/** Line previews grouped by file. A tap opens the line, or collapses the file's group. */
export function MatchList({ matches, header }: MatchListProps): ReactNode {
  const [collapsedPaths, setCollapsedPaths] = useState<string[]>([]);
  const rows = useMemo(
    () => groupMatchesByFile(matches, collapsedPaths),
    [matches, collapsedPaths],
  );

  function toggleFile({ path, isCollapsed }: FileHeaderRow): void {
    setCollapsedPaths((paths) =>
      isCollapsed ? paths.filter((other) => other !== path) : [...paths, path],
    );
  }

  return (
    <List
      data={rows}
      ListHeaderComponent={header}
      keyboardDismissMode="on-drag"
      getItemType={(row) => row.type}
      renderItem={({ item }) =>
        item.type === 'file' ? (
          <FileHeader {...item} onPress={() => toggleFile(item)} />
        ) : (
          <MatchRow {...item.match} />
        )
      }
    />
  );
}

function FileHeader({
  path,
  matchCount,
  isCollapsed,
  onPress,
}: FileHeaderRow & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const location = describeDirectory(useProjectRoots(), getParentPath(path));
  return (
    <Touchable
      aria-label={`${path}, ${t('find.resultCount', { count: matchCount })}`}
      aria-expanded={!isCollapsed}
      className="h-11 flex-row items-center gap-1.5 bg-background pr-4 pl-3"
      onPress={onPress}
    >
      <Icon icon={isCollapsed ? ArrowRightSLine : ArrowDownSLine} size={18} />
      <Text variant="label" numberOfLines={1} className="flex-1">
        {getFileName(path)}
        <TextSpan color="muted" className="font-sans text-[13px]">{`  ${location}`}</TextSpan>
      </Text>
      <Text variant="caption" color="muted">
        {matchCount}
      </Text>
    </Touchable>
  );
}

function MatchRow({ path, line, col, preview }: FindMatch): ReactNode {
  const { t } = useTranslation();
  const openMatch = useOpenMatch();
  return (
    <Touchable
      aria-label={t('find.matchLabel', { line, text: preview.text })}
      className="h-11 flex-row items-center gap-3 pr-4 pl-2"
      onPress={() => openMatch(path, { line, col })}
    >
      <Text variant="code" color="muted" className="min-w-9 text-right">
        {line}
      </Text>
      <Text variant="code" numberOfLines={1} className="flex-1">
        <PreviewText {...preview} />
      </Text>
    </Touchable>
  );
}

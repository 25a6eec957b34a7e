import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import GitCommitLine from 'react-native-remix-icon/src/icons/GitCommitLine';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SheetList } from './SheetList';
import { ChangeRow, SelectionRow } from './ChangeRow';
import { DiffView } from './DiffView';
import type { RepositoryProps } from './useGitController';

interface ChangeListProps extends RepositoryProps {
  header: ReactNode;
  onOpenFile: () => void;
}

/** The changed files, all selected at first. Tapping one shows its diff in their place. */
export function ChangeList({ header, status, controller, onOpenFile }: ChangeListProps): ReactNode {
  const { t } = useTranslation();
  const { changes, head, lastCommitSubject: subject } = status;
  const [deselectedPaths, setDeselectedPaths] = useState<ReadonlySet<string>>(new Set());
  const [diffPath, setDiffPath] = useState<string | null>(null);
  const selection = changes.filter(({ path }) => !deselectedPaths.has(path));
  // Before the first commit, discarding every change would delete the whole project.
  const canDiscard = subject !== undefined && selection.length > 0 && !controller.isPending;
  const diffChange = changes.find(({ path }) => path === diffPath);
  if (diffPath !== null && !diffChange) setDiffPath(null);

  function togglePath(path: string): void {
    const paths = new Set(deselectedPaths);
    if (!paths.delete(path)) paths.add(path);
    setDeselectedPaths(paths);
  }

  function toggleAll(): void {
    const isAllSelected = selection.length === changes.length;
    setDeselectedPaths(new Set(isAllSelected ? changes.map(({ path }) => path) : []));
  }

  if (diffChange) {
    return (
      <DiffView
        change={diffChange}
        onBack={() => setDiffPath(null)}
        onOpenFile={onOpenFile}
        onDiscard={() => controller.setDialog({ kind: 'discard', changes: [diffChange] })}
      />
    );
  }

  return (
    <>
      <SheetList
        data={changes}
        keyExtractor={({ path }) => path}
        ListHeaderComponent={
          <>
            {header}
            {changes.length > 0 && (
              <SelectionRow
                selectedCount={selection.length}
                totalCount={changes.length}
                canDiscard={canDiscard}
                onToggle={toggleAll}
                onDiscard={() => controller.setDialog({ kind: 'discard', changes: selection })}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <View className="h-60">
            <EmptyState
              icon={CheckLine}
              title={t('git.changes.empty')}
              message={subject && t('git.changes.lastCommit', { subject })}
            />
          </View>
        }
        renderItem={({ item }) => (
          <ChangeRow
            change={item}
            isSelected={!deselectedPaths.has(item.path)}
            onToggle={() => togglePath(item.path)}
            onPress={() => setDiffPath(item.path)}
          />
        )}
      />
      {changes.length > 0 && !controller.isPending && (
        <View className="px-4 pt-2 pb-4">
          {head.kind === 'branch' ? (
            <Button
              icon={GitCommitLine}
              label={t('git.commit.title', { count: selection.length })}
              disabled={selection.length === 0}
              onPress={() => controller.setDialog({ kind: 'commit', changes: selection })}
            />
          ) : (
            <Button
              label={t('git.commit.needsBranch')}
              onPress={() => controller.setDialog({ kind: 'newBranch' })}
            />
          )}
        </View>
      )}
    </>
  );
}

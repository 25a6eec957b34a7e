import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChangeList } from './ChangeList';
import { CommandFeedback } from './CommandFeedback';
import { RefList } from './RefList';
import { RepositoryHeader } from './RepositoryHeader';
import { SyncBar } from './SyncBar';
import type { RepositoryProps } from './useGitController';

interface RepositoryViewProps extends RepositoryProps {
  onDismiss: () => void;
}

export function RepositoryView({ status, controller, onDismiss }: RepositoryViewProps): ReactNode {
  const { t } = useTranslation();
  const hasCommits = status.lastCommitSubject !== undefined;
  const [tab, setTab] = useState<'refs' | 'changes'>(hasCommits ? 'refs' : 'changes');
  const tabs = [
    { value: 'refs', label: t('git.refs.tab') },
    { value: 'changes', label: t('git.changes.tab', { count: status.changes.length }) },
  ] as const;

  // It scrolls with the list, which would otherwise have no room in landscape.
  const header = (
    <View className="gap-3 px-4 pt-1">
      <RepositoryHeader status={status} controller={controller} />
      <SyncBar status={status} controller={controller} />
      <SegmentedControl label={t('git.title')} options={tabs} value={tab} onChange={setTab} />
    </View>
  );

  return (
    <>
      {tab === 'refs' ? (
        <RefList header={header} head={status.head} controller={controller} />
      ) : (
        <ChangeList
          header={header}
          status={status}
          controller={controller}
          onOpenFile={onDismiss}
        />
      )}
      <CommandFeedback controller={controller} />
    </>
  );
}

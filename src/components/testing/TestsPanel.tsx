import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlaskLine from 'react-native-remix-icon/src/icons/FlaskLine';
import { useAppStore } from '@/hooks/useAppStore';
import { listTestRows } from '@/lib/testing/testTree';
import { createTestRunStore } from '@/stores/testRunStore';
import { CompileProgress } from '../processes/CompileProgress';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { TestResultRow } from './TestResultRow';
import { TestRunError } from './TestRunError';
import { TestSummary } from './TestSummary';

export function TestsPanel(): ReactNode {
  const { t } = useTranslation();
  const { phase, tree, runError, runTests, stopTests } = useAppStore(
    createTestRunStore,
    (state) => state,
  );

  if (phase === 'building') return <CompileProgress onCancel={stopTests} />;
  if (phase !== 'running' && tree.size === 0 && !runError) {
    return (
      <EmptyState
        icon={FlaskLine}
        title={t('testing.emptyTitle')}
        message={t('testing.emptyMessage')}
        action={{ label: t('testing.runAll'), onPress: () => runTests({}) }}
      />
    );
  }
  return (
    <View className="flex-1">
      <TestSummary />
      <TestResults />
    </View>
  );
}

function TestResults(): ReactNode {
  const tree = useAppStore(createTestRunStore, (state) => state.tree);
  const [expansionOverrides, setExpansionOverrides] = useState<Record<string, boolean>>({});
  const rows = useMemo(() => listTestRows(tree, expansionOverrides), [tree, expansionOverrides]);

  return (
    <List
      data={rows}
      keyExtractor={({ node }) => node.id}
      ListHeaderComponent={TestRunError}
      renderItem={({ item }) => (
        <TestResultRow
          row={item}
          onToggle={() =>
            setExpansionOverrides({ ...expansionOverrides, [item.node.id]: !item.isExpanded })
          }
        />
      )}
    />
  );
}

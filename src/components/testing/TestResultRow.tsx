import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import PlayLine from 'react-native-remix-icon/src/icons/PlayLine';
import { useAppStore } from '@/hooks/useAppStore';
import type { TestRow } from '@/lib/testing/testTree';
import { createTestRunStore } from '@/stores/testRunStore';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TestFailure } from './TestFailure';
import { TestStatusIcon } from './TestStatusIcon';

const INDENT_WIDTH = 16;
const CONTENT_CLASSES = 'min-h-11 flex-1 flex-row items-center gap-2 py-1';

export function TestResultRow({
  row,
  onToggle,
}: {
  row: TestRow;
  onToggle: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const rerunTests = useAppStore(createTestRunStore, (state) => state.rerunTests);
  const isFinished = useAppStore(createTestRunStore, (state) => state.phase === 'idle');
  const { node, status, depth, isExpanded } = row;
  const label = `${node.name}, ${t(`testing.status.${status}`)}`;

  const content = (
    <>
      <TestStatusIcon status={status} />
      <View className="flex-1">
        <Text variant={isExpanded === null ? 'body' : 'label'} numberOfLines={2}>
          {node.name}
        </Text>
        {node.status === 'skipped' && node.message ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {node.message}
          </Text>
        ) : null}
      </View>
      {node.durationMs !== undefined && (
        <Text variant="codeCaption" color="muted">
          {t('testing.duration', { durationMs: node.durationMs })}
        </Text>
      )}
    </>
  );

  return (
    <View style={{ paddingLeft: depth * INDENT_WIDTH }}>
      <View className="flex-row items-center pr-1">
        {isExpanded === null ? (
          <View accessible aria-label={label} className={`${CONTENT_CLASSES} pl-8`}>
            {content}
          </View>
        ) : (
          <Touchable
            aria-label={label}
            aria-expanded={isExpanded}
            className={`${CONTENT_CLASSES} pl-2`}
            onPress={onToggle}
          >
            <Icon icon={isExpanded ? ArrowDownSLine : ArrowRightSLine} size={16} />
            {content}
          </Touchable>
        )}
        <IconButton
          icon={PlayLine}
          iconSize={16}
          label={t('testing.rerunNamed', { name: node.name })}
          disabled={!isFinished}
          onPress={() => rerunTests([node])}
        />
      </View>
      {node.status === 'failed' && <TestFailure node={node} />}
    </View>
  );
}

import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import ErrorWarningFill from 'react-native-remix-icon/src/icons/ErrorWarningFill';
import PlayFill from 'react-native-remix-icon/src/icons/PlayFill';
import { useAppStore } from '@/hooks/useAppStore';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import type { ExplorerNode, ExplorerRow } from '@/lib/files/explorerTree';
import { createFilesStore } from '@/stores/filesStore';
import { Icon } from '../ui/Icon';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryIcon } from './EntryIcon';

const INDENT_WIDTH = 16;
/** Deeper rows are not indented further, so that their names stay readable. */
const MAX_INDENT_DEPTH = 8;

interface EntryRowProps extends ExplorerRow {
  /** Whether the drawer is open. */
  isVisible: boolean;
  isActive: boolean;
  isMainClass: boolean;
  isExcluded: boolean;
  severity?: Diagnostic['severity'];
  onPress: (node: ExplorerNode) => void;
  onLongPress: (node: ExplorerNode) => void;
}

export const EntryRow = memo(function EntryRow({
  node,
  depth,
  isExpanded,
  isVisible,
  isActive,
  isMainClass,
  isExcluded,
  severity,
  onPress,
  onLongPress,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const typeKind = useAppStore(createFilesStore, (state) =>
    node.kind === 'type' ? state.typeKinds[node.path] : undefined,
  );
  const requestTypeKind = useAppStore(createFilesStore, (state) => state.requestTypeKind);
  const marks = [
    isMainClass && t('explorer.marks.mainClass'),
    isExcluded && t('explorer.marks.excluded'),
    severity && t(`explorer.marks.${severity}`),
  ];

  useEffect(() => {
    if (isVisible && node.kind === 'type') requestTypeKind(node.path);
  }, [isVisible, node, requestTypeKind]);

  return (
    <Touchable
      aria-label={node.label}
      aria-selected={isActive}
      aria-expanded={node.children ? isExpanded : undefined}
      accessibilityHint={marks.filter(Boolean).join('. ')}
      className={`mx-2 h-11 flex-row items-center gap-2 rounded-lg pr-2.5 pl-1.5 ${isActive ? 'bg-subtle' : ''}`}
      onPress={() => onPress(node)}
      onLongPress={() => onLongPress(node)}
    >
      <View
        className="w-[18px]"
        style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
      >
        {node.children && <Icon icon={isExpanded ? ArrowDownSLine : ArrowRightSLine} size={18} />}
      </View>
      <EntryIcon kind={node.kind} path={node.path} typeKind={typeKind} />
      <Text
        numberOfLines={1}
        ellipsizeMode="middle"
        color={isExcluded ? 'muted' : 'foreground'}
        className={`flex-1 ${isExcluded ? 'line-through' : ''}`}
      >
        {node.label}
      </Text>
      {severity === 'error' && <Icon icon={ErrorWarningFill} size={16} color="error" />}
      {severity === 'warning' && (
        <View className="px-1">
          <StatusDot color="warningSquiggle" />
        </View>
      )}
      {isMainClass && <Icon icon={PlayFill} size={16} color="success" />}
    </Touchable>
  );
});

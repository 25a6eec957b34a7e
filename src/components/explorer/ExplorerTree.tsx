import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FolderLine from 'react-native-remix-icon/src/icons/FolderLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { useDiagnostics } from '@/hooks/useDiagnostics';
import { useProjectRoots } from '@/hooks/useProjectRoots';
import {
  buildExplorerTree,
  collectSeverities,
  findFirstSourceDirectory,
  listVisibleRows,
  type ExplorerNode,
  type ExplorerRow,
} from '@/lib/files/explorerTree';
import type { FileNode } from '@/lib/files/fileNode';
import { listTypePaths } from '@/lib/files/projectRoots';
import type { Project } from '@/lib/projects/project';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createFilesStore } from '@/stores/filesStore';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { showToast } from '../ui/toast';
import { EntryRow } from './EntryRow';

interface ExplorerTreeProps {
  files: ReadonlyMap<string, FileNode>;
  project: Project;
  isVisible: boolean;
  onOpenFile: () => void;
  onLongPress: (node: ExplorerNode) => void;
}

export function ExplorerTree({
  files,
  project,
  isVisible,
  onOpenFile,
  onLongPress,
}: ExplorerTreeProps): ReactNode {
  const { t } = useTranslation();
  const container = useContainer();
  const { toggleDirectory, revealPath } = container.get(createFilesStore).getState();
  const { openFile } = container.get(createDocumentsStore).getState();
  const roots = useProjectRoots();
  const mainClass = useAppStore(
    createBuildModelStore,
    (state) => project.mainClass ?? state.model?.mainClass,
  );
  const expandedPaths = useAppStore(createFilesStore, (state) => state.expandedPaths);
  const activePath = useAppStore(createDocumentsStore, (state) => state.activePath);
  // Diagnostics change while the user types, and a closed drawer need not follow them.
  const diagnostics = useDiagnostics(isVisible);
  const listRef = useRef<FlashListRef<ExplorerRow>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);

  const tree = useMemo(() => buildExplorerTree(files.values(), roots), [files, roots]);
  const rows = useMemo(() => listVisibleRows(tree, expandedPaths), [tree, expandedPaths]);
  const severities = useMemo(() => collectSeverities(diagnostics ?? []), [diagnostics]);
  const mainClassPaths = mainClass ? listTypePaths(roots, mainClass) : [];

  const initialDirectory = useMemo(
    () => (activePath === null ? findFirstSourceDirectory(tree) : undefined),
    [activePath, tree],
  );
  useEffect(() => {
    if (initialDirectory !== undefined) revealPath(initialDirectory);
  }, [initialDirectory, revealPath]);

  // Each time the explorer appears, it expands the active file's directories and scrolls to it once.
  const pendingScrollPath = useRef<string | null>(null);
  useEffect(() => {
    pendingScrollPath.current = isVisible ? activePath : null;
    if (isVisible && activePath !== null) revealPath(activePath);
  }, [activePath, isVisible, revealPath]);
  useEffect(() => {
    const index = rows.findIndex(({ node }) => node.path === pendingScrollPath.current);
    if (index < 0 || !isListLoaded || !listRef.current) return;
    pendingScrollPath.current = null;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex)
      void listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  }, [isListLoaded, rows]);

  const handlePress = useCallback(
    ({ path, label }: ExplorerNode) => {
      const target = files.get(files.get(path)?.linkTarget ?? path);
      if (!target || target.linkTarget !== undefined) {
        showToast(t('explorer.linkUnavailable', { name: label }));
      } else if (target.kind === 'dir') {
        toggleDirectory(target.path);
      } else {
        void openFile(target.path);
        onOpenFile();
      }
    },
    [files, onOpenFile, openFile, t, toggleDirectory],
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={FolderLine}
        title={t('explorer.empty.title')}
        message={t('explorer.empty.message')}
      />
    );
  }
  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={({ node }) => node.path}
      contentContainerStyle={styles.content}
      onLoad={() => setIsListLoaded(true)}
      renderItem={({ item }) => (
        <EntryRow
          {...item}
          isVisible={isVisible}
          isActive={item.node.path === activePath}
          isMainClass={mainClassPaths.includes(item.node.path)}
          isExcluded={project.excludedPaths.includes(item.node.path)}
          severity={item.isExpanded ? undefined : severities.get(item.node.path)}
          onPress={handlePress}
          onLongPress={onLongPress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 8 } });

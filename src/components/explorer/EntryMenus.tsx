import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Box3Line from 'react-native-remix-icon/src/icons/Box3Line';
import BracesLine from 'react-native-remix-icon/src/icons/BracesLine';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import FileAddLine from 'react-native-remix-icon/src/icons/FileAddLine';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import FolderAddLine from 'react-native-remix-icon/src/icons/FolderAddLine';
import ListUnordered from 'react-native-remix-icon/src/icons/ListUnordered';
import PencilLine from 'react-native-remix-icon/src/icons/PencilLine';
import PlugLine from 'react-native-remix-icon/src/icons/PlugLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useProjectRoots } from '@/hooks/useProjectRoots';
import { TYPE_KEYWORDS, type EntryKind } from '@/lib/files/entryNames';
import type { ExplorerNode } from '@/lib/files/explorerTree';
import { describeDirectory, findFirstSourceRoot, getPackageName } from '@/lib/files/projectRoots';
import { getParentPath } from '@/lib/paths';
import { createDocumentsStore } from '@/stores/documentsStore';
import { useRunMenuItems } from '../processes/useRunMenuItems';
import type { IconComponent } from '../ui/Icon';
import { Menu, type MenuItem } from '../ui/Menu';
import { showErrorToast, showToast } from '../ui/toast';
import type { EntryPrompt } from './EntryDialog';

const JAVA_ENTRY_KINDS: EntryKind[] = [...TYPE_KEYWORDS, 'package'];
const PLAIN_ENTRY_KINDS: EntryKind[] = ['file', 'directory'];
const ENTRY_ICONS: Record<EntryKind, IconComponent> = {
  class: BracesLine,
  interface: PlugLine,
  enum: ListUnordered,
  package: Box3Line,
  file: FileAddLine,
  directory: FolderAddLine,
};

interface MenuProps {
  projectName: string;
  onPrompt: (prompt: EntryPrompt) => void;
  onDismiss: () => void;
}

/** The header's menu. A type goes beside the active file, and a plain file into the project root. */
export function NewEntryMenu(props: MenuProps): ReactNode {
  const { t } = useTranslation();
  const roots = useProjectRoots();
  const createItems = useCreateItems(props);
  const activeDirectory = getParentPath(
    useAppStore(createDocumentsStore, (state) => state.activePath) ?? '',
  );
  const packageDirectory =
    getPackageName(roots, activeDirectory) === null ? findFirstSourceRoot(roots) : activeDirectory;
  const items = [
    ...(packageDirectory === null ? [] : createItems(JAVA_ENTRY_KINDS, packageDirectory)),
    ...createItems(PLAIN_ENTRY_KINDS, ''),
  ];
  return <Menu title={t('explorer.new')} items={items} onDismiss={props.onDismiss} />;
}

interface EntryMenuProps extends MenuProps {
  node: ExplorerNode;
}

/** The long-press menu of a row. */
export function EntryMenu({ node, ...props }: EntryMenuProps): ReactNode {
  const { t } = useTranslation();
  const isPackage = getPackageName(useProjectRoots(), node.path) !== null;
  const createItems = useCreateItems(props);
  const runItems = useRunMenuItems(node.kind === 'type' ? node.path : null);
  const creatableKinds = isPackage
    ? [...JAVA_ENTRY_KINDS, ...PLAIN_ENTRY_KINDS]
    : PLAIN_ENTRY_KINDS;

  function copyPath(): void {
    setStringAsync(node.path).then(() => showToast(t('explorer.pathCopied')), showErrorToast);
  }

  const items: MenuItem[] = [
    ...runItems,
    // The menu's title already says where the new entry goes.
    ...createItems(node.children ? creatableKinds : [], node.path).map((item) => ({
      ...item,
      description: undefined,
    })),
    {
      label: t('common.rename'),
      icon: PencilLine,
      onPress: () => props.onPrompt({ action: 'rename', node }),
    },
    { label: t('explorer.copyPath'), icon: FileCopyLine, onPress: copyPath },
    {
      label: t('common.delete'),
      icon: DeleteBinLine,
      isDestructive: true,
      onPress: () => props.onPrompt({ action: 'delete', node }),
    },
  ];
  return <Menu title={node.label} items={items} onDismiss={props.onDismiss} />;
}

function useCreateItems({
  projectName,
  onPrompt,
}: MenuProps): (kinds: EntryKind[], directory: string) => MenuItem[] {
  const { t } = useTranslation();
  const roots = useProjectRoots();
  return (kinds, directory) => {
    const location = t('explorer.location', {
      location: describeDirectory(roots, directory) || projectName,
    });
    return kinds.map((kind) => ({
      label: t(`explorer.create.${kind}`),
      description: location,
      icon: ENTRY_ICONS[kind],
      onPress: () => onPrompt({ action: 'create', target: { kind, directory }, location }),
    }));
  };
}

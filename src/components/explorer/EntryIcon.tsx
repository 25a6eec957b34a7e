import type { ReactNode } from 'react';
import Box3Line from 'react-native-remix-icon/src/icons/Box3Line';
import FileCodeLine from 'react-native-remix-icon/src/icons/FileCodeLine';
import FileTextLine from 'react-native-remix-icon/src/icons/FileTextLine';
import FileZipLine from 'react-native-remix-icon/src/icons/FileZipLine';
import FolderFill from 'react-native-remix-icon/src/icons/FolderFill';
import FolderLine from 'react-native-remix-icon/src/icons/FolderLine';
import ImageLine from 'react-native-remix-icon/src/icons/ImageLine';
import Link from 'react-native-remix-icon/src/icons/Link';
import MarkdownLine from 'react-native-remix-icon/src/icons/MarkdownLine';
import type { ExplorerNode } from '@/lib/files/explorerTree';
import type { TypeKind } from '@/lib/files/fileNode';
import { Icon, type IconComponent } from '../ui/Icon';
import { SymbolIcon } from '../ui/SymbolIcon';

const ICON_SIZE = 18;

const KIND_ICONS = {
  sourceRoot: { icon: FolderFill, color: 'info' },
  resourceRoot: { icon: FolderFill, color: 'type' },
  testRoot: { icon: FolderFill, color: 'success' },
  package: { icon: Box3Line },
  directory: { icon: FolderLine },
  link: { icon: Link },
} as const;

const FILE_ICONS: [RegExp, IconComponent][] = [
  [/\.(java|kts?|groovy|gradle|xml|html|json|toml|ya?ml)$/i, FileCodeLine],
  [/\.md$/i, MarkdownLine],
  [/\.(jar|zip|gz)$/i, FileZipLine],
  [/\.(png|jpe?g|gif|svg|webp)$/i, ImageLine],
];

interface EntryIconProps extends Pick<ExplorerNode, 'kind' | 'path'> {
  typeKind?: TypeKind;
}

export function EntryIcon({ kind, path, typeKind = 'class' }: EntryIconProps): ReactNode {
  if (kind === 'type') return <SymbolIcon kind={typeKind} />;
  if (kind !== 'file') return <Icon size={ICON_SIZE} {...KIND_ICONS[kind]} />;
  const icon = FILE_ICONS.find(([pattern]) => pattern.test(path))?.[1] ?? FileTextLine;
  return <Icon icon={icon} size={ICON_SIZE} />;
}

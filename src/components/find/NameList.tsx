import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FindMatch } from '@/lib/find/findMatch';
import { getParentPath } from '@/lib/paths';
import { EntryIcon } from '../explorer/EntryIcon';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PreviewText } from './PreviewText';
import { useOpenMatch } from './useOpenMatch';

interface NameListProps {
  matches: FindMatch[];
  header: ReactElement;
}

/** The results of the Classes and Files scopes: each name, above the file that it is in. */
export function NameList({ matches, header }: NameListProps): ReactNode {
  return (
    <List
      data={matches}
      ListHeaderComponent={header}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <NameRow {...item} />}
    />
  );
}

function NameRow({ path, line, col, preview, typeKind }: FindMatch): ReactNode {
  const openMatch = useOpenMatch();
  const location = typeKind ? `${path}:${line}` : getParentPath(path);
  return (
    <Touchable
      aria-label={preview.text}
      accessibilityHint={location}
      className="min-h-13 flex-row items-center gap-3 px-4 py-1.5"
      onPress={() => openMatch(path, typeKind && { line, col })}
    >
      <EntryIcon kind={typeKind ? 'type' : 'file'} path={path} typeKind={typeKind} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          <PreviewText {...preview} />
        </Text>
        {location !== '' && (
          <Text variant="codeCaption" color="muted" numberOfLines={1} ellipsizeMode="head">
            {location}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

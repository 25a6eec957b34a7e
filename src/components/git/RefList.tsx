import { isThisYear } from 'date-fns/isThisYear';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CloudLine from 'react-native-remix-icon/src/icons/CloudLine';
import GitBranchLine from 'react-native-remix-icon/src/icons/GitBranchLine';
import PriceTag3Line from 'react-native-remix-icon/src/icons/PriceTag3Line';
import { useAppStore } from '@/hooks/useAppStore';
import { isCheckedOut, type GitRef, type Head } from '@/lib/git/repository';
import { createGitStore } from '@/stores/gitStore';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { SheetList } from './SheetList';
import type { GitController } from './useGitController';

const REF_ICONS = { branch: GitBranchLine, remoteBranch: CloudLine, tag: PriceTag3Line };

/** A string is a section's title. */
type ListItem = GitRef | string;

interface RefListProps {
  header: ReactNode;
  head: Head;
  controller: GitController;
}

export function RefList({ header, head, controller }: RefListProps): ReactNode {
  const { t } = useTranslation();
  const refs = useAppStore(createGitStore, (state) => state.refs);
  const [filter, setFilter] = useState('');

  const query = filter.trim().toLowerCase();
  const matches = refs.filter(({ name }) => name.toLowerCase().includes(query));
  const branches = matches.filter(({ kind }) => kind !== 'tag');
  const tags = matches.filter(({ kind }) => kind === 'tag');
  const items = [
    ...createSection(t('git.refs.branches'), branches),
    ...createSection(t('git.refs.tags'), tags),
  ];

  return (
    <SheetList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.fullName)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={
        <>
          {header}
          <SearchField
            className="mx-4 mt-3"
            placeholder={t('git.refs.filter')}
            value={filter}
            onChangeText={setFilter}
          />
        </>
      }
      ListEmptyComponent={
        <Text color="muted" className="px-8 py-10 text-center">
          {refs.length === 0 ? t('git.refs.empty') : t('git.refs.noMatches')}
        </Text>
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle title={item} />
        ) : (
          <RefRow
            gitRef={item}
            isCurrent={isCheckedOut(item, head)}
            onCheckOut={() => controller.run({ kind: 'checkout', target: item })}
          />
        )
      }
    />
  );
}

function createSection(title: string, refs: GitRef[]): ListItem[] {
  return refs.length > 0 ? [title, ...refs] : [];
}

interface RefRowProps {
  gitRef: GitRef;
  isCurrent: boolean;
  onCheckOut: () => void;
}

function RefRow({
  gitRef: { kind, name, committedAt },
  isCurrent,
  onCheckOut,
}: RefRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessibilityLabel={t('git.refs.checkOut', { name })}
      leading={<Icon icon={REF_ICONS[kind]} size={18} />}
      title={
        <Text variant="code" numberOfLines={2}>
          {name}
        </Text>
      }
      trailing={
        <>
          {kind === 'tag' && (
            <Text variant="caption" color="muted">
              {t(isThisYear(committedAt) ? 'git.refs.date' : 'git.refs.dateWithYear', {
                date: new Date(committedAt),
              })}
            </Text>
          )}
          {isCurrent && <Icon icon={CheckLine} color="accent" />}
        </>
      }
      onPress={isCurrent ? undefined : onCheckOut}
    />
  );
}

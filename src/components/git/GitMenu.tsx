import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CloudLine from 'react-native-remix-icon/src/icons/CloudLine';
import GitBranchLine from 'react-native-remix-icon/src/icons/GitBranchLine';
import Key2Line from 'react-native-remix-icon/src/icons/Key2Line';
import { parseRemote } from '@/lib/git/remoteUrl';
import { Menu, type MenuItem } from '../ui/Menu';
import type { RepositoryProps } from './useGitController';

export function GitMenu({
  status: { remoteUrl },
  controller: { setDialog },
}: RepositoryProps): ReactNode {
  const { t } = useTranslation();
  const remote = parseRemote(remoteUrl ?? '');
  const items: MenuItem[] = [
    {
      label: t('git.newBranch.title'),
      icon: GitBranchLine,
      onPress: () => setDialog({ kind: 'newBranch' }),
    },
    {
      label: remoteUrl === undefined ? t('git.remote.add') : t('git.remote.title'),
      description: remoteUrl,
      icon: CloudLine,
      onPress: () => setDialog({ kind: 'remote' }),
    },
    {
      label: t('git.token.label'),
      description: remote?.host,
      icon: Key2Line,
      disabled: !remote?.isConfidential,
      onPress: () => setDialog({ kind: 'token' }),
    },
  ];
  return <Menu items={items} onDismiss={() => setDialog(null)} />;
}

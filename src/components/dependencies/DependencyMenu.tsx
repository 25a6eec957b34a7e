import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import FileCodeLine from 'react-native-remix-icon/src/icons/FileCodeLine';
import PriceTag3Line from 'react-native-remix-icon/src/icons/PriceTag3Line';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import type { Dependency } from '@/lib/build/buildModel';
import { createDependencyActions } from '@/stores/dependencyActions';
import { Menu } from '../ui/Menu';
import { showErrorToast, showToast } from '../ui/toast';
import { useShowDeclaration } from './useShowDeclaration';

interface DependencyMenuProps {
  dependency: Dependency;
  onChangeVersion: () => void;
  onDismiss: () => void;
}

export function DependencyMenu({
  dependency,
  onChangeVersion,
  onDismiss,
}: DependencyMenuProps): ReactNode {
  const { t } = useTranslation();
  const actions = useContainer().get(createDependencyActions);
  const showDeclaration = useShowDeclaration();
  const { artifactId: name, path, line } = dependency;

  const removal = useAsyncAction(async () => {
    await actions.removeDependency(dependency);
    showToast(t('dependencies.removed', { name, path }));
  }, showErrorToast);

  return (
    <Menu
      title={name}
      onDismiss={onDismiss}
      items={[
        { label: t('dependencies.changeVersion'), icon: PriceTag3Line, onPress: onChangeVersion },
        {
          label: t('dependencies.showDeclaration'),
          description: `${path}:${line}`,
          icon: FileCodeLine,
          onPress: () => showDeclaration(dependency),
        },
        {
          label: t('dependencies.remove'),
          icon: DeleteBinLine,
          isDestructive: true,
          onPress: removal.run,
        },
      ]}
    />
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import DownloadCloud2Line from 'react-native-remix-icon/src/icons/DownloadCloud2Line';
import More2Fill from 'react-native-remix-icon/src/icons/More2Fill';
import { DEPENDENCY_SCOPES, type Dependency } from '@/lib/build/buildModel';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { SectionTitle } from '../ui/SectionTitle';
import { ChangeVersionDialog } from './ChangeVersionDialog';
import { DependencyMenu } from './DependencyMenu';
import { LibraryRow } from './LibraryRow';

interface DependencyListProps {
  dependencies: Dependency[];
  header: ReactElement;
}

/** The declared dependencies, grouped by scope. */
export function DependencyList({ dependencies, header }: DependencyListProps): ReactNode {
  const { t } = useTranslation();
  const [selectedDependency, setSelectedDependency] = useState<Dependency | null>(null);
  const [versionTarget, setVersionTarget] = useState<Dependency | null>(null);
  const items = DEPENDENCY_SCOPES.flatMap((scope) => {
    const members = dependencies.filter((dependency) => dependency.scope === scope);
    return members.length === 0 ? [] : [scope, ...members];
  });

  return (
    <>
      <List
        data={items}
        getItemType={(item) => typeof item}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle title={t(`dependencies.scopes.${item}`)} />
          ) : (
            <LibraryRow
              library={item}
              leading={<ResolvedIcon isResolved={item.resolved} />}
              action={
                <View className="-mr-3">
                  <IconButton
                    icon={More2Fill}
                    iconSize={18}
                    label={t('dependencies.optionsFor', { name: item.artifactId })}
                    onPress={() => setSelectedDependency(item)}
                  />
                </View>
              }
            />
          )
        }
      />
      {selectedDependency && (
        <DependencyMenu
          dependency={selectedDependency}
          onChangeVersion={() => setVersionTarget(selectedDependency)}
          onDismiss={() => setSelectedDependency(null)}
        />
      )}
      {versionTarget && (
        <ChangeVersionDialog dependency={versionTarget} onDismiss={() => setVersionTarget(null)} />
      )}
    </>
  );
}

function ResolvedIcon({ isResolved }: { isResolved: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={isResolved ? t('dependencies.downloaded') : t('dependencies.notDownloaded')}
    >
      {isResolved ? (
        <Icon icon={CheckboxCircleLine} color="success" />
      ) : (
        <Icon icon={DownloadCloud2Line} color="warning" />
      )}
    </View>
  );
}

import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import Download2Fill from 'react-native-remix-icon/src/icons/Download2Fill';
import StackLine from 'react-native-remix-icon/src/icons/StackLine';
import { useAppStore } from '@/hooks/useAppStore';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createProjectsStore, selectActiveProject } from '@/stores/projectsStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { DependenciesStatus } from './DependenciesStatus';
import { DependencyList } from './DependencyList';
import { ResolveProgress } from './ResolveProgress';
import { useResolve } from './useResolve';

export function DependenciesScreen(): ReactNode {
  const { t } = useTranslation();
  const buildType = useAppStore(
    createProjectsStore,
    (state) => selectActiveProject(state)?.buildType,
  );
  if (!buildType) return <Redirect href="/" />;

  return (
    <Screen>
      <Header title={t('dependencies.title')} />
      {buildType === 'plain' ? (
        <EmptyState
          icon={StackLine}
          title={t('dependencies.plain.title')}
          message={t('dependencies.plain.message')}
        />
      ) : (
        <>
          <View className="flex-1">
            <DependenciesContent />
          </View>
          <DependenciesFooter />
        </>
      )}
    </Screen>
  );
}

function DependenciesContent(): ReactNode {
  const { t } = useTranslation();
  const { model, loadError, reloadModel } = useAppStore(createBuildModelStore, (state) => state);

  if (loadError) {
    return <ErrorState title={t('build.loadFailed')} error={loadError} onRetry={reloadModel} />;
  }
  if (!model) return <Skeleton />;
  if (model.dependencies.length > 0) {
    return (
      <DependencyList
        dependencies={model.dependencies}
        header={<DependenciesStatus model={model} />}
      />
    );
  }
  return (
    <>
      <DependenciesStatus model={model} />
      <EmptyState
        icon={StackLine}
        title={t('dependencies.empty.title')}
        message={t('dependencies.empty.message')}
      />
    </>
  );
}

function DependenciesFooter(): ReactNode {
  const { t } = useTranslation();
  const { progress, startResolve, cancelResolve } = useResolve();
  const model = useAppStore(createBuildModelStore, (state) => state.model);
  const isEmpty = model?.dependencies.length === 0 && model.missingArtifacts.length === 0;

  return (
    <View className="gap-2 px-4 pt-2 pb-4">
      {progress && <ResolveProgress progress={progress} />}
      {/* Cancel takes the position of Add, so that a double tap on Resolve does not reach it. */}
      <View className="flex-row gap-2">
        {progress ? (
          <Button
            variant="outline"
            className="flex-1"
            label={t('common.cancel')}
            onPress={cancelResolve}
          />
        ) : (
          <Button
            variant={isEmpty ? 'primary' : 'outline'}
            className="flex-1"
            icon={AddLine}
            label={t('dependencies.add')}
            disabled={!model?.buildFilePaths.length}
            onPress={() => router.navigate('/dependencies/add')}
          />
        )}
        {!isEmpty && (
          <Button
            className="flex-1"
            icon={Download2Fill}
            label={t('dependencies.resolve')}
            disabled={!model}
            loading={progress !== null}
            onPress={startResolve}
          />
        )}
      </View>
    </View>
  );
}

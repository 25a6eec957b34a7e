import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { describeError } from '@/i18n/describeError';
import type { BuildModel, DependencyScope } from '@/lib/build/buildModel';
import { findLatestStableVersion, type LibraryVersion } from '@/lib/build/coordinates';
import { getDefaultBuildFilePath } from '@/lib/build/modelQueries';
import { createDependencyActions } from '@/stores/dependencyActions';
import { createDocumentsStore } from '@/stores/documentsStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { Menu } from '../ui/Menu';
import { navigateBack } from '../ui/navigateBack';
import { Text } from '../ui/Text';
import { playHaptic } from '../ui/haptics';
import { ScopeField } from './ScopeField';
import { SelectField } from './SelectField';
import { useVersions } from './useVersions';
import { VersionMenu } from './VersionMenu';
import { VersionsFailure } from './VersionsFailure';

interface AddDependencyFormProps {
  model: BuildModel;
  /** With an empty `version`, the form proposes the latest stable one. */
  library: LibraryVersion;
  onBack: () => void;
}

export function AddDependencyForm({ model, library, onBack }: AddDependencyFormProps): ReactNode {
  const { t } = useTranslation();
  const actions = useContainer().get(createDependencyActions);
  const activePath = useAppStore(createDocumentsStore, (state) => state.activePath);
  const versions = useVersions(library);
  const [chosenVersion, setChosenVersion] = useState(library.version);
  const [scope, setScope] = useState<DependencyScope>('compile');
  const [buildFilePath, setBuildFilePath] = useState(getDefaultBuildFilePath(model, activePath));
  const [openMenu, setOpenMenu] = useState<'version' | 'buildFile' | null>(null);
  const publishedVersions = versions.data ?? [];
  const version = chosenVersion || (findLatestStableVersion(publishedVersions) ?? '');

  const submission = useAsyncAction(async () => {
    await actions.addDependency(buildFilePath, { ...library, version, scope });
    playHaptic('success');
    navigateBack();
  });

  const footer = (
    <>
      {submission.error && <Banner tone="error" message={describeError(submission.error)} />}
      <Button
        label={t('dependencies.add')}
        disabled={version === ''}
        loading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );

  return (
    <FormScreen title={t('dependencies.addTitle')} footer={footer} onBack={onBack}>
      <View>
        <Text variant="title">{library.artifactId}</Text>
        <Text variant="code" color="muted">
          {library.groupId}
        </Text>
      </View>
      <VersionsFailure versions={versions} />
      <SelectField
        label={t('dependencies.version')}
        value={version}
        isLoading={!versions.data && !versions.error}
        onPress={publishedVersions.length > 0 ? () => setOpenMenu('version') : undefined}
      />
      {model.buildFilePaths.length > 1 && (
        <SelectField
          label={t('dependencies.buildFile')}
          value={buildFilePath}
          onPress={() => setOpenMenu('buildFile')}
        />
      )}
      <ScopeField value={scope} onChange={setScope} />

      {openMenu === 'version' && (
        <VersionMenu
          versions={publishedVersions}
          selectedVersion={version}
          onSelect={setChosenVersion}
          onDismiss={() => setOpenMenu(null)}
        />
      )}
      <Menu
        visible={openMenu === 'buildFile'}
        title={t('dependencies.buildFile')}
        items={model.buildFilePaths.map((path) => ({
          label: path,
          isSelected: path === buildFilePath,
          onPress: () => setBuildFilePath(path),
        }))}
        onDismiss={() => setOpenMenu(null)}
      />
    </FormScreen>
  );
}

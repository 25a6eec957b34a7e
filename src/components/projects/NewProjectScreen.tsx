import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { describeError } from '@/i18n/describeError';
import { createNewProjectSchema } from '@/lib/projects/newProjectSchema';
import { BUILD_TYPES } from '@/lib/projects/project';
import type { ProjectTemplate } from '@/lib/projects/templates';
import { createProjectOperations } from '@/stores/projectOperations';
import { createProjectsStore } from '@/stores/projectsStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { LayoutPreview } from './LayoutPreview';

const DEFAULT_VALUES: ProjectTemplate = {
  name: '',
  buildType: 'plain',
  basePackage: '',
  mainClassName: 'Main',
};

export function NewProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const { createProject } = useContainer().get(createProjectOperations);
  const projects = useAppStore(createProjectsStore, (state) => state.projects);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createNewProjectSchema(projects.map(({ name }) => name))),
    defaultValues: DEFAULT_VALUES,
    mode: 'onChange',
  });

  async function createAndOpenProject(template: ProjectTemplate): Promise<void> {
    const project = await createProject(template);
    router.replace(`/workspace/${project.id}`);
  }

  const creation = useAsyncAction(() => handleSubmit(createAndOpenProject)());

  return (
    <FormScreen
      title={t('projects.newProject')}
      isDirty={formState.isDirty}
      footer={
        <>
          {creation.error && <Banner tone="error" message={describeError(creation.error)} />}
          <Button label={t('common.create')} loading={creation.isPending} onPress={creation.run} />
        </>
      }
    >
      <FormField control={control} name="name" label={t('projects.form.name')} autoFocus />
      <View className="gap-1.5">
        <Text variant="label">{t('projects.form.buildType')}</Text>
        <Controller
          control={control}
          name="buildType"
          render={({ field }) => (
            <SegmentedControl
              label={t('projects.form.buildType')}
              options={BUILD_TYPES.map((value) => ({
                value,
                label: t(`projects.buildTypes.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <FormField
        control={control}
        name="basePackage"
        label={t('projects.form.basePackage')}
        placeholder={t('projects.form.basePackageExample')}
        isOptional
      />
      <FormField control={control} name="mainClassName" label={t('projects.form.mainClass')} />
      <LayoutPreview control={control} />
    </FormScreen>
  );
}

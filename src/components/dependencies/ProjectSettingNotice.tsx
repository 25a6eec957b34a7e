import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import type { BuildModel } from '@/lib/build/buildModel';
import { getFileName } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import { createProjectsStore } from '@/stores/projectsStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/toast';

interface ProjectSettingNoticeProps {
  project: Project;
  model: BuildModel;
  className: string;
}

/** Offers the settings that the build files call for, one at a time. */
export function ProjectSettingNotice({
  project,
  model,
  className,
}: ProjectSettingNoticeProps): ReactNode {
  const { t } = useTranslation();
  const updateProject = useAppStore(createProjectsStore, (state) => state.updateProject);
  const runtimeLevel = useAppStore(
    createRuntimeStore,
    ({ runtime }) => runtime?.featureVersion ?? 0,
  );
  const [dismissedLevel, setDismissedLevel] = useState(0);
  const [processorStep, setProcessorStep] = useState<'notice' | 'review' | 'dismissed'>('notice');
  const declaredLevel = model.declaredLanguageLevel ?? 0;
  const level = Math.min(declaredLevel, runtimeLevel);

  function applySetting(changes: Partial<Project>): void {
    updateProject(project.id, changes).catch(showErrorToast);
    setProcessorStep('notice');
  }

  if (level > project.languageLevel && level !== dismissedLevel) {
    return (
      <Banner
        tone="info"
        className={className}
        message={
          level < declaredLevel
            ? t('build.notices.languageLevelTooHigh', { declaredLevel, level })
            : t('build.notices.languageLevel', { declaredLevel })
        }
        action={{
          label: t('build.notices.useLanguageLevel', { level }),
          onPress: () => applySetting({ languageLevel: level }),
        }}
        onDismiss={() => setDismissedLevel(level)}
      />
    );
  }
  if (
    model.processorJars.length === 0 ||
    project.allowAnnotationProcessors ||
    processorStep === 'dismissed'
  )
    return null;
  return (
    <>
      <Banner
        tone="info"
        className={className}
        message={t('build.notices.processors')}
        action={{
          label: t('build.notices.reviewProcessors'),
          onPress: () => setProcessorStep('review'),
        }}
        onDismiss={() => setProcessorStep('dismissed')}
      />
      <ConfirmDialog
        visible={processorStep === 'review'}
        title={t('build.processors.title')}
        message={t('build.processors.message')}
        confirmLabel={t('build.processors.allow')}
        onConfirm={() => applySetting({ allowAnnotationProcessors: true })}
        onDismiss={() => setProcessorStep('notice')}
      >
        <Text variant="code">{model.processorJars.map(getFileName).join('\n')}</Text>
      </ConfirmDialog>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import FlagLine from 'react-native-remix-icon/src/icons/FlagLine';
import FlaskLine from 'react-native-remix-icon/src/icons/FlaskLine';
import TerminalLine from 'react-native-remix-icon/src/icons/TerminalLine';
import type { MainClass } from '@/api/tooling/build';
import { useAppStore } from '@/hooks/useAppStore';
import { getParentPath } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import { hasTestRoots } from '@/lib/testing/sourceKinds';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createProjectsStore, selectActiveProject } from '@/stores/projectsStore';
import { createRunStore } from '@/stores/runStore';
import { createTestRunStore } from '@/stores/testRunStore';
import { Menu, type MenuItem } from '../ui/Menu';
import { PromptDialog } from '../ui/PromptDialog';
import { showErrorToast } from '../ui/toast';
import { useFileRunItems } from './useRunMenuItems';

export function RunPrompts(): ReactNode {
  const { t } = useTranslation();
  const project = useAppStore(createProjectsStore, selectActiveProject);
  const { prompt, ...run } = useAppStore(createRunStore, (state) => state);
  if (!project || !prompt) return null;

  async function chooseMainClass(mainClass: MainClass, shouldRun: boolean): Promise<void> {
    await run.setMainClass(mainClass.className);
    if (shouldRun) await run.runMainClass(mainClass);
  }

  switch (prompt.kind) {
    case 'options':
      return <RunOptionsMenu project={project} />;
    case 'mainClass':
      return (
        <Menu
          title={t('run.chooseMainClass')}
          items={prompt.candidates.map((candidate) => ({
            label: candidate.className,
            description: getParentPath(candidate.path) || undefined,
            isSelected: candidate.className === project.mainClass,
            onPress: () => chooseMainClass(candidate, prompt.shouldRun).catch(showErrorToast),
          }))}
          onDismiss={run.dismissPrompt}
        />
      );
    case 'arguments':
      return (
        <PromptDialog
          isMonospace
          title={t('run.programArguments')}
          label={t('run.arguments')}
          hint={t('run.argumentsHint')}
          initialValue={project.programArguments}
          confirmLabel={t('common.save')}
          onSubmit={run.setProgramArguments}
          onDismiss={run.dismissPrompt}
        />
      );
  }
}

function RunOptionsMenu({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const run = useAppStore(createRunStore, (state) => state);
  const model = useAppStore(createBuildModelStore, (state) => state.model);
  const runTests = useAppStore(createTestRunStore, (state) => state.runTests);
  const fileItems = useFileRunItems(useAppStore(createDocumentsStore, (state) => state.activePath));

  const projectItems: MenuItem[] = [
    {
      label: t('run.changeMainClass'),
      description: project.mainClass ?? model?.mainClass ?? t('run.unset'),
      icon: FlagLine,
      onPress: () => run.promptForMainClass().catch(showErrorToast),
    },
    {
      label: t('run.programArguments'),
      description: project.programArguments || t('run.unset'),
      icon: TerminalLine,
      onPress: () => run.showPrompt('arguments'),
    },
  ];
  if (model && hasTestRoots(model)) {
    projectItems.push({ label: t('testing.runAll'), icon: FlaskLine, onPress: () => runTests({}) });
  }
  return (
    <Menu
      title={t('run.options')}
      items={[...projectItems, ...fileItems]}
      onDismiss={run.dismissPrompt}
    />
  );
}

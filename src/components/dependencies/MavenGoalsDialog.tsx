import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Box3Line from 'react-native-remix-icon/src/icons/Box3Line';
import Brush3Line from 'react-native-remix-icon/src/icons/Brush3Line';
import FlaskLine from 'react-native-remix-icon/src/icons/FlaskLine';
import TerminalLine from 'react-native-remix-icon/src/icons/TerminalLine';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { removeMavenCommandName } from '@/lib/maven/mavenCommand';
import { createMavenGoalRunner } from '@/stores/mavenGoalRunner';
import { Menu, type MenuItem } from '../ui/Menu';
import { PromptDialog } from '../ui/PromptDialog';
import { showErrorToast } from '../ui/toast';

const COMMON_GOALS = [
  { goal: 'clean', icon: Brush3Line },
  { goal: 'test', icon: FlaskLine },
  { goal: 'package', icon: Box3Line },
] as const;
const EXAMPLE_COMMAND_LINE = 'verify -DskipTests';

interface MavenGoalsDialogProps {
  visible: boolean;
  onDismiss: () => void;
  /** Called once Maven has started and the Run tab shows its output. */
  onStart?: () => void;
}

/** Keep it mounted after `onDismiss`: it may go on to ask for other goals. */
export function MavenGoalsDialog({
  visible,
  onDismiss,
  onStart,
}: MavenGoalsDialogProps): ReactNode {
  const { t } = useTranslation();
  const runner = useContainer().get(createMavenGoalRunner);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const [lastCommandLine, setLastCommandLine] = useState('');
  const commonGoal = useAsyncAction(runGoals, showErrorToast);

  async function runGoals(commandLine: string): Promise<void> {
    await runner.runGoals(commandLine);
    onStart?.();
  }

  const items: MenuItem[] = [
    ...COMMON_GOALS.map(({ goal, icon }) => ({
      label: goal,
      description: t(`build.goals.${goal}`),
      icon,
      onPress: () => commonGoal.run(goal),
    })),
    { label: t('build.goals.custom'), icon: TerminalLine, onPress: () => setIsPromptVisible(true) },
  ];

  return (
    <>
      <Menu visible={visible} title={t('build.goals.title')} items={items} onDismiss={onDismiss} />
      <PromptDialog
        visible={isPromptVisible}
        title={t('build.goals.title')}
        label={t('build.goals.label')}
        hint={t('build.goals.hint')}
        placeholder={EXAMPLE_COMMAND_LINE}
        isMonospace
        initialValue={lastCommandLine}
        confirmLabel={t('build.goals.run')}
        validate={validateCommandLine}
        onSubmit={(commandLine) => {
          setLastCommandLine(commandLine);
          return runGoals(removeMavenCommandName(commandLine));
        }}
        onDismiss={() => setIsPromptVisible(false)}
      />
    </>
  );
}

function validateCommandLine(commandLine: string): string | null {
  return removeMavenCommandName(commandLine) === '' ? 'GOALS_REQUIRED' : null;
}

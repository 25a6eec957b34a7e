import { useTranslation } from 'react-i18next';
import CursorLine from 'react-native-remix-icon/src/icons/CursorLine';
import EqualizerLine from 'react-native-remix-icon/src/icons/EqualizerLine';
import EyeLine from 'react-native-remix-icon/src/icons/EyeLine';
import EyeOffLine from 'react-native-remix-icon/src/icons/EyeOffLine';
import FlaskLine from 'react-native-remix-icon/src/icons/FlaskLine';
import PlayLine from 'react-native-remix-icon/src/icons/PlayLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { isJavaSource } from '@/lib/files/fileNode';
import { getFileName } from '@/lib/paths';
import { canHoldMainClass, canHoldTests } from '@/lib/testing/sourceKinds';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createProjectsStore, selectActiveProject } from '@/stores/projectsStore';
import { createRunStore } from '@/stores/runStore';
import { createTestRunStore } from '@/stores/testRunStore';
import type { MenuItem } from '../ui/Menu';
import { showErrorToast } from '../ui/toast';

/** Returns the run, test and build actions for the file or directory at `path`. */
export function useRunMenuItems(path: string | null): MenuItem[] {
  const { t } = useTranslation();
  const fileItems = useFileRunItems(path);
  const showPrompt = useAppStore(createRunStore, (state) => state.showPrompt);
  if (fileItems.length === 0) return [];
  return [
    ...fileItems,
    { label: t('run.options'), icon: EqualizerLine, onPress: () => showPrompt('options') },
  ];
}

export function useFileRunItems(path: string | null): MenuItem[] {
  const { t } = useTranslation();
  const container = useContainer();
  const model = useAppStore(createBuildModelStore, (state) => state.model);
  const project = useAppStore(createProjectsStore, selectActiveProject);
  const isActiveFile = useAppStore(createDocumentsStore, (state) => state.activePath === path);
  const runTests = useAppStore(createTestRunStore, (state) => state.runTests);
  const { runFile, setFileExcluded } = container.get(createRunStore).getState();
  if (path === null || !model || !project) return [];

  const isMainSource = canHoldMainClass(model, path);
  const isTestSource = canHoldTests(model, path);
  if (!isJavaSource(path)) {
    return isTestSource
      ? [{ label: t('testing.runAll'), icon: FlaskLine, onPress: () => runTests({}) }]
      : [];
  }

  const isExcluded = project.excludedPaths.includes(path);
  const exclusionItem: MenuItem = {
    label: isExcluded ? t('run.includeInBuild') : t('run.excludeFromBuild'),
    icon: isExcluded ? EyeLine : EyeOffLine,
    onPress: () => setFileExcluded(path, !isExcluded).catch(showErrorToast),
  };
  if (isExcluded) return [exclusionItem];

  const name = getFileName(path);
  const items: MenuItem[] = [];
  if (isMainSource) {
    items.push({
      label: t('run.runFile', { name }),
      icon: PlayLine,
      onPress: () => runFile(path).catch(showErrorToast),
    });
  }
  if (isTestSource) {
    items.push({
      label: t('testing.runFile', { name }),
      icon: FlaskLine,
      onPress: () => runTests({ path }),
    });
  }
  if (isTestSource && isActiveFile) {
    const { getDocument } = container.get(createDocumentsStore).getState();
    items.push({
      label: t('testing.runAtCursor'),
      icon: CursorLine,
      onPress: () => runTests({ path, line: getDocument(path)?.getCaretPosition().line }),
    });
  }
  return items.length > 0 ? [...items, exclusionItem] : [];
}

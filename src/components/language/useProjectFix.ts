import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { createProjectsStore } from '@/stores/projectsStore';
import { createResolveStore } from '@/stores/resolveStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { showErrorToast } from '../ui/toast';

const UNRESOLVED_CODES = ['MISSING_ARTIFACT', 'cortado.warn.test.dependencies.unresolved'];

export interface FixAction {
  label: string;
  onPress: () => void;
}

/** Returns the fix for `diagnostic` that changes the project instead of its source, if it has one. */
export function useProjectFix({
  projectId,
  code,
  requiredLanguageLevel: languageLevel,
}: Diagnostic): FixAction | null {
  const { t } = useTranslation();
  const container = useContainer();
  const maxLanguageLevel = useAppStore(
    createRuntimeStore,
    (state) => state.runtime?.featureVersion ?? 0,
  );

  if (UNRESOLVED_CODES.includes(code)) {
    return {
      label: t('language.resolve'),
      onPress: () => container.get(createResolveStore).getState().resolveDependencies(),
    };
  }
  if (languageLevel === undefined || languageLevel > maxLanguageLevel) return null;
  return {
    label: t('language.raiseLevel', { languageLevel }),
    onPress: () =>
      container
        .get(createProjectsStore)
        .getState()
        .updateProject(projectId, { languageLevel })
        .catch(showErrorToast),
  };
}

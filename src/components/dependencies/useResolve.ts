import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { createResolveStore, type ResolveState } from '@/stores/resolveStore';
import { showToast } from '../ui/toast';

/** Returns the state of Resolve, and `startResolve`, which also announces a success. */
export function useResolve(): ResolveState & { startResolve: () => void } {
  const { t } = useTranslation();
  const resolveState = useAppStore(createResolveStore, (state) => state);

  async function startResolve(): Promise<void> {
    if (await resolveState.resolveDependencies()) {
      showToast(t('dependencies.resolved'), { tone: 'success' });
    }
  }

  return { ...resolveState, startResolve };
}

import { useMemo } from 'react';
import { collectRoots, type ProjectRoots } from '@/lib/files/projectRoots';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { useAppStore } from './useAppStore';

/** Returns the active project's source and resource roots, which are none until its model loads. */
export function useProjectRoots(): ProjectRoots {
  const modules = useAppStore(createBuildModelStore, (state) => state.model?.modules);
  return useMemo(() => collectRoots(modules ?? []), [modules]);
}

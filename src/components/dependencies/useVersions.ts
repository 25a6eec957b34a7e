import { useCallback } from 'react';
import { useContainer } from '@/hooks/useContainer';
import type { Library } from '@/lib/build/coordinates';
import { createDependencyActions } from '@/stores/dependencyActions';
import { useAbortableQuery, type Query } from '@/hooks/useAbortableQuery';

/** Loads the published versions of a library, highest first. */
export function useVersions({ groupId, artifactId }: Library): Query<string[]> {
  const actions = useContainer().get(createDependencyActions);
  return useAbortableQuery(
    useCallback(
      (signal) => actions.listVersions({ groupId, artifactId }, signal),
      [actions, groupId, artifactId],
    ),
    { usesNetwork: true },
  );
}

import { useStore, type StoreApi } from 'zustand';
import type { Factory } from '@/stores/container';
import { useContainer } from './useContainer';

/** Subscribes to the store that `factory` creates. `selector` must return a stable value. */
export function useAppStore<State, Selection>(
  factory: Factory<StoreApi<State>>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(useContainer().get(factory), selector);
}

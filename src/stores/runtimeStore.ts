import { createStore, type StoreApi } from 'zustand/vanilla';
import { toAppError, type AppError } from '@/lib/errors';
import type { RuntimeInfo } from '@/lib/jvm/runtimeInfo';
import type { AppContainer } from './container';

interface RuntimeState {
  /** Null until the runtime is prepared. */
  runtime: RuntimeInfo | null;
  /** From 0 to 1 while the runtime is being extracted, and null otherwise. */
  extractedFraction: number | null;
  error: AppError | null;
  /** Never rejects: a failure is stored in `error`. */
  prepareRuntime(): Promise<void>;
}

export function createRuntimeStore(container: AppContainer): StoreApi<RuntimeState> {
  return createStore<RuntimeState>((set) => ({
    runtime: null,
    extractedFraction: null,
    error: null,

    async prepareRuntime() {
      set({ error: null });
      try {
        const runtime = await container.services.javaRuntime.prepare((extractedFraction) =>
          set({ extractedFraction }),
        );
        set({ runtime, extractedFraction: null });
      } catch (error) {
        set({ error: toAppError(error), extractedFraction: null });
      }
    },
  }));
}

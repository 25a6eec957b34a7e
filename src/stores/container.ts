import type { Services } from '@/api/services';

export type Factory<T> = (container: AppContainer) => T;

/** Holds the app's services and the one instance of each store. */
export interface AppContainer {
  readonly services: Services;
  /** Returns the instance that `factory` creates, calling it on first use only. */
  get<T>(factory: Factory<T>): T;
  /** Registers `cleanup` to cancel a store's timers, subscriptions and servers. */
  onDispose(cleanup: () => unknown): void;
  dispose(): Promise<void>;
}

export function createContainer(services: Services): AppContainer {
  const instances = new Map<Factory<unknown>, unknown>();
  const cleanups: (() => unknown)[] = [];

  const container: AppContainer = {
    services,
    get<T>(factory: Factory<T>): T {
      if (!instances.has(factory)) instances.set(factory, factory(container));
      return instances.get(factory) as T;
    },
    onDispose(cleanup) {
      cleanups.push(cleanup);
    },
    async dispose() {
      await Promise.all(
        cleanups
          .splice(0)
          .reverse()
          .map((cleanup) => cleanup()),
      );
    },
  };
  return container;
}

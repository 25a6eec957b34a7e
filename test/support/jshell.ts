import { createJShellStore } from '@/stores/jshellStore';
import { createTestContainer, type TestServices } from './testContainer';

/** Opens a console on a real JShell process. */
export async function openJShell(services?: TestServices) {
  const container = await createTestContainer(services);
  const store = container.get(createJShellStore);
  await store.getState().openConsole();

  /** Resolves with the last entry once no snippet is being evaluated. */
  async function waitForResult() {
    while (store.getState().isEvaluating) {
      await new Promise<void>((resolve) => {
        const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
      });
    }
    return store.getState().entries.at(-1);
  }

  async function evaluateInput(source: string) {
    await store.getState().submitInput(source);
    return waitForResult();
  }

  return { container, getState: store.getState, evaluateInput, waitForResult };
}

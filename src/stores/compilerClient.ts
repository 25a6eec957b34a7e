import type { ToolingClient } from '@/api/tooling/toolingClient';
import { createBuildModelStore } from './buildModelStore';
import type { AppContainer } from './container';
import { createToolingClient } from './toolingClient';

/** Sends the requests that need a class path. While the project opens, they wait for its model. */
export function createCompilerClient(container: AppContainer): Pick<ToolingClient, 'request'> {
  const tooling = container.get(createToolingClient);
  const buildModelStore = container.get(createBuildModelStore);

  return {
    async request(type, params, options) {
      const { model, waitForFirstModel } = buildModelStore.getState();
      // With a model, the request is sent synchronously, in order with the caller's edits.
      if (!model) await waitForFirstModel();
      return tooling.request(type, params, options);
    },
  };
}

import { RestartingToolingClient } from '@/api/tooling/RestartingToolingClient';
import type { ToolingClient } from '@/api/tooling/toolingClient';
import type { AppContainer } from './container';

export function createToolingClient(container: AppContainer): ToolingClient {
  const client = new RestartingToolingClient(container.services.javaRuntime);
  container.onDispose(() => client.setProjectRoot(null));
  return client;
}

import { waitForExit } from '../../test/support/programs';
import { startSourceProgram } from '../../test/support/sourceProgram';
import { createTestContainer } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createNotificationPermissionStore } from './notificationPermissionStore';
import { createProcessStore } from './processStore';
import { createSettingsStore } from './settingsStore';

const WAIT_FOR_INPUT = 'System.in.read();';

async function createStore() {
  const container = await createTestContainer();
  return { container, getState: container.get(createProcessStore).getState };
}

test('gives a new run the sub-tab of a finished run, but not of a running one', async () => {
  const { container, getState } = await createStore();
  await waitForExit(container, await startSourceProgram(container, ''));

  const second = await startSourceProgram(container, WAIT_FOR_INPUT);
  const third = await startSourceProgram(container, WAIT_FOR_INPUT);

  expect(getState()).toMatchObject({ tabIds: [second.id, third.id], selectedTabId: third.id });
});

test("stops only one project's processes", async () => {
  const { container, getState } = await createStore();
  await startSourceProgram(container, WAIT_FOR_INPUT, 'kept');
  await startSourceProgram(container, WAIT_FOR_INPUT, 'deleted');

  await getState().stopProjectProcesses('deleted');

  expect(getState().processes.map(({ state }) => state)).toEqual(['running', 'killed']);
});

test('keeps running processes when it removes the finished ones', async () => {
  const { container, getState } = await createStore();
  const running = await startSourceProgram(container, WAIT_FOR_INPUT);
  await getState().stopProcess((await startSourceProgram(container, WAIT_FOR_INPUT)).id);

  await getState().removeFinishedProcesses();

  expect(getState().processes.map(({ id }) => id)).toEqual([running.id]);
});

test('asks for the notification permission at the first start', async () => {
  const { container } = await createStore();
  const permissionStore = container.get(createNotificationPermissionStore);

  await startSourceProgram(container, '');
  await waitUntil(() => permissionStore.getState().status !== 'undetermined');

  expect(container.services.notificationPermission.status).toBe('granted');
});

test('limits a program to the maximum heap from Settings', async () => {
  const { container } = await createStore();
  await container.get(createSettingsStore).getState().updateSettings({ heapMb: 64 });

  const record = await startSourceProgram(container, 'byte[] bytes = new byte[70_000_000];');

  expect((await waitForExit(container, record)).output).toContain('OutOfMemoryError');
});

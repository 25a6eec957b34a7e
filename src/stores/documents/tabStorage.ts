import { z } from 'zod';
import { createPersistedValue, type PersistedValue } from '../persistence';
import type { DocumentSession } from './bufferOperations';

const openTabSchema = z.object({
  projectId: z.string(),
  path: z.string(),
  cursorLine: z.int(),
  cursorCol: z.int(),
  dirty: z.boolean(),
});

/** Null until the project has been opened once. */
const storedTabsSchema = z
  .object({ tabs: z.array(openTabSchema), activePath: z.string().nullable() })
  .nullable();

export function createTabStorage(
  projectId: string,
): PersistedValue<z.infer<typeof storedTabsSchema>> {
  return createPersistedValue({
    key: `tabs/${projectId}`,
    version: 1,
    schema: storedTabsSchema,
    defaultValue: null,
  });
}

/** Adds the stored tabs to the session. Returns false if none were ever stored. */
export async function restoreTabs({ projectId, tabList }: DocumentSession): Promise<boolean> {
  const stored = await createTabStorage(projectId).load();
  for (const { path, cursorLine, cursorCol } of stored?.tabs ?? []) {
    tabList.ensureTab(path).pendingCaret = { line: cursorLine, col: cursorCol };
    if (path === stored?.activePath || !tabList.activeEntry) tabList.activateTab(path);
  }
  return stored !== null;
}

export async function storeTabs({ projectId, pool, tabList }: DocumentSession): Promise<void> {
  const tabs = tabList.entries
    .filter(({ library, loadError }) => !library && !loadError)
    .map(({ path, pendingCaret }) => {
      const buffer = pool.findBuffer(path);
      const { line, col } = pendingCaret ??
        buffer?.document.getCaretPosition() ?? { line: 1, col: 1 };
      return { projectId, path, cursorLine: line, cursorCol: col, dirty: buffer?.isDirty ?? false };
    });
  // On a full disk the previous record stays, and the failed save of a buffer reports the cause.
  await Promise.allSettled([
    createTabStorage(projectId).save({ tabs, activePath: tabList.activeEntry?.path ?? null }),
  ]);
}

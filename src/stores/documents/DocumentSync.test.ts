import { didOpenNotification } from '@/api/tooling/documents';
import { AppError } from '@/lib/errors';
import { openTestProject } from '../../../test/support/openTestProject';
import type { TestContainer } from '../../../test/support/testContainer';
import { createFindStore } from '../findStore';
import { createToolingClient } from '../toolingClient';

/** Opens `A.java` where nothing can be saved, so that the server learns of edits only by LSP. */
async function openUnsavableSource(text: string) {
  const app = await openTestProject({ 'A.java': text });
  jest
    .spyOn(app.container.services.fileSystem, 'writeTextFile')
    .mockRejectedValue(new AppError('LOW_STORAGE', 'No space left'));
  await app.getDocuments().openFile('A.java');
  return { ...app, document: app.getDocuments().getDocument('A.java')! };
}

async function readServerLines(container: TestContainer) {
  const findStore = container.get(createFindStore);
  findStore.getState().updateOptions({ query: '.+', isRegex: true });
  await findStore.getState().runSearch();
  return findStore.getState().result?.matches.map(({ preview }) => preview.text);
}

test('sends several changes of one transaction in an order that the server can apply', async () => {
  const { container, document } = await openUnsavableSource('😀 one\ntwo');
  await readServerLines(container);

  document.dispatch({
    changes: [
      { from: 3, insert: 'new\n' },
      { from: 7, to: 10, insert: '2' },
    ],
  });

  expect(await readServerLines(container)).toEqual(['😀 new', 'one', '2']);
});

test('sends the edits made while the server was down after its restart', async () => {
  const { container, document, workspaceStore } = await openUnsavableSource('one');
  const startServer = jest.spyOn(container.services.javaRuntime, 'startServer');
  await workspaceStore.getState().restartTooling();

  await (await startServer.mock.results.at(-1)!.value).kill();
  document.dispatch({ changes: { from: 3, insert: ' two' } });

  expect(await readServerLines(container)).toEqual(['one two']);
});

test('sends the server neither a very large source nor a file in another language', async () => {
  const { container, getDocuments } = await openTestProject({
    'Large.java': '// comment\n'.repeat(200_000),
    'a.txt': 'a',
  });
  const notify = jest.spyOn(container.get(createToolingClient), 'notify');

  await getDocuments().openFile('Large.java');
  await getDocuments().openFile('a.txt');

  expect(notify.mock.calls.map(([type]) => type)).not.toContain(didOpenNotification);
});

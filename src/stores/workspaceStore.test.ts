import { compileRequest } from '@/api/tooling/build';
import { AppError } from '@/lib/errors';
import { runGit } from '../../dev/git/runGit';
import { addClonedProject, startRemote } from '../../test/git/remotes';
import { openTestProject } from '../../test/support/openTestProject';
import { createTestContainer } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createBuildModelStore } from './buildModelStore';
import { createCompileStore } from './compileStore';
import { createGitOperations } from './GitOperations';
import { createRefactorings } from './refactorings';
import { createRuntimeStore } from './runtimeStore';
import { createToolingClient } from './toolingClient';
import { createWorkspaceStore } from './workspaceStore';

/** Starts a build that never responds, as with an annotation processor that loops. */
async function openProjectWithEndlessBuild() {
  const fixture = await openTestProject({ 'src/Main.java': 'class Main {}' });
  const tooling = fixture.container.get(createToolingClient);
  const sendRequest = tooling.request.bind(tooling);
  const request = jest
    .spyOn(tooling, 'request')
    .mockImplementation((type, ...rest) =>
      type === compileRequest ? new Promise(() => {}) : sendRequest(type, ...rest),
    );
  void fixture.container.get(createCompileStore).getState().compileProject(fixture.project.id);
  await waitUntil(() => request.mock.calls.some(([type]) => type === compileRequest));
  return fixture;
}

test('closing saves an edit without waiting for a build', async () => {
  const { workspaceStore, prependText, readFile } = await openProjectWithEndlessBuild();
  await prependText('src/Main.java', 'final ');

  await workspaceStore.getState().closeProject();

  expect(readFile('src/Main.java')).toBe('final class Main {}');
});

test('closing lets a rename finish in every file', async () => {
  const { container, workspaceStore, readFile } = await openTestProject({
    'src/Greeter.java': 'class Greeter {}',
    'src/Main.java': 'class Main extends Greeter {}',
  });
  await container.get(createBuildModelStore).getState().waitUntilConfigured();
  const { fileSystem } = container.services;
  const { writeTextFile } = fileSystem;
  jest.spyOn(fileSystem, 'writeTextFile').mockImplementationOnce((...writeArguments) => {
    void workspaceStore.getState().closeProject();
    return writeTextFile(...writeArguments);
  });

  await Promise.allSettled([
    container.get(createRefactorings).renameJavaFile('src/Greeter.java', 'Host'),
  ]);

  expect(readFile('src/Main.java')).toBe('class Main extends Host {}');
  expect(readFile('src/Host.java')).toBe('class Host {}');
});

test('closing lets a checkout finish', async () => {
  const container = await createTestContainer();
  const remote = await startRemote();
  remote.pushFiles({ 'notes.txt': 'topic\n' }, 'topic');
  const { id, rootPath } = await addClonedProject(container, remote);
  const { openProject, closeProject } = container.get(createWorkspaceStore).getState();
  await openProject(id);
  const operations = container.get(createGitOperations);
  const topic = { name: 'origin/topic', fullName: 'refs/remotes/origin/topic' };
  const plan = await operations.planCheckout(topic);

  await Promise.allSettled([operations.applyUpdate(plan), closeProject()]);

  expect(runGit(rootPath, 'status', '--short', '--branch')).toBe('## topic...origin/topic');
});

test('restarting the tooling server clears the error of a failed extraction', async () => {
  const { container, workspaceStore } = await openTestProject({ 'src/Main.java': '' });
  const runtimeStore = container.get(createRuntimeStore);
  runtimeStore.setState({ error: new AppError('LOW_STORAGE', 'No space left') });

  await workspaceStore.getState().restartTooling();

  expect(runtimeStore.getState().error).toBeNull();
});

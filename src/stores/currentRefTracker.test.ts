import { rmSync } from 'node:fs';
import path from 'node:path';
import { commitAll, runGit } from '../../dev/git/runGit';
import { writeFiles } from '../../test/support/files';
import { addTestProject, createTestContainer } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createCurrentRefTracker } from './currentRefTracker';
import { createProjectsStore } from './projectsStore';
import { createWorkspaceStore } from './workspaceStore';

async function addRepository() {
  const container = await createTestContainer();
  const { id, rootPath } = await addTestProject(container, { 'a.txt': '' }, { currentRef: 'main' });
  runGit(rootPath, 'init', '--initial-branch=main');
  commitAll(rootPath, 'Add a.txt');
  return {
    id,
    rootPath,
    tracker: container.get(createCurrentRefTracker),
    workspace: container.get(createWorkspaceStore).getState(),
    getCurrentRef: () => container.get(createProjectsStore).getState().projects[0].currentRef,
  };
}

test('follows a branch that was switched in a closed project', async () => {
  const { rootPath, tracker, getCurrentRef } = await addRepository();
  runGit(rootPath, 'switch', '--create', 'fix/rounding');

  await tracker.refreshAllProjects();

  expect(getCurrentRef()).toBe('fix/rounding');
});

test('clears the name when the repository was deleted', async () => {
  const { rootPath, tracker, getCurrentRef } = await addRepository();
  rmSync(path.join(rootPath, '.git'), { recursive: true });

  await tracker.refreshAllProjects();

  expect(getCurrentRef()).toBeNull();
});

test('names the tag of a detached HEAD when the project opens', async () => {
  const { id, rootPath, workspace, getCurrentRef } = await addRepository();
  runGit(rootPath, 'tag', 'v1');
  runGit(rootPath, 'switch', '--detach');

  await workspace.openProject(id);

  await waitUntil(() => getCurrentRef() !== 'main');
  expect(getCurrentRef()).toBe('v1');
});

test("follows a switched branch when the open project's files change", async () => {
  const { id, rootPath, workspace, getCurrentRef } = await addRepository();
  await workspace.openProject(id);
  await workspace.rescanProject();

  runGit(rootPath, 'switch', '--create', 'topic');
  writeFiles(rootPath, { 'b.txt': '' });

  await waitUntil(() => getCurrentRef() !== 'main');
  expect(getCurrentRef()).toBe('topic');
});

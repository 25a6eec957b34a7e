import { rmSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeFiles } from '../../test/support/files';
import {
  addTestProject,
  createTestContainer,
  type TestContainer,
} from '../../test/support/testContainer';
import { createProjectsStore } from './projectsStore';

async function listProjectsAfterRelaunch({ services }: TestContainer) {
  const store = (await createTestContainer(services)).get(createProjectsStore);
  await store.getState().loadProjects();
  return store.getState().projects;
}

test('restores a project record at the next launch', async () => {
  const container = await createTestContainer();
  const project = await addTestProject(container, { 'src/A.java': '' }, { mainClass: 'A' });

  expect(await listProjectsAfterRelaunch(container)).toEqual([project]);
});

test('omits a project whose directory was removed by another app', async () => {
  const container = await createTestContainer();
  const project = await addTestProject(container, { 'src/A.java': '' });
  rmSync(project.rootPath, { recursive: true });

  expect(await listProjectsAfterRelaunch(container)).toEqual([]);
});

test('rebuilds the list from the directories when its record is corrupt', async () => {
  const container = await createTestContainer();
  await addTestProject(container, { 'pom.xml': '' }, { name: 'grades', buildType: 'maven' });
  await AsyncStorage.setItem('projects', '{"version":1,"value":[{"id"');

  expect(await listProjectsAfterRelaunch(container)).toMatchObject([
    { name: 'grades', buildType: 'maven' },
  ]);
});

test('reloading keeps the id of a project that has no stored record', async () => {
  const container = await createTestContainer();
  const { getState } = container.get(createProjectsStore);
  writeFiles(container.services.javaRuntime.directories.projects, { 'copied/A.java': '' });
  await getState().loadProjects();
  const [{ id }] = getState().projects;

  await getState().loadProjects();

  expect(getState().projects).toMatchObject([{ id }]);
});

test('reloading keeps an update that was made meanwhile', async () => {
  const container = await createTestContainer();
  const { getState } = container.get(createProjectsStore);
  const { id } = await addTestProject(container, { 'src/A.java': '' });

  await Promise.all([getState().loadProjects(), getState().updateProject(id, { mainClass: 'A' })]);

  expect(getState().projects).toMatchObject([{ mainClass: 'A' }]);
});

test('reloading keeps the active project whose directory was removed', async () => {
  const container = await createTestContainer();
  const { getState } = container.get(createProjectsStore);
  const project = await addTestProject(container, { 'src/A.java': '' });
  getState().setActiveProject(project.id);
  rmSync(project.rootPath, { recursive: true });

  await getState().loadProjects();

  expect(getState().projects).toEqual([project]);
});

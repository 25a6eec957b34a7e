import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createGitIdentityStore } from '@/stores/gitIdentityStore';
import { createJShellStorage } from '@/stores/jshellStorage';
import { createProjectsStore } from '@/stores/projectsStore';
import { createPurchaseStore } from '@/stores/purchaseStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { createWorkspaceStore } from '@/stores/workspaceStore';
import { writeFiles } from '../support/files';
import { createTestContainer, type TestContainer } from '../support/testContainer';
// What version 1.0.0 stores. Every later release must open it, so this file never changes.
import fixture from './fixtures/version1.json';

const records = fixture.asyncStorage;
const [project] = records.projects.value;
let container: TestContainer;

beforeEach(async () => {
  await AsyncStorage.multiSet(
    Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
  );
  container = await createTestContainer();
  const { directories } = container.services.javaRuntime;
  writeFiles(directories.projects, fixture.projectFiles);
  writeFiles(directories.data, fixture.dataFiles);
  await container.get(createProjectsStore).getState().loadProjects();
});

test('opens the projects', () => {
  expect(container.get(createProjectsStore).getState().projects).toMatchObject([
    { ...project, rootPath: expect.stringMatching(/\/projects\/grades$/) },
  ]);
});

test('opens the settings', async () => {
  const store = container.get(createSettingsStore);

  await store.getState().loadSettings();

  expect(store.getState().settings).toMatchObject(records.settings.value);
});

test('opens the purchases', async () => {
  const store = container.get(createPurchaseStore);

  await store.getState().refreshPurchases();

  expect(store.getState().purchases).toMatchObject(records.purchases.value);
});

test('opens the Git identity', async () => {
  const store = container.get(createGitIdentityStore);

  await store.getState().loadIdentity();

  expect(store.getState().identity).toEqual(records.gitIdentity.value);
});

test('opens the JShell transcript', async () => {
  expect(await createJShellStorage().load()).toMatchObject(records.jshell.value);
});

test('opens a tab with its caret and its recovered text', async () => {
  await container.get(createWorkspaceStore).getState().openProject(project.id);

  const document = container.get(createDocumentsStore).getState().getDocument('src/Main.java');
  expect(document?.state.doc.toString()).toBe('class Main { int unsaved; }\n');
  expect(document?.getCaretPosition()).toEqual({ line: 1, col: 7 });
});

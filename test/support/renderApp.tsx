import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Toast } from 'toastify-react-native';
import { ContainerContext } from '@/hooks/useContainer';
import type { Project } from '@/lib/projects/project';
import { registerCleanup } from './cleanup';
import type { FileContents } from './files';
import { addTestProject, createTestContainer, type TestContainer } from './testContainer';

/** Renders the real routes at `location`. Query the result with Testing Library's `screen`. */
export async function renderApp(options: { location?: string; container?: TestContainer } = {}) {
  const container = options.container ?? (await createTestContainer());
  const { unmount } = render(
    <ContainerContext value={container}>
      <ExpoRoot context={getMockContext('./app')} location={options.location ?? '/'} />
    </ContainerContext>,
  );

  /** Ends this JavaScript instance of the app. Its services, and so its programs, live on. */
  async function closeApp() {
    act(() => Toast.hide());
    unmount();
    await container.dispose();
  }

  registerCleanup(closeApp);
  return { container, services: container.services, closeApp };
}

/** Renders the Workspace of a new project that holds `files`. */
export async function renderWorkspace(files: FileContents, fields?: Partial<Project>) {
  const container = await createTestContainer();
  const project = await addTestProject(container, files, fields);
  return { project, ...(await renderApp({ container, location: `/workspace/${project.id}` })) };
}

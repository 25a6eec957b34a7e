import { fireEvent, screen } from '@testing-library/react-native';
import type { FileContents } from './files';
import { startMavenRepository } from './mavenRepository';
import { renderWorkspace } from './renderApp';

/** Renders the Workspace of a Maven project, with an empty cache and a loopback repository. */
export async function renderMavenWorkspace(files: FileContents) {
  const app = await renderWorkspace(files, { buildType: 'maven', mainClass: 'Main' });
  return {
    ...app,
    repository: await startMavenRepository(app.services.javaRuntime.directories.home),
  };
}

export async function pressEnabledButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openDependencies() {
  await pressEnabledButton('Package explorer');
  await pressEnabledButton('Dependencies');
}

export async function searchLibraries(query: string) {
  await pressEnabledButton('Add');
  fireEvent.changeText(await screen.findByLabelText('Search Maven Central'), query);
}

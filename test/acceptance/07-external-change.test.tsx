import { waitFor } from '@testing-library/react-native';
import { createFilesStore } from '@/stores/filesStore';
import { getEditorText } from '../support/editor';
import { writeFiles } from '../support/files';
import { renderWorkspace } from '../support/renderApp';

test('a change on disk updates the editor of a clean file', async () => {
  const { container, project } = await renderWorkspace({ 'src/Main.java': 'class Main {}' });
  await waitFor(() => expect(getEditorText()).toBe('class Main {}'));
  // The file index loads once the watcher has started.
  await waitFor(() => expect(container.get(createFilesStore).getState().files).not.toBeNull());

  writeFiles(project.rootPath, { 'src/Main.java': 'class Main { int changed; }' });

  await waitFor(() => expect(getEditorText()).toBe('class Main { int changed; }'));
});

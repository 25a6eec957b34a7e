import { typeCharacter } from '@/lib/editor/commands/editing';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createDocumentsStore } from '@/stores/documentsStore';
import type { FileContents } from './files';
import { openRunnableProject } from './programs';

const MAIN_PATH = 'src/Main.java';

/** Opens a project whose `Main.java` is `markedSource`, with the caret in place of its `|`. */
export async function openMarkedSource(markedSource: string, otherFiles: FileContents = {}) {
  const { container, project } = await openRunnableProject({
    [MAIN_PATH]: markedSource.replace('|', ''),
    ...otherFiles,
  });
  await container.get(createBuildModelStore).getState().waitUntilConfigured();
  const document = container.get(createDocumentsStore).getState().getDocument(MAIN_PATH)!;
  document.dispatch({ selection: { anchor: markedSource.indexOf('|') } });

  return {
    container,
    project,
    document,
    getText: () => document.state.doc.toString(),
    typeText: (text: string) =>
      [...text].forEach((character) => typeCharacter(document, character)),
  };
}

import { screen } from '@testing-library/react-native';
import {
  openDependencies,
  pressEnabledButton,
  renderMavenWorkspace,
  searchLibraries,
} from '../support/dependencyScreens';
import { GSON_METADATA_PATH, GSON_VERSION, renderMavenMetadata } from '../support/mavenRepository';
import { renderPom } from '../support/pom';
import { renderProgram } from '../support/programs';

test('an import of Gson compiles once the dependency is added and resolved', async () => {
  const { repository } = await renderMavenWorkspace({
    'pom.xml': renderPom(),
    'src/main/java/Main.java': `import com.google.gson.Gson;\n${renderProgram('new Gson();')}`,
  });
  repository.overrides.set(GSON_METADATA_PATH, renderMavenMetadata([GSON_VERSION]));
  await screen.findByRole('button', { name: 'Run', disabled: true });

  await openDependencies();
  await searchLibraries('gson');
  await pressEnabledButton('com.google.code.gson:gson');
  await pressEnabledButton('Add');
  await pressEnabledButton('Resolve');
  await screen.findByRole('img', { name: 'Downloaded' });
  await pressEnabledButton('Back');
  await pressEnabledButton('Build');

  expect(await screen.findByText('Build succeeded')).toBeOnTheScreen();
});

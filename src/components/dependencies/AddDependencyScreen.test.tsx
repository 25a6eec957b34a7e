import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import {
  openDependencies,
  pressEnabledButton,
  renderMavenWorkspace,
  searchLibraries,
} from '../../../test/support/dependencyScreens';
import { GSON_METADATA_PATH, renderMavenMetadata } from '../../../test/support/mavenRepository';
import { renderPom } from '../../../test/support/pom';

test('inserts the latest stable version of the metadata, not that of the search index', async () => {
  const { project, repository } = await renderMavenWorkspace({ 'pom.xml': renderPom() });
  repository.overrides.set(GSON_METADATA_PATH, renderMavenMetadata(['2.10.1', '2.12', '3.0-RC1']));

  await openDependencies();
  await searchLibraries('gson');
  await pressEnabledButton('com.google.code.gson:gson');
  await pressEnabledButton('Add');
  await screen.findByRole('img', { name: 'Not downloaded' });

  expect(readFileSync(`${project.rootPath}/pom.xml`, 'utf8')).toContain('<version>2.12</version>');
});

test('says that a search needs a connection', async () => {
  const { services } = await renderMavenWorkspace({ 'pom.xml': renderPom() });
  services.networkMonitor.setOnline(false);

  await openDependencies();
  await searchLibraries('gson');

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toHaveTextContent(
    /Connect to search/,
  );
});

import { readdirSync } from 'node:fs';
import { GSON_JAR_PATH, GSON_POM, openBuildProject } from '../../test/support/buildProject';
import { renderDependencies, renderPom } from '../../test/support/pom';
import { waitUntil } from '../../test/support/waitUntil';

const openMavenProject = (pom = GSON_POM) =>
  openBuildProject({ 'pom.xml': pom }, { buildType: 'maven' });

/** Starts Resolve, and returns once the download of the Gson jar has stalled. */
async function startStalledResolve() {
  const fixture = await openMavenProject();
  const { home } = fixture.container.services.javaRuntime.directories;
  const listPartialFiles = () =>
    readdirSync(home, { recursive: true, encoding: 'utf8' }).filter(
      (file) => file.includes(GSON_JAR_PATH) && !file.endsWith('.lastUpdated'),
    );
  fixture.repository.overrides.set(GSON_JAR_PATH, (response) => response.write('partial'));
  const resolution = fixture.getResolve().resolveDependencies();
  await waitUntil(() => listPartialFiles().length);
  return { ...fixture, resolution, listPartialFiles };
}

test('sends no request while offline', async () => {
  const { container, getResolve, repository } = await openMavenProject();
  container.services.networkMonitor.setOnline(false);

  await getResolve().resolveDependencies();

  expect(getResolve().error).toMatchObject({ code: 'OFFLINE' });
  expect(repository.requestedPaths).toEqual([]);
});

test('names a library that no repository has', async () => {
  const { getResolve } = await openMavenProject(renderPom(renderDependencies('example:typo:1')));

  await getResolve().resolveDependencies();

  expect(getResolve().error).toMatchObject({
    code: 'ARTIFACTS_NOT_FOUND',
    details: { coordinates: 'example:typo:1' },
  });
});

test('ignores a second Resolve while one is in progress', async () => {
  const { resolveDependencies } = (await openMavenProject()).getResolve();

  expect(await Promise.all([resolveDependencies(), resolveDependencies()])).toEqual([true, false]);
});

test('Cancel removes the partial file and shows no error', async () => {
  const { getResolve, resolution, listPartialFiles } = await startStalledResolve();

  getResolve().cancelResolve();
  await resolution;

  expect(getResolve()).toMatchObject({ progress: null, error: null });
  expect(listPartialFiles()).toEqual([]);
});

test('removes the partial file of a killed tooling server, and names the cause', async () => {
  const { getResolve, killToolingServer, resolution, listPartialFiles } =
    await startStalledResolve();

  await killToolingServer();
  await resolution;

  expect(getResolve().error).toMatchObject({ code: 'TOOLING_SERVER_STOPPED' });
  expect(listPartialFiles()).toEqual([]);
});

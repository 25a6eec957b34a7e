import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GSON_POM, openBuildProject } from '../../test/support/buildProject';
import { renderDependencies, renderPom } from '../../test/support/pom';
import { replaceBuffer } from '../../test/support/programs';
import { createDependencyActions } from './dependencyActions';

const gson = {
  groupId: 'com.google.code.gson',
  artifactId: 'gson',
  version: '1',
  scope: 'compile',
} as const;

async function openBuildFile(name: string, text: string) {
  const fixture = await openBuildProject(
    { [name]: text },
    { buildType: name === 'pom.xml' ? 'maven' : 'gradle' },
  );
  return {
    ...fixture,
    actions: fixture.container.get(createDependencyActions),
    readBuildFile: () => readFileSync(path.join(fixture.project.rootPath, name), 'utf8'),
  };
}

test('Add keeps a byte order mark, CRLF and comments', async () => {
  const { actions, readBuildFile } = await openBuildFile(
    'build.gradle',
    '\uFEFFdependencies {\r\n    // año\r\n}\r\n',
  );

  await actions.addDependency('build.gradle', gson);

  expect(readBuildFile()).toBe(
    "\uFEFFdependencies {\r\n    // año\r\n    implementation 'com.google.code.gson:gson:1'\r\n}\r\n",
  );
});

test('Remove keeps unsaved edits, which have moved the declaration', async () => {
  const { container, actions, getBuild, readBuildFile } = await openBuildFile('pom.xml', GSON_POM);
  await replaceBuffer(container, 'pom.xml', `<!-- unsaved -->\n${GSON_POM}`);

  await actions.removeDependency(getBuild().model!.dependencies[0]);

  expect(readBuildFile()).toBe(`<!-- unsaved -->\n${renderPom(renderDependencies())}`);
});

test.each([
  ['DEPENDENCY_EXISTS', GSON_POM],
  ['BUILD_FILE_INVALID', renderPom('<dependencies>')],
])('Add rejects with %s and changes nothing', async (code, pom) => {
  const { actions, readBuildFile } = await openBuildFile('pom.xml', pom);

  await expect(actions.addDependency('pom.xml', gson)).rejects.toMatchObject({ code });
  expect(readBuildFile()).toBe(pom);
});

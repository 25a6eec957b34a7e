import fc from 'fast-check';
import { listCoordinates, readGradleFiles } from '../../../test/support/gradle';

describe('settings of one project', () => {
  test.each([
    ['sourceCompatibility = 1.8', 8],
    [`java { sourceCompatibility = JavaVersion.VERSION_1_9 }`, 9],
    [`sourceCompatibility = targetCompatibility = '11'`, 11],
    [`java.toolchain.languageVersion.set(JavaLanguageVersion.of(21))`, 21],
    [`tasks.withType(JavaCompile).configureEach { options.release = 17 }`, 17],
    [`tasks.withType<JavaCompile> { options.release.set(17) }`, 17],
  ])('reads the language level from %s', async (script, level) => {
    expect(await readGradleFiles({ 'build.gradle': script })).toMatchObject({
      declaredLanguageLevel: level,
      problems: [],
    });
  });

  test.each([
    `mainClassName = 'app.Main'`,
    `application { mainClass.set("app.Main") }`,
    `jar { manifest { attributes 'Main-Class': 'app.Main' } }`,
    `tasks.jar { manifest.attributes["Main-Class"] = "app.Main" }`,
  ])('reads the main class from %s', async (script) => {
    expect((await readGradleFiles({ 'build.gradle': script })).mainClass).toBe('app.Main');
  });

  test.each([
    [`sourceSets { main { java { srcDirs = ['src'] } } }`, ['src']],
    [`sourceSets["main"].java.setSrcDirs(listOf("./src/"))`, ['src']],
    [`sourceSets.main.java.srcDirs += 'gen'`, ['src/main/java', 'gen']],
    [`sourceSets { named("main") { java.srcDir("$projectDir/gen") } }`, ['src/main/java', 'gen']],
  ])('reads the source roots from %s', async (script, sourceRoots) => {
    const { lastModule } = await readGradleFiles({ 'build.gradle': script });

    expect(lastModule.roots.sourceRoots).toEqual(sourceRoots);
  });

  test.each([
    `maven { url 'https://r.invalid' }`,
    `maven { url = uri("https://r.invalid") }`,
    `maven("https://r.invalid")`,
    `maven(url = "https://r.invalid")`,
  ])('reads the repository %s', async (declaration) => {
    const { lastModule } = await readGradleFiles({
      'build.gradle': `repositories { ${declaration} }`,
    });

    expect(lastModule.repositories).toMatchObject([{ url: 'https://r.invalid' }]);
  });

  test('imports the BOM of the Spring Boot plugin', async () => {
    const { lastModule } = await readGradleFiles({
      'build.gradle': `plugins {
        id 'org.springframework.boot' version '3.3.0'
        id 'io.spring.dependency-management' version '1.1.5'
      }`,
    });

    expect(listCoordinates(lastModule.enforcedPlatforms)).toEqual([
      'org.springframework.boot:spring-boot-dependencies:3.3.0',
    ]);
  });

  test('prefixes paths with the build root', async () => {
    const { lastModule } = await readGradleFiles({ 'complete/build.gradle': '' }, 'complete');

    expect(lastModule.roots.sourceRoots).toEqual(['complete/src/main/java']);
  });
});

describe('several projects', () => {
  const settings = { 'settings.gradle': `include 'json-core', ':app'` };

  test.each([`project(':json-core')`, 'projects.jsonCore'])(
    'links projects with %s',
    async (notation) => {
      const { modules, lastModule } = await readGradleFiles({
        ...settings,
        'app/build.gradle': `dependencies { api ${notation} }`,
      });

      expect(listCoordinates(lastModule.dependencies)).toEqual([modules[1].coordinates]);
    },
  );

  test.each([`project(':json-core')`, `platform(project(':json-core'))`])(
    'inherits platforms through %s',
    async (notation) => {
      const { lastModule } = await readGradleFiles({
        ...settings,
        'json-core/build.gradle': `dependencies { api platform('g:bom:1') }`,
        'app/build.gradle': `dependencies { api ${notation} }`,
      });

      expect(listCoordinates(lastModule.platforms)).toEqual(['g:bom:1']);
    },
  );

  test('gives no source root to a root project that only aggregates', async () => {
    const { modules } = await readGradleFiles(settings);

    expect(modules.map(({ roots }) => roots.sourceRoots)).toEqual([
      [],
      ['json-core/src/main/java'],
      ['app/src/main/java'],
    ]);
  });

  test('applies a subprojects block to each subproject', async () => {
    const { modules } = await readGradleFiles({
      ...settings,
      'build.gradle': `subprojects { dependencies { api 'g:a:1' } }`,
    });

    expect(modules.map(({ dependencies }) => dependencies.length)).toEqual([0, 1, 1]);
  });

  test('applies a convention plugin from buildSrc', async () => {
    const { lastModule } = await readGradleFiles({
      ...settings,
      'app/build.gradle.kts': `plugins { id("app.conventions") }`,
      'buildSrc/src/main/kotlin/app.conventions.gradle.kts': `dependencies { api("g:a:1") }`,
    });

    expect(listCoordinates(lastModule.dependencies)).toEqual(['g:a:1']);
  });

  test('applies a script once although it applies itself', async () => {
    const { lastModule } = await readGradleFiles({
      'build.gradle': `apply from: 'shared.gradle'`,
      'shared.gradle': `apply from: 'shared.gradle'\ndependencies { api 'g:a:1' }`,
    });

    expect(lastModule.dependencies).toMatchObject([{ path: 'shared.gradle', line: 2 }]);
  });

  test('follows a custom project directory', async () => {
    const { lastModule } = await readGradleFiles({
      'settings.gradle': `include 'app'\nproject(':app').projectDir = file('modules/cli')`,
    });

    expect(lastModule.directory).toBe('modules/cli');
  });
});

describe('problems', () => {
  test.each([
    [`task hello(type: Copy) { doLast { def pattern = ~/it's {/ } }`, 'UNSUPPORTED_TASK', 'hello'],
    [`tasks.register<Copy>("docs") { }`, 'UNSUPPORTED_TASK', 'docs'],
    [`jar { archiveBaseName = 'a' }`, 'UNSUPPORTED_TASK', 'jar'],
    [`plugins { id 'jacoco' }`, 'UNSUPPORTED_PLUGIN', 'jacoco'],
    [`publishing { }`, 'UNSUPPORTED_DECLARATION', 'publishing { }'],
    [`sourceSets { jmh { } }`, 'UNSUPPORTED_DECLARATION', 'jmh { }'],
    [`test { maxHeapSize = '1G' }`, 'UNSUPPORTED_DECLARATION', `maxHeapSize = '1G'`],
    [`sourceCompatibility = level()`, 'UNSUPPORTED_DECLARATION', 'sourceCompatibility = level()'],
  ])('warns about %s at its line', async (statement, code, detail) => {
    const { problems } = await readGradleFiles({
      'build.gradle': `/* a\ncomment */\n${statement}`,
    });

    expect(problems).toEqual([
      { severity: 'warning', code, detail, path: 'build.gradle', line: 3 },
    ]);
  });

  test.each([
    ['dependencies {\n', '{'],
    ['}\n', '}'],
    [`dependencies { api('g:a:1'\n}`, '('],
    [`version = '1\n`, `'`],
    ['/* comment\n', '/*'],
  ])('reports the unmatched delimiter of %j at its line', async (text, detail) => {
    const { problems } = await readGradleFiles({ 'build.gradle': `\n${text}` });

    expect(problems).toMatchObject([
      { severity: 'error', code: 'UNBALANCED_DELIMITER', detail, line: 2 },
    ]);
  });

  test('reports a build without any script', async () => {
    expect((await readGradleFiles({})).problems).toMatchObject([{ code: 'MISSING_BUILD_FILE' }]);
  });

  test('reports problems only at existing lines, for any sequence of tokens', async () => {
    const words =
      'dependencies api plugins id ext def val by project include task tasks named files as to x';
    const symbols = `. , : = + ?: < > ; 1 'g:a:1' "$x" "\${}" "\${(}" \n`;
    const { script } = fc.letrec((tie) => ({
      script: fc.array(tie('node'), { maxLength: 6 }).map((nodes) => nodes.join(' ')),
      node: fc.oneof(
        { maxDepth: 3 },
        { weight: 3, arbitrary: fc.constantFrom(...`${words} ${symbols}`.split(' ')) },
        fc
          .tuple(fc.constantFrom('{}', '()', '[]'), tie('script'))
          .map(([pair, content]) => pair[0] + content + pair[1]),
      ),
    }));
    const block = fc.constantFrom('dependencies', 'plugins', 'allprojects', 'repositories');

    await fc.assert(
      fc.asyncProperty(block, script, async (name, content) => {
        const text = `${content}\n${name} { ${content} }`;
        const { problems } = await readGradleFiles({
          'settings.gradle': text,
          'build.gradle': text,
        });

        expect(problems.filter(({ line }) => line < 1 || line > text.split('\n').length)).toEqual(
          [],
        );
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

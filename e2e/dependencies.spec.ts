import { rmSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { registerCleanup } from '../test/support/cleanup';
import { GSON_VERSION, startMavenRepository } from '../test/support/mavenRepository';
import { dataDirectory, openProject, pressButton, setStandIn, test } from './support/app';

const MAIN_SOURCE = `public class Main {
  public static void main(String[] args) {
    System.out.println(new com.google.gson.Gson().toJson(new int[] {4, 2}));
  }
}
`;

test('adds a library to a Gradle project, resolves it and runs offline', async ({ page }) => {
  const homeDirectory = path.join(dataDirectory, 'home');
  await startMavenRepository(homeDirectory);
  registerCleanup(() => rmSync(path.join(homeDirectory, '.m2'), { recursive: true }));
  await openProject(page, 'report', {
    'build.gradle': `application { mainClass = 'Main' }\n`,
    'src/main/java/Main.java': MAIN_SOURCE,
  });

  await pressButton(page, 'Package explorer');
  await pressButton(page, 'Dependencies');
  await pressButton(page, 'Add');
  await page.getByLabel('Search Maven Central').fill(`com.google.code.gson:gson:${GSON_VERSION}`);
  await pressButton(page, 'com.google.code.gson:gson');
  await pressButton(page, 'Add');
  await pressButton(page, 'Resolve');
  await expect(page.getByRole('img', { name: 'Downloaded', exact: true })).toBeVisible();
  await setStandIn(page, 'Network', 'offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Run');

  await expect(page.getByText('[4,2]')).toBeVisible();
});

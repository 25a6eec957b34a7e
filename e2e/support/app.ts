import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { runCleanups } from '../../test/support/cleanup';
import { writeFiles, type FileContents } from '../../test/support/files';

const LONG_PRESS_MS = 700;

export const dataDirectory = path.resolve(process.env.DEV_DATA_DIR!);
export const projectsDirectory = path.join(dataDirectory, 'projects');

/** Fails on any uncaught exception or console warning, and deletes the projects that it created. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) errors.push(message.text());
    });
    const existingNames = readdirSync(projectsDirectory);

    await runTest(page);

    await page.goto('about:blank');
    await runCleanups();
    const createdNames = readdirSync(projectsDirectory).filter(
      (name) => !existingNames.includes(name),
    );
    for (const name of createdNames) {
      rmSync(path.join(projectsDirectory, name), { recursive: true, maxRetries: 5 });
    }
    expect(errors).toEqual([]);
  },
});

/** Writes a project directory, launches the app and opens the project. */
export async function openProject(page: Page, name: string, files: FileContents): Promise<void> {
  writeFiles(path.join(projectsDirectory, name), files);
  await page.goto('/');
  await page.getByRole('button', { name: `${name},` }).click();
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole('menuitem', { name }).click();
}

export async function longPress(locator: Locator): Promise<void> {
  await locator.click({ delay: LONG_PRESS_MS });
}

/** Sets a switch of the dev panel, such as `Network` to `offline`. */
export async function setStandIn(page: Page, name: string, value: string): Promise<void> {
  await page.locator(`select[name="${name}"]`).selectOption(value, { force: true });
}

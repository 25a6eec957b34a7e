import { expect, type Page } from '@playwright/test';
import { chooseMenuItem, openProject, test } from './support/app';
import {
  getEditorText,
  longPressEditor,
  pressEditorKey,
  tapEditor,
  typeInEditor,
} from './support/editor';

async function dragElement(page: Page, testId: string, distance: { x: number; y: number }) {
  const box = (await page.getByTestId(testId).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance.x, y + distance.y, { steps: 20 });
  await page.mouse.up();
}

test('a tap lands on the drawn character after a tab, CJK and an emoji', async ({ page }) => {
  await openProject(page, 'geometry', { 'src/Main.java': '//\t日本😀e\u0301end\nclass Main {}' });

  const box = (await page.getByText('end', { exact: true }).last().boundingBox())!;
  await page.mouse.click(box.x + 1, box.y + box.height / 2);
  await expect(page.getByTestId('editor-input')).toBeFocused();
  await typeInEditor(page, '|');

  await expect.poll(() => getEditorText(page)).toContain('e\u0301|end');
});

test('dragging a selection handle extends the selection', async ({ page }) => {
  await openProject(page, 'handles', { 'src/Main.java': '\n\n\n// one two three\nclass Main {}' });
  await longPressEditor(page, { line: 4, col: 9 });

  await dragElement(page, 'editor-handle-end', { x: 100, y: 0 });
  await chooseMenuItem(page, 'Cut');

  await expect.poll(() => getEditorText(page)).toContain('// one \n');
});

test('the scrollbar and Ctrl+Home reach both ends of 200,000 lines', async ({ page }) => {
  const lines = Array.from({ length: 200_000 }, (_, index) => `// line ${index + 1}`);
  await openProject(page, 'long', { 'src/Main.java': lines.join('\n') });
  await tapEditor(page, { line: 1, col: 1 });

  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await dragElement(page, 'editor-scrollbar', { x: 0, y: 700 });
    await expect(page.getByText('// line 200000')).toBeInViewport({ timeout: 5000 });
  }).toPass();
  await pressEditorKey(page, 'Ctrl-Home');

  await expect(page.getByTestId('editor-line-number-1')).toBeInViewport();
});

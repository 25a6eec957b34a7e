import { expect, type Page } from '@playwright/test';

/** A 1-based line and column. A column past the end of the line stands for its end. */
interface Position {
  line: number;
  col: number;
}

const LONG_PRESS_MS = 700;
/** IBM Plex Mono's advance as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

export async function tapEditor(page: Page, position: Position): Promise<void> {
  const point = await getEditorPoint(page, position);
  await page.getByTestId('editor-surface').click({ position: point });
  await expect(page.getByTestId('editor-input')).toBeFocused();
}

export async function longPressEditor(page: Page, position: Position): Promise<void> {
  const point = await getEditorPoint(page, position);
  await page.getByTestId('editor-surface').click({ position: point, delay: LONG_PRESS_MS });
}

/** Types one key at a time, so brackets close and lines indent as they do for a user. */
export async function typeInEditor(page: Page, text: string): Promise<void> {
  await page.keyboard.type(text);
}

/** Commits `text` at once, as a keyboard's clipboard does. It is inserted unchanged. */
export async function pasteInEditor(page: Page, text: string): Promise<void> {
  await page.keyboard.insertText(text);
}

/** Presses a key by its name in the editor's keymap, such as `Ctrl-a`. */
export async function pressEditorKey(page: Page, keyName: string): Promise<void> {
  await page.keyboard.press(keyName.replace('Ctrl', 'Control').replaceAll('-', '+'));
}

/** Returns the rows that are drawn, joined by line breaks. Tab characters are not drawn. */
export function getEditorText(page: Page): Promise<string> {
  return page.getByTestId('editor-row').evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.textContent)
      .join('\n'),
  );
}

/** Returns where a visible `position` is drawn, relative to the editor's surface. */
async function getEditorPoint(page: Page, { line, col }: Position) {
  const lineNumber = page.getByTestId(`editor-line-number-${line}`);
  await expect(lineNumber).toBeInViewport();
  const numberBox = (await lineNumber.boundingBox())!;
  const surfaceBox = (await page.getByTestId('editor-surface').boundingBox())!;
  const fontSize = await page
    .getByTestId('editor-viewport')
    .getByText('000')
    .evaluate((sample) => parseFloat(getComputedStyle(sample).fontSize));
  // Column 1 starts 4 dp after the line number, and the tap lands 2 dp into the character.
  const x = numberBox.width + 6 + (col - 1) * fontSize * CHARACTER_WIDTH_EM;
  return {
    x: Math.min(x, surfaceBox.width - 2),
    y: numberBox.y + numberBox.height / 2 - surfaceBox.y,
  };
}

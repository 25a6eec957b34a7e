import { Text } from '@codemirror/state';
import { applyKeyboardEdit } from '@/lib/editor/commands/editing';
import { runKeyCommand } from '@/lib/editor/commands/keymap';
import { EditorDocument } from '@/lib/editor/EditorDocument';
import { InputSynchronizer } from '@/lib/editor/input/InputSynchronizer';
import { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import type { ViewportOptions } from '@/lib/editor/viewport/Geometry';
import { registerCleanup } from './cleanup';
import { SimulatedTextField } from './SimulatedTextField';

const PHONE_VIEWPORT: ViewportOptions = {
  width: 390,
  height: 600,
  fontSize: 14,
  characterWidth: 8.4,
  rowHeight: 22,
  wordWrap: false,
};

/** In `markedText`, one `|` marks the caret and two mark the selection. */
export function createDocument(markedText: string, fileName = 'Main.java'): EditorDocument {
  const [before, ...rest] = markedText.split('|');
  const document = new EditorDocument(Text.of([before, ...rest].join('').split('\n')), fileName);
  const anchor = rest.length > 0 ? before.length : 0;
  document.dispatch({
    selection: { anchor, head: anchor + (rest.length > 1 ? rest[0].length : 0) },
  });
  return document;
}

export function getMarkedText({ state }: EditorDocument): string {
  const { from, to, empty } = state.selection.main;
  const selected = empty ? '' : `${state.sliceDoc(from, to)}|`;
  return `${state.sliceDoc(0, from)}|${selected}${state.sliceDoc(to)}`;
}

/** Returns a class of `lineCount` lines, in methods of ten lines that all differ. */
export function generateJavaLines(lineCount: number): string[] {
  const lines = ['public class Generated {'];
  for (let index = 0; lines.length < lineCount; index++) {
    const id = String(index).padStart(6, '0');
    lines.push(
      `    /** Returns total ${id}. */`,
      `    static int total${id}(List<Item> items) {`,
      `        int sum${id} = 0;`,
      `        for (Item item${id} : items) {`,
      `            sum${id} += item${id}.size() * 31;`,
      '        }',
      `        System.out.println("Total ${id}");`,
      `        return sum${id};`,
      '    }',
      '',
    );
  }
  lines.length = lineCount - 1;
  lines.push('}');
  return lines;
}

export function createViewport(document: EditorDocument, options?: Partial<ViewportOptions>) {
  const viewport = new EditorViewport(document, { ...PHONE_VIEWPORT, ...options });
  let detach = viewport.attach(document);
  registerCleanup(() => detach());

  function showDocument(nextDocument: EditorDocument) {
    detach();
    detach = viewport.attach(nextDocument);
  }
  return { viewport, showDocument };
}

/** Wires the editor's logic to a focused, simulated field, as `CodeEditor` does, without React. */
export function createHeadlessEditor(document: EditorDocument, options?: Partial<ViewportOptions>) {
  const { viewport, showDocument } = createViewport(document, options);
  const pressKey = (keyName: string) => runKeyCommand(viewport, keyName);
  const synchronizer = new InputSynchronizer((update) => field.setTextAndSelection(update));
  const field: SimulatedTextField = new SimulatedTextField((event) => {
    if (event.type === 'change') {
      synchronizer.handleChange(event.update, (edit) =>
        applyKeyboardEdit(viewport.document, edit, pressKey),
      );
    } else if (event.type === 'selection') {
      synchronizer.handleSelectionChange(event.selection);
    } else {
      synchronizer.setFocused(event.type === 'focus');
    }
  });
  let detach = synchronizer.attach(document);
  registerCleanup(() => detach());
  field.focus();
  field.flush();

  function switchDocument(nextDocument: EditorDocument) {
    detach();
    showDocument(nextDocument);
    detach = synchronizer.attach(nextDocument);
  }

  function typeText(text: string) {
    for (const character of text) {
      field.commitText(character);
      field.flush();
    }
  }
  return { document, viewport, field, pressKey, typeText, switchDocument };
}

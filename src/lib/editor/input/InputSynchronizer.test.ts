import { Text } from '@codemirror/state';
import {
  createDocument,
  createHeadlessEditor,
  getMarkedText,
} from '../../../../test/support/editorModel';
import { typeCharacter } from '../commands/editing';

function openEditor(markedText) {
  const editor = createHeadlessEditor(createDocument(markedText));
  const flushAndGetText = () => {
    editor.field.flush();
    return getMarkedText(editor.document);
  };
  return { ...editor, flushAndGetText };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a write', () => {
  test('is not needed for ordinary typing', () => {
    const { field, typeText } = openEditor('int |');
    const { acceptedWriteCount } = field;

    typeText('total = 12;');

    expect(field.acceptedWriteCount).toBe(acceptedWriteCount);
  });

  test('brings a closing bracket into the field', () => {
    const { field, typeText } = openEditor('run|');

    typeText('(');

    expect(field.text.slice(field.selection.start - 4, field.selection.start + 1)).toBe('run()');
  });

  test('may report an intermediate selection before its acknowledgement', () => {
    const { document, field, flushAndGetText } = openEditor('first\nrun|');
    typeCharacter(document, '(');

    field.setSelection(3);
    field.deliverEvents();

    expect(flushAndGetText()).toBe('first\nrun(|)');
  });

  test('is repeated after a keystroke made the field reject it', () => {
    const { field, flushAndGetText } = openEditor('run|');
    field.commitText('(');
    field.deliverEvents();

    field.commitText('x');

    expect(flushAndGetText()).toBe('run(x|)');
    expect(field.rejectedWriteCount).toBe(1);
    expect(field.text).toContain('run(x)');
  });

  test('is recognized by its revision when a caret move replaces the acknowledgement', () => {
    const { document, field, flushAndGetText } = openEditor('run|');
    typeCharacter(document, '(');
    field.runCommands();

    field.setSelection(field.selection.start + 1);
    field.commitText(';');

    expect(flushAndGetText()).toBe('run();|');
  });

  test('is recognized after the timeout when only such a caret move follows', () => {
    const { document, field, flushAndGetText } = openEditor('run|');
    typeCharacter(document, '(');
    field.runCommands();
    field.setSelection(field.selection.start + 1);
    field.deliverEvents();

    jest.runAllTimers();

    expect(flushAndGetText()).toBe('run()|');
  });

  test('is sent again if it was lost', () => {
    const { document, field } = openEditor('run|');
    jest.spyOn(field, 'setTextAndSelection').mockImplementationOnce(() => {});
    typeCharacter(document, '(');

    jest.runAllTimers();
    field.flush();

    expect(field.text).toContain('run()');
  });

  test('is acknowledged at the next focus if the field lost the focus first', () => {
    const { document, field, typeText } = openEditor('run|');
    field.blur();
    typeCharacter(document, '(');
    field.flush();

    field.focus();
    field.flush();
    typeText('x');

    expect(getMarkedText(document)).toBe('run(x|)');
  });

  test('does not cut an emoji at the edge of the window in half', () => {
    const emojis = '😀'.repeat(200);
    const { document, typeText } = openEditor(`${emojis}a|b${emojis}`);

    typeText('x');

    expect(getMarkedText(document)).toBe(`${emojis}ax|b${emojis}`);
  });
});

describe('a keystroke in flight', () => {
  test('follows the indentation of the line break before it', () => {
    const { field, flushAndGetText } = openEditor('    a;|');

    field.commitText('\n');
    field.commitText('b');

    expect(flushAndGetText()).toBe('    a;\n    b|');
  });

  test('does not reach the document of the next tab', () => {
    const { field, switchDocument } = openEditor('first|');
    const secondDocument = createDocument('second|');
    field.commitText('x');

    switchDocument(secondDocument);
    field.flush();

    expect(getMarkedText(secondDocument)).toBe('second|');
  });

  test('is inserted at the caret of a reloaded document', () => {
    const { document, field, flushAndGetText } = openEditor('old\nline|');
    field.commitText('x');

    document.replaceText(Text.of(['new text', 'line']));

    expect(flushAndGetText()).toBe('new text\nlinex|');
  });

  test('follows an accepted completion', () => {
    const { document, field, flushAndGetText } = openEditor('Sys|');
    field.commitText('.');

    document.dispatch({ changes: { from: 0, to: 3, insert: 'System' }, selection: { anchor: 6 } });

    expect(flushAndGetText()).toBe('System.|');
  });

  test('does not bring back text that was undone', () => {
    const { field, typeText, pressKey, flushAndGetText } = openEditor('a |');
    typeText('undone');
    field.commitText('x');

    pressKey('Ctrl-z');

    expect(flushAndGetText()).toBe('a x|');
  });
});

describe('a change that is not an edit of the window', () => {
  test('inserts nothing when native undo restores an older revision', () => {
    const { field, typeText, flushAndGetText } = openEditor('run|');
    const oldText = field.text;
    typeText('(');

    field.replaceRange(0, field.text.length, oldText);

    expect(flushAndGetText()).toBe('run(|)');
    expect(field.text).toContain('run()');
  });

  test('inserts nothing when the revision tag is damaged', () => {
    const { field, flushAndGetText } = openEditor('run|');

    field.replaceRange(field.text.length - 2, field.text.length, 'x');

    expect(flushAndGetText()).toBe('run|');
  });
});

import fc from 'fast-check';
import {
  createDocument,
  createHeadlessEditor,
  getMarkedText,
} from '../../../../test/support/editorModel';
import { typeCharacter } from '../commands/editing';

const PARAMETERS = { seed: 20270109, numRuns: 100, endOnFailure: true };
const INITIAL_TEXT = 'año😀;\n'.repeat(80);

function generateSteps(characters: string) {
  const character = fc.constantFrom(...characters);
  const action = fc.oneof(
    { weight: 8, arbitrary: fc.record({ type: fc.constant('commit'), text: character }) },
    { weight: 3, arbitrary: fc.constant({ type: 'backspace' }) },
    fc.record({
      type: fc.constant('commit'),
      text: fc.constantFrom('foo', 'a\nb', 'é'.repeat(300)),
    }),
    fc.record({ type: fc.constant('keyRow'), text: character }),
    fc.record({
      type: fc.constant('select'),
      start: fc.nat(600),
      length: fc.constantFrom(0, 0, 3, 400),
    }),
  );
  const step = fc.record({ action, deliveredCount: fc.nat(3), runsCommands: fc.boolean() });
  return fc.array(step, { minLength: 40, maxLength: 80 });
}

/** Splits `text` at code points, where a finger can put the ends of a selection. */
function splitForSelection(text: string, { start, length }) {
  const codePoints = [...text];
  return [
    codePoints.slice(0, start).join(''),
    codePoints.slice(start, start + length).join(''),
    codePoints.slice(start + length).join(''),
  ];
}

function runInEditor(steps, fileName: string, isDelayed: boolean): string {
  const { document, field } = createHeadlessEditor(createDocument(INITIAL_TEXT, fileName), {
    height: 22,
  });
  for (const { action, deliveredCount, runsCommands } of steps) {
    if (action.type === 'commit') field.commitText(action.text);
    if (action.type === 'backspace') field.pressBackspace();
    // A touch reaches JavaScript through the same queue as the field's events, and so after them.
    if (action.type === 'keyRow' || action.type === 'select') field.deliverEvents();
    if (action.type === 'keyRow') typeCharacter(document, action.text);
    if (action.type === 'select') {
      const [before, selected] = splitForSelection(document.state.sliceDoc(), action);
      document.revealRange(before.length, before.length + selected.length);
    }

    field.deliverEvents(deliveredCount);
    if (runsCommands) field.runCommands();
    if (!isDelayed) field.flush();
  }
  field.flush();
  return getMarkedText(document);
}

function runOnString(steps): string {
  let [before, selected, after] = ['', '', INITIAL_TEXT];
  for (const { action } of steps) {
    if (action.type === 'select') {
      [before, selected, after] = splitForSelection(before + selected + after, action);
      continue;
    }
    if (action.type !== 'backspace') before += action.text;
    else if (selected === '') before = [...before].slice(0, -1).join('');
    selected = '';
  }
  return `${before}|${selected && `${selected}|`}${after}`;
}

test('plain text equals a string that received the same keys without delay', () => {
  const property = fc.property(generateSteps('aab;ñ😀\n'), (steps) => {
    expect(runInEditor(steps, 'notes.txt', true)).toBe(runOnString(steps));
  });

  fc.assert(property, PARAMETERS);
});

test('delays do not change bracket pairs or indentation', () => {
  const property = fc.property(generateSteps('ab ;(){}"\n\n'), (steps) => {
    expect(runInEditor(steps, 'Main.java', true)).toBe(runInEditor(steps, 'Main.java', false));
  });

  fc.assert(property, PARAMETERS);
});

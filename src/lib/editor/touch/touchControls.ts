import { StateEffect, StateField } from '@codemirror/state';

/** What is drawn around the selection: nothing, the drag handles, or the handles and the menu. */
export type TouchControls = 'none' | 'handles' | 'menu';

export const setTouchControlsEffect = StateEffect.define<TouchControls>();

/** Touch gestures show the controls. Any other edit or caret move hides them. */
export const touchControlsField = StateField.define<TouchControls>({
  create: () => 'none',
  update(controls, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(setTouchControlsEffect)) return effect.value;
    }
    return transaction.docChanged || transaction.selection ? 'none' : controls;
  },
});

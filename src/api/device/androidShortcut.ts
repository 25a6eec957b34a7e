import type { Shortcut } from '@/lib/editor/input/textField';

/** Both fields hold constants of `android.view.KeyEvent`. */
export interface AndroidShortcut {
  keyCode: number;
  modifiers: number;
}

const META_SHIFT_ON = 0x1;
const META_ALT_ON = 0x2;
const META_CTRL_ON = 0x1000;

const KEYCODE_A = 29;
const KEY_CODES = new Map<string, number>([
  ...[...'abcdefghijklmnopqrstuvwxyz'].map((key, index) => [key, KEYCODE_A + index] as const),
  ['7', 14],
  ['ArrowUp', 19],
  ['ArrowDown', 20],
  ['ArrowLeft', 21],
  ['ArrowRight', 22],
  ['Tab', 61],
  [' ', 62],
  ['Backspace', 67],
  ['/', 76],
  ['PageUp', 92],
  ['PageDown', 93],
  ['Escape', 111],
  ['Delete', 112],
  ['Home', 122],
  ['End', 123],
  ['F6', 136],
  ['F7', 137],
]);

export function toAndroidShortcut({ key, ctrlKey, shiftKey, altKey }: Shortcut): AndroidShortcut {
  const keyCode = KEY_CODES.get(key);
  if (keyCode === undefined) throw new RangeError(`key "${key}" has no Android key code`);
  const modifiers =
    (ctrlKey ? META_CTRL_ON : 0) | (shiftKey ? META_SHIFT_ON : 0) | (altKey ? META_ALT_ON : 0);
  return { keyCode, modifiers };
}

import type { ReactNode } from 'react';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import type { Squiggle } from '@/lib/editor/squiggles';
import type { MenuItem } from '../ui/Menu';

export interface EditorAction extends MenuItem {
  /** The key name that runs the action from a hardware keyboard, such as `Ctrl-b`. */
  shortcut?: string;
}

export interface CodeEditorProps {
  /** May change while the editor stays mounted, which keeps the keyboard open across tabs. */
  document: EditorDocument;
  /** Actions on the selection. The first leads the long-press menu; the rest are in its overflow. */
  selectionMenuItems?: EditorAction[];
  /** Appended to the menu behind the key row's "More" key. */
  moreMenuItems?: EditorAction[];
  /**
   * Sees `Enter`, `Tab`, `Escape`, `ArrowUp`, `Ctrl-Space` and every other key name of the keymap
   * first, from any keyboard or key row. Returning true consumes the key.
   */
  onKey?: (keyName: string) => boolean;
  /** Called after each tap with the squiggles under it, at their current offsets, or with none. */
  onTap?: (squiggles: Squiggle[]) => void;
  /** Ctrl+S. */
  onSave?: () => void;
  /** Ctrl+Shift+F, to search the project. The editor searches the file itself. */
  onFind?: () => void;
  onFocus?: () => void;
  onBlur?: () => void;
  /** Drawn over the text. `EditorPopup` anchors a child at an offset. */
  children?: ReactNode;
}

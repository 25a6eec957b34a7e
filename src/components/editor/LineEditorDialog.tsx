import { insertBlankLine, undo } from '@codemirror/commands';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import InsertRowBottom from 'react-native-remix-icon/src/icons/InsertRowBottom';
import MoreLine from 'react-native-remix-icon/src/icons/MoreLine';
import { deleteCaretLine, replaceCaretLine } from '@/lib/editor/commands/editing';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

interface LineEditorProps {
  document: EditorDocument;
  /** Called once the document's caret is where the field's is. */
  onOpenMenu: () => void;
  onDismiss: () => void;
}

/** Edits the caret's line in an ordinary text field, which a screen reader can navigate. */
export function LineEditorDialog(props: LineEditorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('editor.line.edit')} onDismiss={props.onDismiss}>
      <LineEditor {...props} />
    </Dialog>
  );
}

function LineEditor({ document, onOpenMenu, onDismiss }: LineEditorProps): ReactNode {
  const { t } = useTranslation();
  const { doc, selection, readOnly } = useSyncExternalStore(
    document.subscribe,
    () => document.state,
  );
  const line = doc.lineAt(selection.main.head);
  const [caretIndex, setCaretIndex] = useState(Infinity);

  const actions = [
    {
      label: t('editor.line.previous'),
      icon: ArrowUpLine,
      disabled: line.number === 1,
      onPress: () => document.revealPosition({ line: line.number - 1, col: Infinity }),
    },
    {
      label: t('editor.line.next'),
      icon: ArrowDownLine,
      disabled: line.number === doc.lines,
      onPress: () => document.revealPosition({ line: line.number + 1, col: Infinity }),
    },
    {
      label: t('editor.line.insertBelow'),
      icon: InsertRowBottom,
      disabled: readOnly,
      onPress: () => insertBlankLine(document),
    },
    {
      label: t('editor.line.delete'),
      icon: DeleteBinLine,
      disabled: readOnly,
      onPress: () => deleteCaretLine(document),
    },
    {
      label: t('editor.keys.undo'),
      icon: ArrowGoBackLine,
      disabled: readOnly,
      onPress: () => undo(document),
    },
    {
      label: t('common.moreActions'),
      icon: MoreLine,
      onPress: () => {
        document.revealPosition({ line: line.number, col: caretIndex + 1 });
        onOpenMenu();
      },
    },
  ];

  return (
    <>
      <Field
        label={t('editor.line.title', { lineNumber: line.number })}
        autoFocus
        isMonospace
        readOnly={readOnly}
        submitBehavior="submit"
        value={line.text}
        onChangeText={(text) => replaceCaretLine(document, text)}
        onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.start)}
        onSubmitEditing={() => insertBlankLine(document)}
      />
      <View className="flex-row justify-between">
        {actions.map((action) => (
          <IconButton key={action.label} color="foreground" {...action} />
        ))}
      </View>
      <DialogActions
        actions={[{ label: t('editor.line.done'), variant: 'primary', onPress: onDismiss }]}
      />
    </>
  );
}

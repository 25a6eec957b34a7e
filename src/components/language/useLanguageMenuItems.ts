import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import BookOpenLine from 'react-native-remix-icon/src/icons/BookOpenLine';
import CornerUpRightLine from 'react-native-remix-icon/src/icons/CornerUpRightLine';
import EditLine from 'react-native-remix-icon/src/icons/EditLine';
import ListUnordered from 'react-native-remix-icon/src/icons/ListUnordered';
import MagicLine from 'react-native-remix-icon/src/icons/MagicLine';
import MenuSearchLine from 'react-native-remix-icon/src/icons/MenuSearchLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { createDocumentsStore, selectActiveTab } from '@/stores/documentsStore';
import { findActiveSource } from '@/stores/language/activeSource';
import { createCodeAssist } from '@/stores/language/codeAssist';
import { createCodeNavigation } from '@/stores/language/codeNavigation';
import { createRefactorings } from '@/stores/refactorings';
import type { EditorAction } from '../editor/codeEditorProps';
import { showErrorToast } from '../ui/toast';
import type { OverlayTarget } from './LanguageOverlay';

interface LanguageMenuOptions {
  document: EditorDocument;
  onShowOverlay: (target: OverlayTarget) => void;
  onRename: (name: string) => void;
}

/** Returns the actions on the symbol at the selection and on the whole file. Both are empty outside Java. */
export function useLanguageMenuItems({ document, onShowOverlay, onRename }: LanguageMenuOptions): {
  symbolItems: EditorAction[];
  fileItems: EditorAction[];
} {
  const { t } = useTranslation();
  const container = useContainer();
  const isJava = useAppStore(createDocumentsStore, () => findActiveSource(container) !== null);
  const isLibrarySource = useAppStore(
    createDocumentsStore,
    (state) => selectActiveTab(state)?.isLibrarySource,
  );
  if (!isJava) return { symbolItems: [], fileItems: [] };

  function showOverlay(target: OverlayTarget): void {
    // With a hardware keyboard the editor keeps the focus, so that Escape closes the overlay.
    if (KeyboardController.isVisible()) Keyboard.dismiss();
    onShowOverlay(target);
  }

  function getSelectedWord(): string {
    const word = document.state.wordAt(document.state.selection.main.from);
    return word ? document.state.sliceDoc(word.from, word.to) : '';
  }

  const documentation: EditorAction = {
    label: t('language.documentation'),
    icon: BookOpenLine,
    shortcut: 'Ctrl-q',
    onPress: () =>
      showOverlay({ kind: 'documentation', offset: document.state.selection.main.from }),
  };
  const definition: EditorAction = {
    label: t('language.goToDefinition'),
    icon: CornerUpRightLine,
    shortcut: 'Ctrl-b',
    onPress: () => container.get(createCodeNavigation).goToDefinition().catch(showErrorToast),
  };
  const usages: EditorAction = {
    label: t('language.findUsages'),
    icon: MenuSearchLine,
    shortcut: 'Alt-F7',
    onPress: () => showOverlay({ kind: 'usages', name: getSelectedWord() }),
  };
  const rename: EditorAction = {
    label: t('language.renameSymbol'),
    icon: EditLine,
    shortcut: 'Shift-F6',
    onPress: () =>
      container.get(createRefactorings).fetchSelectedSymbolName().then(onRename, showErrorToast),
  };
  const outline: EditorAction = {
    label: t('language.outline'),
    icon: ListUnordered,
    onPress: () => showOverlay({ kind: 'outline' }),
  };
  const format: EditorAction = {
    label: t('language.format'),
    icon: MagicLine,
    shortcut: 'Ctrl-Alt-l',
    onPress: () => container.get(createCodeAssist).formatDocument().catch(showErrorToast),
  };

  return isLibrarySource
    ? { symbolItems: [definition], fileItems: [outline] }
    : { symbolItems: [documentation, definition, usages, rename], fileItems: [outline, format] };
}

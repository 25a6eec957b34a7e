import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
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
import type { MenuItem } from '../ui/Menu';
import { showErrorToast } from '../ui/toast';
import type { OverlayTarget } from './LanguageOverlay';

interface LanguageMenuOptions {
  document: EditorDocument;
  onShowOverlay: (target: OverlayTarget) => void;
  onRename: (name: string) => void;
}

/** Returns the actions on the symbol at the selection and on the whole file. Both are empty outside Java. */
export function useLanguageMenuItems({ document, onShowOverlay, onRename }: LanguageMenuOptions): {
  symbolItems: MenuItem[];
  fileItems: MenuItem[];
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
    Keyboard.dismiss();
    onShowOverlay(target);
  }

  function getSelectedWord(): string {
    const word = document.state.wordAt(document.state.selection.main.from);
    return word ? document.state.sliceDoc(word.from, word.to) : '';
  }

  const documentation: MenuItem = {
    label: t('language.documentation'),
    icon: BookOpenLine,
    onPress: () =>
      showOverlay({ kind: 'documentation', offset: document.state.selection.main.from }),
  };
  const definition: MenuItem = {
    label: t('language.goToDefinition'),
    icon: CornerUpRightLine,
    onPress: () => container.get(createCodeNavigation).goToDefinition().catch(showErrorToast),
  };
  const usages: MenuItem = {
    label: t('language.findUsages'),
    icon: MenuSearchLine,
    onPress: () => showOverlay({ kind: 'usages', name: getSelectedWord() }),
  };
  const rename: MenuItem = {
    label: t('language.renameSymbol'),
    icon: EditLine,
    onPress: () =>
      container.get(createRefactorings).fetchSelectedSymbolName().then(onRename, showErrorToast),
  };
  const outline: MenuItem = {
    label: t('language.outline'),
    icon: ListUnordered,
    onPress: () => showOverlay({ kind: 'outline' }),
  };
  const format: MenuItem = {
    label: t('language.format'),
    icon: MagicLine,
    onPress: () => container.get(createCodeAssist).formatDocument().catch(showErrorToast),
  };

  return isLibrarySource
    ? { symbolItems: [definition], fileItems: [outline] }
    : { symbolItems: [documentation, definition, usages, rename], fileItems: [outline, format] };
}

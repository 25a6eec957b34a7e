import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import CornerDownLeftLine from 'react-native-remix-icon/src/icons/CornerDownLeftLine';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import StopFill from 'react-native-remix-icon/src/icons/StopFill';
import { useAppStore } from '@/hooks/useAppStore';
import { createDraft, insertText, type Draft } from '@/lib/jshell/draft';
import { createJShellStore } from '@/stores/jshellStore';
import { KeyRow, createSymbolKeys } from '../editor/KeyRow';
import { IconButton } from '../ui/IconButton';
import { Menu } from '../ui/Menu';
import { TextBox } from '../ui/TextBox';
import { SuggestionRow } from './SuggestionRow';
import { useHistoryKeys } from './useHistoryKeys';
import { useSnippetDraft } from './useSnippetDraft';

const INPUT_STYLE = { maxHeight: 132 };
const MAX_HISTORY_LABEL_LENGTH = 80;

export function SnippetInput(): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { draft, setDraft, changeText, submitDraft } = useSnippetDraft();
  const history = useAppStore(createJShellStore, (state) => state.history);
  const isStarting = useAppStore(createJShellStore, (state) => state.isStarting);
  const isEvaluating = useAppStore(createJShellStore, (state) => state.isEvaluating);
  const stopEvaluation = useAppStore(createJShellStore, (state) => state.stopEvaluation);
  // A selection that stays controlled competes with the keyboard's own cursor on Android.
  const [requestedSelection, setRequestedSelection] = useState<Draft['selection']>();
  const [isTyping, setIsTyping] = useState(false);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const historyKeys = useHistoryKeys(draft.text, (text) => replaceDraft(createDraft(text)));

  // Back hides the keyboard and leaves the field focused, so there is no blur event.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      inputRef.current?.blur();
      setIsTyping(false);
    });
    return () => subscription.remove();
  }, []);

  function replaceDraft(newDraft: Draft): void {
    setDraft(newDraft);
    setRequestedSelection(newDraft.selection);
    inputRef.current?.focus();
  }

  return (
    <>
      <SuggestionRow draft={draft} onAccept={replaceDraft} />
      <View className="flex-row items-end gap-1 py-2 pr-2 pl-3">
        <TextBox
          ref={inputRef}
          isMonospace
          multiline
          className="flex-1"
          style={INPUT_STYLE}
          spellCheck={false}
          accessibilityLabel={t('jshell.inputLabel')}
          placeholder={t('jshell.inputLabel')}
          value={draft.text}
          selection={requestedSelection}
          onChangeText={(text) => {
            setRequestedSelection(undefined);
            changeText(text);
          }}
          onSelectionChange={({ nativeEvent: { selection } }) => {
            setRequestedSelection(undefined);
            setDraft((current) => ({ ...current, selection }));
          }}
          onFocus={() => setIsTyping(true)}
          trailing={
            <View className="-my-px self-end">
              <IconButton
                icon={HistoryLine}
                label={t('jshell.history')}
                disabled={history.length === 0}
                onPress={() => setIsHistoryOpen(true)}
              />
            </View>
          }
        />
        {isEvaluating ? (
          <IconButton
            icon={StopFill}
            color="error"
            backgroundColor="subtle"
            label={t('processes.stop')}
            onPress={stopEvaluation}
          />
        ) : (
          <IconButton
            icon={CornerDownLeftLine}
            color="onPrimary"
            backgroundColor="primary"
            label={t('jshell.evaluate')}
            loading={isStarting}
            onPress={submitDraft}
          />
        )}
      </View>
      {isTyping && (
        <View>
          <KeyRow
            isScrollable
            keys={[
              ...historyKeys,
              ...createSymbolKeys((symbol) => replaceDraft(insertText(draft, symbol))),
            ]}
          />
        </View>
      )}
      <Menu
        isMonospace
        visible={isHistoryOpen}
        title={t('jshell.history')}
        items={[...history].reverse().map((input) => ({
          label: abbreviateInput(input),
          onPress: () => replaceDraft(createDraft(input)),
        }))}
        onDismiss={() => setIsHistoryOpen(false)}
      />
    </>
  );
}

function abbreviateInput(input: string): string {
  const line = input.replace(/\s+/g, ' ');
  return line.length > MAX_HISTORY_LABEL_LENGTH
    ? `${line.slice(0, MAX_HISTORY_LABEL_LENGTH)}…`
    : line;
}

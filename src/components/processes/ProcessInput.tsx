import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CornerDownLeftLine from 'react-native-remix-icon/src/icons/CornerDownLeftLine';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { showErrorToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';
import { getProcessName } from './processLabels';

interface ProcessInputProps {
  process: ProcessRecord;
  onSend: () => void;
}

/** Writes lines to a program's stdin, and closes it. */
export function ProcessInput({ process, onSend }: ProcessInputProps): ReactNode {
  const { t } = useTranslation();
  const { javaRuntime } = useContainer().services;
  const [text, setText] = useState('');

  function sendLine(): void {
    setText('');
    onSend();
    javaRuntime.writeInput(process.id, `${text}\n`).catch(showErrorToast);
  }

  const endInput = useAsyncAction(async () => {
    if (text !== '') await javaRuntime.writeInput(process.id, `${text}\n`);
    await javaRuntime.closeInput(process.id);
  }, showErrorToast);

  return (
    <View className="flex-row items-center gap-1 py-2 pr-1 pl-3">
      <TextBox
        className="flex-1"
        accessibilityLabel={t('processes.input.label', { name: getProcessName(process) })}
        placeholder={t('processes.input.placeholder')}
        returnKeyType="send"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendLine}
        trailing={
          <Touchable
            aria-label={t('processes.input.end')}
            hitSlop={1}
            className="justify-center self-stretch rounded-r-lg px-3"
            onPress={() => endInput.run()}
          >
            <Text variant="codeCaption" color="muted">
              {t('processes.input.endKey')}
            </Text>
          </Touchable>
        }
      />
      <IconButton
        icon={CornerDownLeftLine}
        label={t('processes.input.send')}
        color={text === '' ? 'muted' : 'accent'}
        onPress={sendLine}
      />
    </View>
  );
}

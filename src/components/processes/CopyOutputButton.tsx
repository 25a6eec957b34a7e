import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { readOutputText } from '@/stores/processOutputStore';
import { IconButton } from '../ui/IconButton';
import { showErrorToast, showToast } from '../ui/toast';

export function CopyOutputButton({ processId }: { processId: string }): ReactNode {
  const { t } = useTranslation();
  const { javaRuntime } = useContainer().services;

  const copyOutput = useAsyncAction(async () => {
    const { text, isTruncated } = await readOutputText(javaRuntime, processId);
    await setStringAsync(text);
    showToast(isTruncated ? t('processes.output.copiedTail') : t('common.copied'));
  }, showErrorToast);

  return (
    <IconButton
      icon={FileCopyLine}
      iconSize={18}
      label={t('processes.output.copy')}
      onPress={copyOutput.run}
    />
  );
}

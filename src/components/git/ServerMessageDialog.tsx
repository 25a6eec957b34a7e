import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface ServerMessageDialogProps {
  text: string;
  onDismiss: () => void;
}

/** What a server printed when it declined a push, which can be dozens of lines. */
export function ServerMessageDialog({ text, onDismiss }: ServerMessageDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('git.serverMessage.title')}
      actions={[{ label: t('common.close'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <Text variant="code" selectable>
        {text}
      </Text>
    </Dialog>
  );
}

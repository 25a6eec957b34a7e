import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible?: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  ...props
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      {...props}
      actions={[
        { label: cancelLabel ?? t('common.cancel'), disabled: isBusy, onPress: props.onDismiss },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          loading: isBusy,
          onPress: onConfirm,
        },
      ]}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppError } from '@/lib/errors';
import { DialogActions } from '../ui/Dialog';
import { GitErrorBanner } from './GitErrorBanner';

interface DialogFormFooterProps {
  confirmLabel: string;
  submission: { run: () => Promise<void>; isPending: boolean; error: AppError | null };
  onDismiss: () => void;
}

export function DialogFormFooter({
  confirmLabel,
  submission,
  onDismiss,
}: DialogFormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { run, isPending, error } = submission;
  return (
    <>
      {error && <GitErrorBanner error={error} />}
      <DialogActions
        actions={[
          { label: t('common.cancel'), disabled: isPending, onPress: onDismiss },
          { label: confirmLabel, variant: 'primary', loading: isPending, onPress: run },
        ]}
      />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

/** Mount it for one transfer. A stalled connection takes a second to cancel, which it shows. */
export function CancelTransferButton({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelTransfer(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <Button
      variant="outline"
      label={isCancelling ? t('git.progress.cancelling') : t('common.cancel')}
      loading={isCancelling}
      onPress={cancelTransfer}
    />
  );
}

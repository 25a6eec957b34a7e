import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeError, describeErrorCode } from '@/i18n/describeError';
import { normalizeName } from '@/lib/projects/names';
import { Dialog, DialogActions } from './Dialog';
import { Field, type FieldProps } from './Field';

interface PromptFormProps extends Pick<
  FieldProps,
  'label' | 'placeholder' | 'hint' | 'isMonospace' | 'keyboardType'
> {
  initialValue?: string;
  confirmLabel: string;
  /** Returns an error code for an invalid `value`, which is trimmed and in Unicode NFC. */
  validate?: (value: string) => string | null;
  /** The dialog closes when this resolves. A rejection is shown below the field. */
  onSubmit: (value: string) => unknown;
  onDismiss: () => void;
}

interface PromptDialogProps extends PromptFormProps {
  visible?: boolean;
  title: string;
  message?: string;
}

/** A dialog that asks for one line of text. */
export function PromptDialog({ visible, title, message, ...props }: PromptDialogProps): ReactNode {
  return (
    <Dialog visible={visible} title={title} message={message} onDismiss={props.onDismiss}>
      <PromptForm {...props} />
    </Dialog>
  );
}

function PromptForm({
  initialValue = '',
  confirmLabel,
  validate,
  onSubmit,
  onDismiss,
  ...fieldProps
}: PromptFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [isTouched, setIsTouched] = useState(false);
  const value = normalizeName(text);
  const errorCode = validate?.(value) ?? null;

  const submission = useAsyncAction(async () => {
    setIsTouched(true);
    if (errorCode) return;
    await onSubmit(value);
    onDismiss();
  });

  function getErrorMessage(): string | undefined {
    if (submission.error) return describeError(submission.error);
    return isTouched && errorCode && !submission.isPending
      ? describeErrorCode(errorCode)
      : undefined;
  }

  return (
    <>
      <Field
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        value={text}
        error={getErrorMessage()}
        onSubmitEditing={submission.run}
        onChangeText={(newText) => {
          setText(newText);
          setIsTouched(true);
          submission.clearError();
        }}
      />
      <DialogActions
        actions={[
          { label: t('common.cancel'), onPress: onDismiss },
          {
            label: confirmLabel,
            variant: 'primary',
            loading: submission.isPending,
            onPress: submission.run,
          },
        ]}
      />
    </>
  );
}

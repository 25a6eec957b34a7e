import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { credentialFormSchema } from '@/lib/git/forms';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';
import { DialogFormFooter } from './DialogFormFooter';
import { SavedTokenNotice } from './SavedTokenNotice';

interface TokenDialogProps {
  host: string;
  onSaved: () => void;
  onDismiss: () => void;
}

export function TokenDialog(props: TokenDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('git.token.title', { host: props.host })} onDismiss={props.onDismiss}>
      <TokenForm {...props} />
    </Dialog>
  );
}

function TokenForm({ host, onSaved, onDismiss }: TokenDialogProps): ReactNode {
  const { t } = useTranslation();
  const { credentialStore } = useContainer().services;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialFormSchema),
    defaultValues: { username: '', token: '' },
  });
  const submission = useAsyncAction(
    handleSubmit(async (login) => {
      await credentialStore.saveCredential({ remoteHost: host, ...login });
      onDismiss();
      onSaved();
    }),
  );

  return (
    <>
      <SavedTokenNotice host={host} />
      <FormField control={control} name="username" label={t('git.token.username')} isOptional />
      <FormField
        control={control}
        name="token"
        label={t('git.token.label')}
        hint={t('git.token.hint')}
        secureTextEntry
        onSubmitEditing={() => submission.run()}
      />
      <DialogFormFooter
        confirmLabel={t('common.save')}
        submission={submission}
        onDismiss={onDismiss}
      />
    </>
  );
}

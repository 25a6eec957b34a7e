import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { commitFormSchema } from '@/lib/git/forms';
import { createGitIdentityStore } from '@/stores/gitIdentityStore';
import { createGitOperations } from '@/stores/GitOperations';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { DialogFormFooter } from './DialogFormFooter';

interface CommitDialogProps {
  paths: string[];
  draftMessage: string;
  /** Receives the uncommitted message when the dialog closes. */
  onChangeDraft: (message: string) => void;
  onDismiss: () => void;
}

export function CommitDialog(props: CommitDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('git.commit.title', { count: props.paths.length })}
      onDismiss={props.onDismiss}
    >
      <CommitForm {...props} />
    </Dialog>
  );
}

function CommitForm({
  paths,
  draftMessage,
  onChangeDraft,
  onDismiss,
}: CommitDialogProps): ReactNode {
  const { t } = useTranslation();
  const operations = useContainer().get(createGitOperations);
  const savedIdentity = useAppStore(createGitIdentityStore, (state) => state.identity);
  const [isEditingIdentity, setIsEditingIdentity] = useState(savedIdentity === null);
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(commitFormSchema),
    defaultValues: { message: draftMessage, name: '', email: '', ...savedIdentity },
  });
  const submission = useAsyncAction(
    handleSubmit(async ({ message, ...identity }) => {
      await operations.commitChanges({ paths, message, identity });
      setValue('message', '');
      showToast(t('git.done.commit', { count: paths.length }), { tone: 'success' });
      onDismiss();
    }),
  );
  useEffect(() => () => onChangeDraft(getValues('message')), [onChangeDraft, getValues]);

  return (
    <>
      <FormField
        control={control}
        name="message"
        label={t('git.commit.message')}
        placeholder={t('git.commit.messageHint')}
        autoCapitalize="sentences"
        autoFocus
        multiline
        numberOfLines={3}
        textAlignVertical="top"
      />
      {savedIdentity && !isEditingIdentity ? (
        <View className="-my-2 -mr-3 flex-row items-center">
          <Text variant="caption" color="muted" className="flex-1">
            {t('git.commit.identity', savedIdentity)}
          </Text>
          <Button
            variant="link"
            size="small"
            label={t('git.commit.changeIdentity')}
            onPress={() => setIsEditingIdentity(true)}
          />
        </View>
      ) : (
        <>
          <FormField
            control={control}
            name="name"
            label={t('git.commit.name')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <FormField
            control={control}
            name="email"
            label={t('git.commit.email')}
            hint={t('git.commit.identityHint')}
            inputMode="email"
            autoComplete="email"
          />
        </>
      )}
      <DialogFormFooter
        confirmLabel={t('git.commit.confirm')}
        submission={submission}
        onDismiss={onDismiss}
      />
    </>
  );
}

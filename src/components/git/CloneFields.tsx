import type { ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CloneFormValues, CloneRequest } from '@/lib/git/forms';
import { parseRemote, splitUserInfo, suggestHttpsUrl } from '@/lib/git/remoteUrl';
import { Banner } from '../ui/Banner';
import { FormField } from '../ui/FormField';
import { SavedTokenNotice } from './SavedTokenNotice';

type CloneForm = UseFormReturn<CloneFormValues, unknown, CloneRequest>;

interface CloneFieldsProps {
  form: CloneForm;
  isEditable: boolean;
  onSubmit: () => void;
}

export function CloneFields({ form, isEditable, onSubmit }: CloneFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const url = useWatch({ control, name: 'url' });
  // The screen touches this field when the repository's own name is taken.
  const isNameVisible = useFormState({ control }).touchedFields.projectName;
  const remote = parseRemote(url);
  const httpsUrl = suggestHttpsUrl(url);
  const fieldProps = {
    control,
    editable: isEditable,
    onFocus: () => moveUserInfoToFields(form),
    onSubmitEditing: onSubmit,
    returnKeyType: 'go',
  } as const;

  return (
    <>
      <FormField
        {...fieldProps}
        name="url"
        label={t('git.clone.url')}
        placeholder={t('git.clone.urlExample')}
        inputMode="url"
        autoFocus
      />
      {httpsUrl !== null && (
        <Banner
          tone="info"
          title={t('git.clone.sshTitle')}
          message={httpsUrl}
          action={{
            label: t('git.clone.useHttps'),
            onPress: () => form.setValue('url', httpsUrl, { shouldValidate: true }),
          }}
        />
      )}
      <FormField
        {...fieldProps}
        name="branch"
        label={t('git.clone.branch')}
        placeholder={remote?.refNames.at(-1) ?? t('git.clone.defaultBranch')}
        isOptional
      />
      <FormField {...fieldProps} name="username" label={t('git.token.username')} isOptional />
      <FormField
        {...fieldProps}
        name="token"
        label={t('git.token.label')}
        hint={t('git.clone.tokenHint')}
        isOptional
        secureTextEntry
      />
      {remote && <SavedTokenNotice host={remote.host} />}
      {isNameVisible && (
        <FormField {...fieldProps} name="projectName" label={t('git.clone.projectName')} />
      )}
    </>
  );
}

/** Moves `user:token@` out of the URL, so that the token is masked and never stored with it. */
export function moveUserInfoToFields(form: CloneForm): void {
  const userInfo = splitUserInfo(form.getValues('url'));
  if (userInfo === null) return;
  form.setValue('url', userInfo.url);
  if (userInfo.username !== '') form.setValue('username', userInfo.username);
  if (userInfo.token !== '') form.setValue('token', userInfo.token);
}

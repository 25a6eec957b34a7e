import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useContainer } from '@/hooks/useContainer';
import { usePrompt } from '@/hooks/usePrompt';
import type { BuildChoice } from '@/lib/build/layout';
import { hasErrorCode } from '@/lib/errors';
import { cloneFormSchema, type CloneRequest } from '@/lib/git/forms';
import { cloneProject } from '@/stores/cloneProject';
import { createGitClient } from '@/stores/gitClient';
import { BuildRootDialog } from '../dependencies/BuildRootDialog';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { FormScreen } from '../ui/FormScreen';
import { playHaptic } from '../ui/haptics';
import { CancelTransferButton } from './CancelTransferButton';
import { CloneFields, moveUserInfoToFields } from './CloneFields';
import { GitErrorBanner } from './GitErrorBanner';
import { TransferProgress } from './TransferProgress';

export function CloneScreen(): ReactNode {
  const { t } = useTranslation();
  const container = useContainer();
  const scrollViewRef = useRef<ScrollView>(null);
  const buildPrompt = usePrompt<BuildChoice[], BuildChoice>();
  const form = useForm({
    resolver: zodResolver(cloneFormSchema),
    defaultValues: { url: '', branch: '', username: '', token: '', projectName: '' },
  });

  useEffect(() => {
    // Whatever makes this fail also fails the clone, which reports it.
    container
      .get(createGitClient)
      .prepareClone()
      .catch(() => undefined);
  }, [container]);

  const clone = useCancellableAction(async (options, request: CloneRequest) => {
    Keyboard.dismiss();
    try {
      const chooseBuild = buildPrompt.requestAnswer;
      const project = await cloneProject(container, request, { ...options, chooseBuild });
      playHaptic('success');
      router.replace(`/workspace/${project.id}`);
    } catch (error) {
      if (hasErrorCode(error, 'TARGET_EXISTS')) {
        form.setValue('projectName', request.projectName, { shouldTouch: true });
      }
      throw error;
    }
  });

  function submitForm(): void {
    moveUserInfoToFields(form);
    clone.clearError();
    void form.handleSubmit((request) => clone.run(request))();
  }

  const hasFeedback = clone.isPending || clone.error !== null;
  return (
    <FormScreen
      title={t('git.clone.title')}
      isDirty={form.formState.isDirty}
      scrollViewRef={scrollViewRef}
      footer={
        clone.isPending ? (
          <>
            <CancelTransferButton onCancel={clone.cancel} />
            <DoubleTapGuard />
          </>
        ) : (
          <Button label={t('git.clone.submit')} onPress={submitForm} />
        )
      }
    >
      <CloneFields form={form} isEditable={!clone.isPending} onSubmit={submitForm} />
      {hasFeedback && (
        <View onLayout={() => scrollViewRef.current?.scrollToEnd()}>
          {clone.error ? (
            <GitErrorBanner error={clone.error} />
          ) : (
            <TransferProgress
              progress={clone.progress}
              initialTitle={t('git.progress.connecting')}
            />
          )}
        </View>
      )}
      {buildPrompt.pending && (
        <BuildRootDialog
          choices={buildPrompt.pending.input}
          onChoose={buildPrompt.pending.resolve}
        />
      )}
    </FormScreen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedArchive } from '@/api/filePicker';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useContainer } from '@/hooks/useContainer';
import { usePrompt } from '@/hooks/usePrompt';
import { describeError } from '@/i18n/describeError';
import type { BuildChoice } from '@/lib/build/layout';
import { validateProjectName } from '@/lib/projects/names';
import { importProject, type NameChoice } from '@/stores/projectArchives';
import { BuildRootDialog } from '../dependencies/BuildRootDialog';
import { TransferProgress } from '../git/TransferProgress';
import { Dialog } from '../ui/Dialog';
import { PromptDialog } from '../ui/PromptDialog';
import { showErrorToast } from '../ui/toast';

interface ArchiveImport {
  /** Opens the file picker, imports the chosen ZIP file and opens its project. */
  startImport: () => void;
  /** The current step's dialog, for the screen to render. */
  importDialog: ReactNode;
}

export function useArchiveImport(): ArchiveImport {
  const { t } = useTranslation();
  const container = useContainer();
  const namePrompt = usePrompt<NameChoice, string>();
  const buildPrompt = usePrompt<BuildChoice[], BuildChoice>();

  const extraction = useCancellableAction(async (options, archive: PickedArchive) => {
    const project = await importProject(container, archive, {
      ...options,
      chooseName: namePrompt.requestAnswer,
      chooseBuild: buildPrompt.requestAnswer,
    });
    router.navigate(`/workspace/${project.id}`);
  });
  const selection = useAsyncAction(
    () => container.services.filePicker.pickArchive().then(extraction.run),
    showErrorToast,
  );

  function renderDialog(): ReactNode {
    if (namePrompt.pending) {
      const { input, resolve, cancel } = namePrompt.pending;
      return (
        <PromptDialog
          title={t('archive.import.nameTitle')}
          message={input.takenName && t('archive.import.nameTaken', { name: input.takenName })}
          label={t('git.clone.projectName')}
          initialValue={input.takenName}
          confirmLabel={t('archive.import.confirm')}
          validate={(name) => validateProjectName(name, input.usedNames)}
          onSubmit={resolve}
          onDismiss={cancel}
        />
      );
    }
    if (buildPrompt.pending) {
      const { input, resolve } = buildPrompt.pending;
      return <BuildRootDialog choices={input} onChoose={resolve} />;
    }
    if (extraction.error) {
      return (
        <Dialog
          title={t('archive.import.failed')}
          message={describeError(extraction.error)}
          actions={[
            { label: t('common.close'), onPress: extraction.clearError },
            { label: t('archive.import.chooseFile'), variant: 'primary', onPress: selection.run },
          ]}
          onDismiss={extraction.clearError}
        />
      );
    }
    return (
      <Dialog
        visible={extraction.isPending}
        title={t('archive.import.title')}
        actions={[{ label: t('common.cancel'), onPress: extraction.cancel }]}
        onDismiss={extraction.cancel}
      >
        <TransferProgress
          progress={extraction.progress}
          initialTitle={t('archive.import.reading')}
        />
      </Dialog>
    );
  }

  return { startImport: selection.run, importDialog: renderDialog() };
}

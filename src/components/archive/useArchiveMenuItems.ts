import { useTranslation } from 'react-i18next';
import FolderZipLine from 'react-native-remix-icon/src/icons/FolderZipLine';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import type { Project } from '@/lib/projects/project';
import { exportProject } from '@/stores/projectArchives';
import type { MenuItem } from '../ui/Menu';
import { showErrorToast, showToast } from '../ui/toast';

/** `project` need not be open. The export continues after the menu unmounts. */
export function useArchiveMenuItems(project: Project): MenuItem[] {
  const { t } = useTranslation();
  const container = useContainer();

  const { run, isPending } = useAsyncAction(async () => {
    const controller = new AbortController();
    showToast(t('archive.export.pending', { name: project.name }), {
      action: { label: t('common.cancel'), onPress: () => controller.abort() },
    });
    const { fileName, fileCount } = await exportProject(container, project, {
      signal: controller.signal,
    });
    showToast(t('archive.export.done', { fileName, count: fileCount }), { tone: 'success' });
  }, showErrorToast);

  return [
    { label: t('archive.export.title'), icon: FolderZipLine, disabled: isPending, onPress: run },
  ];
}

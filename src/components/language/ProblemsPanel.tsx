import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useDiagnostics } from '@/hooks/useDiagnostics';
import { describeDiagnostic } from '@/i18n/describeDiagnostic';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { getFileName } from '@/lib/paths';
import { createWorkspaceStore } from '@/stores/workspaceStore';
import { useOpenMatch } from '../find/useOpenMatch';
import { useFileRunItems } from '../processes/useRunMenuItems';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { List } from '../ui/List';
import { Menu } from '../ui/Menu';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { SeverityIcon } from './SeverityIcon';
import { useProjectFix } from './useProjectFix';

export function ProblemsPanel(): ReactNode {
  const { t } = useTranslation();
  const diagnostics = useDiagnostics();
  const { toolingError, restartTooling } = useAppStore(createWorkspaceStore, (state) => state);
  const [menuDiagnostic, setMenuDiagnostic] = useState<Diagnostic | null>(null);

  if (diagnostics.length === 0 && toolingError) {
    return (
      <ErrorState
        title={t('language.problemsUnavailable')}
        error={toolingError}
        onRetry={() => void restartTooling()}
      />
    );
  }
  if (diagnostics.length === 0) {
    return (
      <EmptyState
        icon={CheckboxCircleLine}
        title={t('language.noProblems.title')}
        message={t('language.noProblems.message')}
      />
    );
  }
  return (
    <>
      <List
        data={diagnostics}
        renderItem={({ item }) => (
          <ProblemRow diagnostic={item} onLongPress={() => setMenuDiagnostic(item)} />
        )}
        ListFooterComponent={
          <Text variant="caption" color="muted" className="px-4 py-3">
            {t('language.problemsHint')}
          </Text>
        }
      />
      {menuDiagnostic && (
        <ProblemMenu diagnostic={menuDiagnostic} onDismiss={() => setMenuDiagnostic(null)} />
      )}
    </>
  );
}

function ProblemRow({
  diagnostic,
  onLongPress,
}: {
  diagnostic: Diagnostic;
  onLongPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { path, line, col, severity } = diagnostic;
  const openMatch = useOpenMatch();
  const projectFix = useProjectFix(diagnostic);
  const message = describeDiagnostic(diagnostic);
  const location = `${getFileName(path)}:${line}`;

  return (
    <Row
      accessibilityLabel={t(`language.problemLabels.${severity}`, { message, location })}
      leading={<SeverityIcon severity={severity} />}
      title={<Text numberOfLines={6}>{message}</Text>}
      subtitle={
        <Text variant="codeCaption" color="muted">
          {location}
        </Text>
      }
      action={projectFix && <Button variant="outline" size="small" {...projectFix} />}
      onPress={() => openMatch(path, { line, col })}
      onLongPress={onLongPress}
    />
  );
}

function ProblemMenu({
  diagnostic,
  onDismiss,
}: {
  diagnostic: Diagnostic;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const fileItems = useFileRunItems(diagnostic.path);
  const copyItem = {
    label: t('language.copyMessage'),
    icon: FileCopyLine,
    onPress: (): void => void setStringAsync(describeDiagnostic(diagnostic)),
  };
  return (
    <Menu
      title={getFileName(diagnostic.path)}
      items={[copyItem, ...fileItems]}
      onDismiss={onDismiss}
    />
  );
}

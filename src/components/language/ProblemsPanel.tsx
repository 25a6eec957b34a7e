import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import { useAppStore } from '@/hooks/useAppStore';
import { describeDiagnostic } from '@/i18n/describeDiagnostic';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { getFileName } from '@/lib/paths';
import { createDiagnosticsStore } from '@/stores/diagnosticsStore';
import { useOpenMatch } from '../find/useOpenMatch';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { PanelList } from '../workspace/PanelList';
import { SeverityIcon } from './SeverityIcon';
import { useProjectFix } from './useProjectFix';

export function ProblemsPanel(): ReactNode {
  const { t } = useTranslation();
  const diagnostics = useAppStore(createDiagnosticsStore, (state) => state.diagnostics);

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
    <PanelList data={diagnostics} renderItem={({ item }) => <ProblemRow diagnostic={item} />} />
  );
}

function ProblemRow({ diagnostic }: { diagnostic: Diagnostic }): ReactNode {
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
    />
  );
}

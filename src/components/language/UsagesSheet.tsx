import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { useContainer } from '@/hooks/useContainer';
import type { FindMatch } from '@/lib/find/findMatch';
import { createCodeNavigation } from '@/stores/language/codeNavigation';
import { MatchList } from '../find/MatchList';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { LoadedContent } from './LoadedContent';

export function UsagesSheet({
  name,
  onDismiss,
}: {
  name: string;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { findUsages } = useContainer().get(createCodeNavigation);
  const title = name === '' ? t('language.findUsages') : t('language.usages.title', { name });

  function renderUsages(usages: FindMatch[]): ReactNode {
    if (usages.length === 0)
      return <EmptyState icon={SearchLine} title={t('language.usages.empty')} />;
    const header = (
      <Text variant="caption" color="muted" className="px-4 pb-3">
        {t('language.usages.count', { count: usages.length })}
      </Text>
    );
    return <MatchList matches={usages} header={header} />;
  }

  return (
    <Sheet label={title} height={460} isContentDraggable={false} onDismiss={onDismiss}>
      <Text role="heading" variant="header" numberOfLines={1} className="px-4 pb-1">
        {title}
      </Text>
      <LoadedContent loadValue={findUsages} renderValue={renderUsages} />
    </Sheet>
  );
}

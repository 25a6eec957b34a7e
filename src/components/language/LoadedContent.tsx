import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { useLoadedValue } from '@/hooks/useLoadedValue';
import { describeError } from '@/i18n/describeError';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

interface LoadedContentProps<Value> {
  loadValue: (signal: AbortSignal) => Promise<Value>;
  renderValue: (value: Value) => ReactNode;
}

/** Loads a value on mount, and shows a skeleton or the error until it can be rendered. */
export function LoadedContent<Value>({
  loadValue,
  renderValue,
}: LoadedContentProps<Value>): ReactNode {
  const { t } = useTranslation();
  const state = useLoadedValue(loadValue);
  if (state.status === 'loading') return <Skeleton />;
  if (state.status === 'failed')
    return (
      <EmptyState
        icon={ErrorWarningLine}
        title={t('language.requestFailed')}
        message={describeError(state.error)}
      />
    );
  return renderValue(state.value);
}

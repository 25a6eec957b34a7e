import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { useAbortableQuery } from '@/hooks/useAbortableQuery';
import { describeError } from '@/i18n/describeError';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

interface LoadedContentProps<Value> {
  /** Memoized: a new function loads the value again. */
  loadValue: (signal: AbortSignal) => Promise<Value>;
  renderValue: (value: Value) => ReactNode;
}

/** Loads a value on mount, and shows a skeleton or the error until it can be rendered. */
export function LoadedContent<Value>({
  loadValue,
  renderValue,
}: LoadedContentProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useAbortableQuery(loadValue);
  if (error)
    return (
      <EmptyState
        icon={ErrorWarningLine}
        title={t('language.requestFailed')}
        message={describeError(error)}
      />
    );
  return data === undefined ? <Skeleton /> : renderValue(data);
}

import type { ReactNode } from 'react';
import AlertFill from 'react-native-remix-icon/src/icons/AlertFill';
import ErrorWarningFill from 'react-native-remix-icon/src/icons/ErrorWarningFill';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { Icon } from '../ui/Icon';

export function SeverityIcon({ severity }: Pick<Diagnostic, 'severity'>): ReactNode {
  return (
    <Icon icon={severity === 'error' ? ErrorWarningFill : AlertFill} size={18} color={severity} />
  );
}

import type { ReactNode } from 'react';
import CheckboxBlankCircleLine from 'react-native-remix-icon/src/icons/CheckboxBlankCircleLine';
import CheckboxCircleFill from 'react-native-remix-icon/src/icons/CheckboxCircleFill';
import CloseCircleFill from 'react-native-remix-icon/src/icons/CloseCircleFill';
import IndeterminateCircleLine from 'react-native-remix-icon/src/icons/IndeterminateCircleLine';
import type { TestStatus } from '@/lib/testing/testTree';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';

export const TEST_STATUS_COLORS = {
  pending: 'muted',
  passed: 'success',
  failed: 'error',
  skipped: 'muted',
} as const;

const ICONS = {
  pending: CheckboxBlankCircleLine,
  passed: CheckboxCircleFill,
  failed: CloseCircleFill,
  skipped: IndeterminateCircleLine,
};

export function TestStatusIcon({ status }: { status: TestStatus }): ReactNode {
  if (status === 'running') return <Spinner />;
  return <Icon icon={ICONS[status]} size={18} color={TEST_STATUS_COLORS[status]} />;
}

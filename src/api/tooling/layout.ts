import type { ProjectLayout } from '@/lib/build/layout';
import { defineRequest } from '../rpc/protocol';

/** Takes any absolute `directory`, and needs no open project. */
export const detectLayoutRequest = defineRequest<{ directory: string }, ProjectLayout>(
  'layout/detect',
);

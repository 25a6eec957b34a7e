import type { runtime as english } from '../en/runtime';

export const runtime: typeof english = { errors: {} };

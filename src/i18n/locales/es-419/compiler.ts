import type { compiler as english } from '../en/compiler';

export const compiler: typeof english = { errors: {} };

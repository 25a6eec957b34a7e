import type { store as english } from '../en/store';

export const store: typeof english = { errors: {} };

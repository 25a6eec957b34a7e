import type { find as english } from '../en/find';

export const find: typeof english = { errors: {} };

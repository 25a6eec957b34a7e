import type { explorer as english } from '../en/explorer';

export const explorer: typeof english = { errors: {} };

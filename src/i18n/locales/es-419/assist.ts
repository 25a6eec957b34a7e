import type { assist as english } from '../en/assist';

export const assist: typeof english = { errors: {} };

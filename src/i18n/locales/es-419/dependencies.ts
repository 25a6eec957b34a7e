import type { dependencies as english } from '../en/dependencies';

export const dependencies: typeof english = { errors: {} };

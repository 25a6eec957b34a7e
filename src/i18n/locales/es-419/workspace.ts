import type { workspace as english } from '../en/workspace';

export const workspace: typeof english = { errors: {} };

import type { jshell as english } from '../en/jshell';

export const jshell: typeof english = { errors: {} };

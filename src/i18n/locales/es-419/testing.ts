import type { testing as english } from '../en/testing';

export const testing: typeof english = { errors: {} };

import type { processes as english } from '../en/processes';

export const processes: typeof english = { errors: {} };

export const find = { errors: {} };

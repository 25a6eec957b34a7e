export const run = { errors: {} };

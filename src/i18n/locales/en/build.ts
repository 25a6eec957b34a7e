export const build = { errors: {} };

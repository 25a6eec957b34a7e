export const compiler = { errors: {} };

export const dependencies = { errors: {} };

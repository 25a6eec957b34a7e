export const workspace = { errors: {} };

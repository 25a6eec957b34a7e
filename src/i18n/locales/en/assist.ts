export const assist = { errors: {} };

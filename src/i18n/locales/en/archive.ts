export const archive = { errors: {} };

export const processes = { errors: {} };

export const testing = { errors: {} };

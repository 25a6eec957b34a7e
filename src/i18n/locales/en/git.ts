export const git = { errors: {} };

export const language = { errors: {} };

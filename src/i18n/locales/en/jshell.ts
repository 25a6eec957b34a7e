export const jshell = { errors: {} };

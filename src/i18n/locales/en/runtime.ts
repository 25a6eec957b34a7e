export const runtime = { errors: {} };

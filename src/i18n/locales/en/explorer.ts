export const explorer = { errors: {} };

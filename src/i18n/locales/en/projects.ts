export const projects = { errors: {} };

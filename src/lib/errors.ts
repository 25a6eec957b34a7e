export type ErrorDetails = Record<string, unknown>;

/** A failure with a stable `code`. The UI translates the code and interpolates `details`. */
export class AppError extends Error {
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(code: string, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Returns `error` as it is, or wrapped with the code `INTERNAL_ERROR`. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return new AppError('INTERNAL_ERROR', error instanceof Error ? error.message : String(error));
}

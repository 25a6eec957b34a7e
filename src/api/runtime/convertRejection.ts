import { z } from 'zod';
import { AppError, toAppError, type ErrorDetails } from '@/lib/errors';

const codedErrorSchema = z.object({ code: z.string(), message: z.string() });

/** Settles as `nativeCall` does, but rejects with an `AppError` of the same code. */
export async function convertRejection<Result>(
  nativeCall: Promise<Result>,
  details?: ErrorDetails,
): Promise<Result> {
  try {
    return await nativeCall;
  } catch (error) {
    const { data: codedError } = codedErrorSchema.safeParse(error);
    throw codedError
      ? new AppError(codedError.code, codedError.message, details)
      : toAppError(error);
  }
}

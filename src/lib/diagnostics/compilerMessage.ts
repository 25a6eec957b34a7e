import { z } from 'zod';

/** A compiler message or one of its arguments, in English. Those with a `code` are translatable. */
export interface CompilerMessage {
  text: string;
  code?: string;
  arguments?: CompilerMessage[];
}

export const compilerMessageSchema: z.ZodType<CompilerMessage> = z.object({
  text: z.string(),
  code: z.string().optional(),
  arguments: z.lazy(() => z.array(compilerMessageSchema)).optional(),
});

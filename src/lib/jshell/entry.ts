import { z } from 'zod';
import { compilerMessageSchema } from '../diagnostics/compilerMessage';

const declarationNoticeSchema = z.object({
  code: z.enum(['created', 'replaced', 'reset', 'unusable']),
  kind: z.enum(['method', 'class', 'interface', 'enum', 'record', 'variable']),
  name: z.string(),
  /** The undeclared symbols that the declaration refers to. */
  missingNames: z.array(z.string()),
});

/** Feedback that the screen words in the user's language. */
const noticeSchema = z.union([
  declarationNoticeSchema,
  z.object({ code: z.literal('compilerError'), message: compilerMessageSchema }),
  z.object({ code: z.literal('exception'), stackTrace: z.string() }),
  z.object({ code: z.literal('exited'), exitCode: z.int() }),
  z.object({
    code: z.enum([
      'stopped',
      'killed',
      'heapExhausted',
      'inputUnavailable',
      'outputLimit',
      'commandUnavailable',
    ]),
  }),
]);

export const jshellEntrySchema = z.object({
  id: z.int(),
  source: z.string(),
  /** Values such as `$1 ==> 5`, or the text of an error that no notice describes. */
  result: z.string(),
  isError: z.boolean(),
  at: z.iso.datetime(),
  /** What the snippet printed. */
  output: z.string(),
  notices: z.array(noticeSchema),
});

export type JShellEntry = z.infer<typeof jshellEntrySchema>;
export type JShellNotice = z.infer<typeof noticeSchema>;
export type DeclarationNotice = z.infer<typeof declarationNoticeSchema>;
export type Evaluation = Pick<JShellEntry, 'result' | 'isError' | 'notices'>;

export function createFailure(notice: JShellNotice): Evaluation {
  return { result: '', isError: true, notices: [notice] };
}

/** A problem in a project file. Lines and columns are 1-based, and `endCol` is exclusive. */
export interface Diagnostic {
  projectId: string;
  path: string;
  line: number;
  col: number;
  endLine: number;
  endCol: number;
  severity: 'error' | 'warning';
  /** English text, shown when the app has no translation for `code`. */
  message: string;
  /** A javac diagnostic code, or one of the app's error codes. */
  code: string;
  /** Values that the translation of `code` interpolates. */
  details?: Record<string, unknown>;
  /** The lowest language level at which the error disappears, if only the level causes it. */
  requiredLanguageLevel?: number;
}

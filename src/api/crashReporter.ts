/** Reports crashes with the app's version and locale, and with none of the user's data. */
export interface CrashReporter {
  /** Reports an error that an error boundary caught. Uncaught errors are reported without a call. */
  reportError(error: unknown): void;
  setLocale(locale: string): void;
}

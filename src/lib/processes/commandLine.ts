import { AppError } from '@/lib/errors';

/** Phone keyboards substitute typographic quotes for straight ones. */
const CLOSING_QUOTES: Record<string, string> = { '"': '"', "'": "'", '“': '”' };

/**
 * Splits at white space outside quotes. No shell is involved: `*`, `$` and `\` are ordinary
 * characters, and a quote character is written inside the other kind of quotes.
 */
export function splitCommandLine(commandLine: string): string[] {
  const programArguments: string[] = [];
  let argument: string | null = null;
  let closingQuote: string | undefined;

  for (const character of commandLine) {
    if (character === closingQuote) {
      closingQuote = undefined;
    } else if (closingQuote === undefined && character in CLOSING_QUOTES) {
      closingQuote = CLOSING_QUOTES[character];
      argument ??= '';
    } else if (closingQuote !== undefined || !/\s/.test(character)) {
      argument = (argument ?? '') + character;
    } else if (argument !== null) {
      programArguments.push(argument);
      argument = null;
    }
  }
  if (closingQuote !== undefined) {
    throw new AppError('UNCLOSED_QUOTE', `commandLine lacks a closing ${closingQuote}`, {
      quote: closingQuote,
    });
  }
  return argument === null ? programArguments : [...programArguments, argument];
}

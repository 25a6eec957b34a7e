export const MAX_PROJECT_NAME_LENGTH = 64;

const PROJECT_NAME_PATTERN = /^[\p{L}\p{Nd}_-]+$/u;
const IDENTIFIER_PATTERN = /^[\p{L}_$][\p{L}\p{Nd}_$]*$/u;
const RESERVED_WORDS = new Set(
  `_ abstract assert boolean break byte case catch char class const continue default do double else
  enum extends false final finally float for goto if implements import instanceof int interface long
  native new null package private protected public return short static strictfp super switch
  synchronized this throw throws transient true try void volatile while`.split(/\s+/),
);
/** Valid identifiers that a higher language level rejects as the name of a type. */
const RESTRICTED_TYPE_NAMES = new Set(['var', 'yield', 'record', 'sealed', 'permits']);

/** Each code is a key of the `errors` translations. */
export type NameErrorCode =
  | 'NAME_REQUIRED'
  | 'PROJECT_NAME_TOO_LONG'
  | 'PROJECT_NAME_INVALID'
  | 'PROJECT_NAME_TAKEN'
  | 'IDENTIFIER_INVALID'
  | 'IDENTIFIER_RESERVED'
  | 'PACKAGE_NAME_INVALID'
  | 'PACKAGE_NAME_RESERVED';

/** Removes stray spaces and composes accents. Apply it to a typed name before validating it. */
export function normalizeName(input: string): string {
  return input.trim().normalize('NFC');
}

export function validateProjectName(
  name: string,
  existingNames: readonly string[],
): NameErrorCode | null {
  if (name === '') return 'NAME_REQUIRED';
  if (name.length > MAX_PROJECT_NAME_LENGTH) return 'PROJECT_NAME_TOO_LONG';
  if (!PROJECT_NAME_PATTERN.test(name)) return 'PROJECT_NAME_INVALID';
  const isTaken = existingNames.some((existing) => existing.toLowerCase() === name.toLowerCase());
  return isTaken ? 'PROJECT_NAME_TAKEN' : null;
}

export function validateIdentifier(name: string): NameErrorCode | null {
  if (name === '') return 'NAME_REQUIRED';
  if (!IDENTIFIER_PATTERN.test(name)) return 'IDENTIFIER_INVALID';
  return RESERVED_WORDS.has(name) ? 'IDENTIFIER_RESERVED' : null;
}

export function validateClassName(name: string): NameErrorCode | null {
  return RESTRICTED_TYPE_NAMES.has(name) ? 'IDENTIFIER_RESERVED' : validateIdentifier(name);
}

export function validatePackageName(name: string): NameErrorCode | null {
  if (name === '') return 'NAME_REQUIRED';
  const segments = name.split('.');
  if (!segments.every((segment) => IDENTIFIER_PATTERN.test(segment))) return 'PACKAGE_NAME_INVALID';
  if (segments.some((segment) => RESERVED_WORDS.has(segment))) return 'IDENTIFIER_RESERVED';
  // The JVM refuses to load a program's classes from `java` and its subpackages.
  return segments[0] === 'java' ? 'PACKAGE_NAME_RESERVED' : null;
}

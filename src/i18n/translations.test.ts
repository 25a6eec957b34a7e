import { AppError } from '@/lib/errors';
import { describeError } from './describeError';
import { english } from './locales/en';
import { spanish } from './locales/es-419';

/** Replaces each string in `value` with the sorted names that it interpolates. */
function extractPlaceholders(value: unknown): unknown {
  if (typeof value === 'string') return [...new Set(value.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(value as object).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(extractPlaceholders(spanish)).toEqual(extractPlaceholders(english));
});

test('each error code is translated in one area', () => {
  const codes = Object.values(english).flatMap((area) => Object.keys(area.errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('describeError translates a known code', () => {
  expect(describeError(new AppError('OFFLINE', 'No route to host'))).toBe("You're offline");
});

test('describeError shows the message of an unknown error', () => {
  expect(describeError(new Error('EIO'))).toBe('Something went wrong: EIO');
});

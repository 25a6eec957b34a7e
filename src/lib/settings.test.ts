import { createDefaultSettings } from './settings';

test.each([
  ['es-MX', 'es-419'],
  ['es', 'es-419'],
  ['en-US', 'en'],
  ['pt-BR', 'en'],
])('a device in %s starts the app in %s', (deviceLanguageTag, expectedLocale) => {
  expect(createDefaultSettings(deviceLanguageTag).locale).toBe(expectedLocale);
});

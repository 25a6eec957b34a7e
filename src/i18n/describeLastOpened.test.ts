import { describeLastOpened } from './describeLastOpened';
import { i18n } from './i18n';

const NOW = new Date('2027-03-20T15:00:00');

test.each([
  ['en', '2027-03-20T14:59:30', 'Opened just now'],
  ['en', '2027-03-20T14:55:00', 'Opened 5 minutes ago'],
  ['en', '2027-03-20T13:30:00', 'Opened 1 hour ago'],
  ['en', '2027-03-19T23:00:00', 'Opened yesterday'],
  ['en', '2027-03-17T09:00:00', 'Opened 3 days ago'],
  ['en', '2027-01-12T09:00:00', 'Opened Jan 12'],
  ['en', '2026-12-12T09:00:00', 'Opened Dec 12, 2026'],
  ['es-419', '2027-03-17T09:00:00', 'Abierto hace 3 días'],
  ['es-419', '2027-01-12T09:00:00', 'Abierto el 12 ene'],
])('in %s, %s reads "%s"', async (locale, openedAt, expectedText) => {
  await i18n.changeLanguage(locale);

  expect(describeLastOpened(new Date(openedAt), NOW)).toBe(expectedText);
});

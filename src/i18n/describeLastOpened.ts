import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { i18n } from './i18n';

/** Hermes has no Intl.RelativeTimeFormat, so the phrases come from the translations. */
export function describeLastOpened(openedAt: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, openedAt);
  if (minuteCount < 1) return i18n.t('projects.opened.justNow');
  if (minuteCount < 60) return i18n.t('projects.opened.minutes', { count: minuteCount });

  const dayCount = differenceInCalendarDays(now, openedAt);
  if (dayCount === 0)
    return i18n.t('projects.opened.hours', { count: Math.floor(minuteCount / 60) });
  if (dayCount < 7) return i18n.t('projects.opened.days', { count: dayCount });

  const year = openedAt.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  const date = openedAt.toLocaleDateString(i18n.language, { year, month: 'short', day: 'numeric' });
  return i18n.t('projects.opened.date', { date });
}

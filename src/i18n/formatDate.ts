import { t } from '.';

const MINUTE_MS = 60_000;

const createFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat('en-US', options);
const shortDate = createFormat({ month: 'short', day: 'numeric' });
const fullDate = createFormat({
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const clockTime = createFormat({ hour: 'numeric', minute: '2-digit' });

type DateInput = string | Date;

export function subtractDays(date: DateInput, dayCount: number): Date {
  const result = new Date(date);
  result.setDate(result.getDate() - dayCount);
  return result;
}

export function isSameDay(first: DateInput, second: DateInput): boolean {
  return new Date(first).toDateString() === new Date(second).toDateString();
}

export function formatTime(date: DateInput): string {
  return clockTime.format(new Date(date));
}

export function formatFullDate(date: DateInput): string {
  return fullDate.format(new Date(date));
}

/** Omits the year when it is the current one. */
export function formatDate(date: DateInput, now = new Date()): string {
  return new Date(date).getFullYear() === now.getFullYear()
    ? shortDate.format(new Date(date))
    : formatFullDate(date);
}

export function formatDay(date: DateInput, now = new Date()): string {
  if (isSameDay(date, now)) {
    return t('time.today');
  }
  return isSameDay(date, subtractDays(now, 1))
    ? t('time.yesterday')
    : formatDate(date, now);
}

export function formatElapsedTime(date: string, now = new Date()): string {
  const minutes = Math.floor((now.getTime() - Date.parse(date)) / MINUTE_MS);
  if (minutes < 1) {
    return t('time.justNow');
  }
  if (minutes < 60) {
    return t('time.minutesAgo', { count: minutes });
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('time.hoursAgo', { count: hours })
    : formatDate(date, now);
}

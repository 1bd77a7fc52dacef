import type { Language } from './language';

/** An ISO 8601 string, a Unix time in milliseconds, or a Date. */
export type DateInput = string | number | Date;

export const MINUTE_MS = 60_000;

export const LOCALES = { fr: 'fr-FR', en: 'en-GB' } as const;

interface Duration {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

/** Returns `durationMs` rounded down to its largest whole unit. A negative value counts as zero. */
export function roundDuration(durationMs: number): Duration {
  const minuteCount = Math.max(Math.floor(durationMs / MINUTE_MS), 0);
  if (minuteCount < 60) return { unit: 'minutes', count: minuteCount };
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) return { unit: 'hours', count: hourCount };
  return { unit: 'days', count: Math.floor(hourCount / 24) };
}

export function isSameDay(first: DateInput, second: DateInput): boolean {
  return new Date(first).toDateString() === new Date(second).toDateString();
}

/** `9 janv.`, followed by the year if it is not the current one. */
export function formatDate(input: DateInput, language: Language): string {
  const date = new Date(input);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date
    .toLocaleDateString(LOCALES[language], { day: 'numeric', month: 'short', year })
    .replace(/ /g, '\u00A0');
}

/** `Samedi 16 janv.` */
export function formatWeekdayDate(input: DateInput, language: Language): string {
  const weekday = new Date(input).toLocaleDateString(LOCALES[language], { weekday: 'long' });
  return `${weekday.charAt(0).toUpperCase()}${weekday.slice(1)} ${formatDate(input, language)}`;
}

/** Formats a wall-clock `HH:MM` or `HH:MM:SS` string: `22 h` and `7 h 30`, or `07:30`. */
export function formatClockTime(time: string, language: Language): string {
  const hours = time.slice(0, 2);
  const minutes = time.slice(3, 5);
  if (language === 'en') return `${hours}:${minutes}`;
  return [Number(hours), 'h', ...(minutes === '00' ? [] : [minutes])].join('\u00A0');
}

export function formatTime(input: DateInput, language: Language): string {
  return formatClockTime(new Date(input).toTimeString(), language);
}

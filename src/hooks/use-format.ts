import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import * as dates from '@/lib/date-format';
import type { DateInput } from '@/lib/date-format';
import { resolveLanguage, type Language } from '@/lib/language';
import * as numbers from '@/lib/number-format';

function createFormatters(language: Language, t: TFunction) {
  function bindLanguage<Value>(format: (value: Value, language: Language) => string) {
    return (value: Value) => format(value, language);
  }

  /** `12 min`; `now` comes from `useNow`. */
  function formatAge(date: DateInput, now: number): string {
    const { unit, count } = dates.roundDuration(now - new Date(date).getTime());
    return count === 0 ? t('time.justNow') : t(`time.${unit}`, { count });
  }

  /** `il y a 12 min`; `now` comes from `useNow`. */
  function formatTimeAgo(date: DateInput, now: number): string {
    const age = formatAge(date, now);
    return age === t('time.justNow') ? age : t('time.ago', { age });
  }

  /** `Aujourd’hui`, `Hier` or `Samedi 16 janv.`; `now` comes from `useNow`. */
  function formatDay(date: DateInput, now: number): string {
    const yesterday = new Date(now);
    yesterday.setDate(yesterday.getDate() - 1);
    if (dates.isSameDay(date, now)) return t('time.today');
    if (dates.isSameDay(date, yesterday)) return t('time.yesterday');
    return dates.formatWeekdayDate(date, language);
  }

  /** `Samedi 16 janv. à 15 h` */
  function formatDateTime(date: DateInput): string {
    return t('time.dateAtTime', {
      date: dates.formatWeekdayDate(date, language),
      time: dates.formatTime(date, language),
    });
  }

  return {
    language,
    formatMoney: bindLanguage(numbers.formatMoney),
    formatMoneyInput: bindLanguage(numbers.formatMoneyInput),
    formatInteger: bindLanguage(numbers.formatInteger),
    formatPercent: bindLanguage(numbers.formatPercent),
    formatGap: bindLanguage(numbers.formatGap),
    formatDistance: bindLanguage(numbers.formatDistance),
    formatBlurredDistance: bindLanguage(numbers.formatBlurredDistance),
    formatDate: bindLanguage(dates.formatDate),
    formatTime: bindLanguage(dates.formatTime),
    formatClockTime: bindLanguage(dates.formatClockTime),
    formatAge,
    formatTimeAgo,
    formatDay,
    formatDateTime,
  };
}

/** Returns the number and date formatters of the current language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const language = resolveLanguage(i18n.language);
  return useMemo(() => createFormatters(language, t), [language, t]);
}

import type { Translate } from '#shared/domain/display-list';

export interface DateFormatContext {
  /** A BCP 47 tag. */
  readonly locale: string;
  readonly now: Date;
  readonly translate: Translate;
}

function formatTimeOfDay(date: Date, locale: string): string {
  return new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }).format(date);
}

function isSameDay(a: Date, b: Date): boolean {
  return a.toDateString() === b.toDateString();
}

/** Gives the year only if it is not the current one. */
function formatDay(date: Date, { locale, now }: DateFormatContext): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', year }).format(date);
}

/** Returns text such as "Today, 14:32", "Yesterday, 17:05" or "4 January", in local time. */
export function formatModifiedTime(date: Date, context: DateFormatContext): string {
  const { locale, now, translate } = context;
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (isSameDay(date, now)) {
    return translate('projects:browser.today', { time: formatTimeOfDay(date, locale) });
  }
  if (isSameDay(date, yesterday)) {
    return translate('projects:browser.yesterday', { time: formatTimeOfDay(date, locale) });
  }
  return formatDay(date, context);
}

/** Returns the time of day for today, and otherwise the day. */
export function formatSavedTime(date: Date, context: DateFormatContext): string {
  return isSameDay(date, context.now)
    ? formatTimeOfDay(date, context.locale)
    : formatDay(date, context);
}

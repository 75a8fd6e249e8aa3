const MS_PER_DAY = 86_400_000;

// Each `date` is an ISO date, `YYYY-MM-DD`.

function getYearStart(date: string): number {
  return Date.parse(`${date.slice(0, 4)}-01-01`);
}

/** Returns 0 for the first of January. */
export function getDayIndex(date: string): number {
  return (Date.parse(date) - getYearStart(date)) / MS_PER_DAY;
}

export function getLastDayIndex(date: string): number {
  return getDayIndex(`${date.slice(0, 4)}-12-31`);
}

/** Returns the day with `dayIndex` in the year of `date`. */
export function replaceDayIndex(date: string, dayIndex: number): string {
  return new Date(getYearStart(date) + dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Most preferred first. */
export function preferredLocales(): readonly string[] {
  return [navigator.language, ...navigator.languages];
}

let clock24: boolean | undefined;

/** A browser shows the device's setting only through its locale. The answer is kept, as waking Intl slows start-up. */
export function uses24HourClock(): boolean {
  if (clock24 !== undefined) return clock24;
  const key = `hours.${navigator.language}`;
  const ask = (): string =>
    new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12 ? '12' : '24';
  try {
    const hours = localStorage.getItem(key) ?? ask();
    localStorage.setItem(key, hours);
    clock24 = hours !== '12';
  } catch {
    clock24 = ask() === '24';
  }
  return clock24;
}

interface WeekInfo {
  readonly firstDay: number;
  readonly weekend: readonly number[];
}

/** In ISO numbering. */
export function weekInfo(): WeekInfo {
  const locale = new Intl.Locale(navigator.language) as { getWeekInfo?: () => WeekInfo };
  return locale.getWeekInfo?.() ?? { firstDay: 1, weekend: [6, 7] };
}

export function applyLanguage(language: string, rightToLeft: boolean): void {
  document.documentElement.lang = language;
  document.documentElement.dir = rightToLeft ? 'rtl' : 'ltr';
}

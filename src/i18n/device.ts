/** Most preferred first. */
export function preferredLocales(): readonly string[] {
  return [navigator.language, ...navigator.languages];
}

let clock24: boolean | undefined;

/** A browser shows the device's setting only through its locale. */
export function uses24HourClock(): boolean {
  clock24 ??= !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12;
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

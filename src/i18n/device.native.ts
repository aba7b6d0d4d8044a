// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export function preferredLocales(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

export function weekInfo(): { readonly firstDay: number; readonly weekend: readonly number[] } {
  // The system counts from Sunday, and does not name the weekend. Where weeks start on Saturday, it is Friday and Saturday.
  const firstDay = (getCalendars()[0].firstWeekday ?? 2) - 1 || 7;
  return { firstDay, weekend: firstDay === 6 ? [5, 6] : [6, 7] };
}

export function applyLanguage(_language: string, rightToLeft: boolean): void {
  I18nManager.allowRTL(rightToLeft);
}

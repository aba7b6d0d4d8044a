import { createInstance } from 'i18next';
import { applyLanguage, preferredLocales } from './device';
import { en } from './messages/en';
import type { MessageKey, MessageValues, Translation } from './messages/types';

const TRANSLATIONS: Record<string, () => Promise<Translation>> = {
  es: async () => (await import('./messages/es')).es,
  de: async () => (await import('./messages/de')).de,
  ar: async () => (await import('./messages/ar')).ar,
};

const languageOf = (tag: string): string => tag.split('-')[0] ?? tag;

/** The first of the device's locales that the app speaks, such as de-AT. */
export const locale =
  preferredLocales().find((tag) => ['en', ...Object.keys(TRANSLATIONS)].includes(languageOf(tag))) ?? 'en';
const language = languageOf(locale);
export const rightToLeft = language === 'ar';

const i18next = createInstance({
  lng: language,
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  keySeparator: false,
  initAsync: false,
  // Nothing here is HTML, and a barcode's name must come through as typed.
  interpolation: { prefix: '{', suffix: '}', escapeValue: false },
});
void i18next.init();
applyLanguage(language, rightToLeft);

/** Null when there is nothing to wait for. If a translation cannot be fetched, English stands in. */
export const translationLoaded: Promise<unknown> | null =
  TRANSLATIONS[language]?.().then(
    (messages) => i18next.addResourceBundle(language, 'translation', messages),
    () => {},
  ) ?? null;

export function t<Key extends MessageKey>(key: Key, ...[values]: MessageValues<Key>): string {
  return i18next.t(key as string, {
    replace: values,
    count: (values as { count?: number } | undefined)?.count,
  });
}

import type { Locale } from '@/domain/model';

/** Each in its own words, so that anyone can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  tr: 'Türkçe',
  de: 'Deutsch',
  nl: 'Nederlands',
  es: 'Español',
  fr: 'Français',
};

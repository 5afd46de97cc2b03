import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/cardinals';

import { type Locale, LOCALES } from '@/domain/model';

import type { Catalogue, MessageKey } from './catalogue';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { nl } from './nl';
import { tr } from './tr';

export const CATALOGUES: Record<Locale, Catalogue> = { en, tr, de, nl, es, fr };

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const PLACEHOLDER = /%\{(\w+)\}/g;

const i18n = new I18n(CATALOGUES);
for (const locale of LOCALES) {
  i18n.pluralization.register(locale, (_, count) => [pluralRules[locale](count), 'other']);
}
// One pass, so that a name or caption that looks like a placeholder stays as it was typed.
i18n.interpolate = (_, message, values) =>
  message.replace(PLACEHOLDER, (_match: string, name: string) => {
    const value: unknown = values[name];
    return name === 'count' ? Number(value).toLocaleString(values.locale) : String(value);
  });

export function translatorFor(locale: Locale): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}

// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { formatNumber } from './format';
import type { Language } from './languages';
import { ne } from './ne';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance({
    lng: language,
    resources: { en: { translation: en }, ne: { translation: ne } },
    initAsync: false,
    showSupportNotice: false,
    // React Native draws text, not HTML. A value such as a contact's name is never read as a key.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  void i18n.init();
  // The built-in format prints Latin digits where the engine has no data for Nepali.
  i18n.services.formatter?.add('number', (value: number) => formatNumber(value, language));
  return i18n;
}

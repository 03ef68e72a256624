import { createInstance } from 'i18next';

import { formatGroupedNumber } from './format';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof it };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses "one" for 1 and "other" otherwise, which is the Italian rule.
void i18n.init({
  lng: 'it',
  fallbackLng: false,
  resources: { it: { translation: it } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
// Replaces the built-in formatter, which uses Intl.NumberFormat.
i18n.services.formatter?.add('number', formatGroupedNumber);

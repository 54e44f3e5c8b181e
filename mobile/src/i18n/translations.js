import 'intl-pluralrules';
import { createInstance } from 'i18next';

import english from './en';
import spanish from './es';
import portuguese from './pt';

export const LANGUAGES = {
  en: { name: 'English', defaultLocale: 'en-US', bundles: english },
  es: { name: 'Español', defaultLocale: 'es-AR', bundles: spanish },
  pt: { name: 'Português', defaultLocale: 'pt-BR', bundles: portuguese },
};

export function createTranslator(language) {
  const translator = createInstance();
  // React Native renders strings as text, so interpolated values need no HTML escaping.
  translator.init({ lng: language, resources: {}, interpolation: { escapeValue: false } });
  for (const bundle of LANGUAGES[language].bundles) {
    // A deep merge, because every feature adds its own codes under `errors`.
    translator.addResourceBundle(language, 'translation', bundle, true);
  }
  return translator;
}

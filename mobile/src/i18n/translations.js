import 'intl-pluralrules';
import { createInstance } from 'i18next';

import english from './en.json';
import spanish from './es.json';
import portuguese from './pt.json';

export const LANGUAGES = {
  en: { name: 'English', defaultLocale: 'en-US', translation: english },
  es: { name: 'Español', defaultLocale: 'es-AR', translation: spanish },
  pt: { name: 'Português', defaultLocale: 'pt-BR', translation: portuguese },
};

export function createTranslator(language) {
  const translator = createInstance();
  // React Native renders strings as text, so interpolated values need no HTML escaping.
  translator.init({
    lng: language,
    resources: { [language]: { translation: LANGUAGES[language].translation } },
    interpolation: { escapeValue: false },
  });
  return translator;
}

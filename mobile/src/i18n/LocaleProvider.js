import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createFormatters } from './formatters';
import { createTranslator, LANGUAGES } from './translations';

// expo-localization numbers weekdays from Sunday = 1.
const MONDAY = 2;

const LocaleContext = createContext(null);

export function LocaleProvider({ children }) {
  const preference = useSelector((state) => state.preferences.language);
  const deviceLocales = useLocales();
  const [{ measurementSystem }] = deviceLocales;
  const [{ firstWeekday, uses24hourClock }] = useCalendars();

  const deviceLanguage = deviceLocales.find(
    ({ languageCode }) => languageCode in LANGUAGES,
  )?.languageCode;
  const language = preference === 'system' ? (deviceLanguage ?? 'en') : preference;
  const localeTag =
    deviceLocales.find(({ languageCode }) => languageCode === language)?.languageTag ??
    LANGUAGES[language].defaultLocale;

  const locale = useMemo(() => {
    const translator = createTranslator(language);
    const formatters = createFormatters({
      language,
      localeTag,
      measurementSystem,
      uses24hourClock,
      t: translator.t,
    });
    translator.services.formatter.add('number', formatters.formatNumber);
    return {
      ...formatters,
      translator,
      language,
      localeTag,
      weekStartsOn: (firstWeekday ?? MONDAY) - 1,
    };
  }, [language, localeTag, firstWeekday, measurementSystem, uses24hourClock]);

  return (
    <I18nextProvider i18n={locale.translator}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

/** The formatters, with `language`, `localeTag` and `weekStartsOn` (Sunday = 0). */
export function useLocale() {
  return useContext(LocaleContext);
}

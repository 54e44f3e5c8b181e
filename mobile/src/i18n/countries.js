// Hermes has no Intl.DisplayNames. The package's main entry would bundle every language.
import { getName, registerLocale } from 'i18n-iso-countries/index';
import english from 'i18n-iso-countries/langs/en.json';
import spanish from 'i18n-iso-countries/langs/es.json';
import portuguese from 'i18n-iso-countries/langs/pt.json';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

[english, spanish, portuguese].forEach(registerLocale);

export function getCountryName(countryCode, language) {
  return getName(countryCode, language, { select: 'alias' }) ?? countryCode;
}

export function getFlagEmoji(countryCode) {
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

import { createTranslator } from './translations';

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = listEntries(
    createTranslator(language).getResourceBundle(language, 'translation'),
  );
  return Object.fromEntries(
    entries.map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

it.each(['es', 'pt'])('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

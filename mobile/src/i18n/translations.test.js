import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from './translations';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listTranslations(language) {
  return listEntries(LANGUAGES[language].translation);
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listTranslations(language).map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

/** The first group of each match in the app's source. */
function searchSource(pattern) {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').matchAll(pattern),
    ])
    .map((match) => match[1]);
}

/** Converts a template literal, such as `tabs.${path}`, to a pattern of the keys that it can build. */
function buildKeyPattern(template) {
  return new RegExp(`^${template.replace(/\$\{.+?\}/g, '\\w+').replaceAll('.', '\\.')}(\\.|$)`);
}

const englishKeys = listTranslations('en').map(([key]) => key);
const definedKeys = englishKeys.map((key) => key.replace(PLURAL_SUFFIX, ''));
// Matches t('key'), and both keys of t(condition ? 'first.key' : 'second.key').
const literalKeys = searchSource(/(?<=\bt\()([^()]*)/g).flatMap(
  (argumentText) => argumentText.match(/(?<=')\w+(\.\w+)+(?=')/g) ?? [],
);
const keyPatterns = searchSource(/`([a-z]\w*\.[\w.]*\$\{[^`]+)`/g).map(buildKeyPattern);
const keyPrefixes = searchSource(/keyPrefix="(\w+)"/g).map(buildKeyPattern);

it.each(['es', 'pt'])('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it('defines every literal key in the source', () => {
  expect(literalKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

it('defines a key for every key template in the source', () => {
  const templates = searchSource(/\bt\([^()`]*`([a-z][^`]+)`/g);
  const hasKey = (template) => definedKeys.some((key) => buildKeyPattern(template).test(key));

  expect(templates.filter((template) => !hasKey(template))).toEqual([]);
});

it('defines no unused key', () => {
  const isUsed = (key) =>
    literalKeys.includes(key) ||
    [...keyPatterns, ...keyPrefixes].some((pattern) => pattern.test(key));

  expect(definedKeys.filter((key) => !isUsed(key))).toEqual([]);
});

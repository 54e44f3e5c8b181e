import { normalizeText } from './text';

const MIN_SIMILARITY = 0.6;
const MIN_PARTIAL_NAME_LENGTH = 3;
const MAX_MATCH_COUNT = 3;

/** "Cruz de Malta", "cruz-de-malta" and "CruzDeMalta" have the same key. */
function getNameKey(name) {
  return normalizeText(name).replace(/[\s.'’-]/g, '');
}

function listBigrams(key) {
  const paddedKey = ` ${key} `;
  return new Set(
    Array.from({ length: key.length + 1 }, (_, index) => paddedKey.slice(index, index + 2)),
  );
}

/** The Sørensen–Dice coefficient, from 0 to 1. */
function calculateSimilarity(firstKey, secondKey) {
  const [first, second] = [firstKey, secondKey].map(listBigrams);
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return (2 * sharedCount) / (first.size + second.size);
}

function containsKey(key, part) {
  return part.length >= MIN_PARTIAL_NAME_LENGTH && key.includes(part);
}

export function findByName(entries, name) {
  const key = getNameKey(name);
  return entries.find((entry) => getNameKey(entry.name) === key);
}

/** The brands or variants in `entries` whose name resembles `name`, most similar first. */
export function listSimilarEntries(entries, name) {
  const key = getNameKey(name);
  return entries
    .map((entry) => {
      const entryKey = getNameKey(entry.name);
      const isPartialMatch = containsKey(entryKey, key) || containsKey(key, entryKey);
      return { entry, isPartialMatch, similarity: calculateSimilarity(entryKey, key) };
    })
    .filter(({ isPartialMatch, similarity }) => isPartialMatch || similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ entry }) => entry);
}

/** Reads "canarias menta" as a known brand and a variant, and any other text as a new brand. */
export function splitFullName(brands, fullName) {
  const words = fullName.trim().split(/\s+/);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const brand = findByName(brands, words.slice(0, wordCount).join(' '));
    if (brand) return { brandName: brand.name, variantName: words.slice(wordCount).join(' ') };
  }
  return { brandName: words.join(' '), variantName: '' };
}

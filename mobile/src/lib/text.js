/** Counts Unicode code points, as the server does. */
export function countCharacters(text) {
  return [...text].length;
}

export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

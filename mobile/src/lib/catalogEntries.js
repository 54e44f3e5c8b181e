export const VARIANT_STYLES = ['traditional', 'elaborated', 'flavored', 'no_stems', 'other'];

/** A brand that a user added is described in that user's language only, or not at all. */
export function getBrandDescription({ description }, language) {
  return description[language] ?? Object.values(description)[0] ?? '';
}

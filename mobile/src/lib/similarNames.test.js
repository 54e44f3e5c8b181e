import { findByName, listSimilarEntries, splitFullName } from './similarNames';

const BRANDS = ['Canarias', 'Cruz de Malta', 'Playadito', 'Taragüí'].map((name) => ({ name }));

it.each([
  ['playadita', ['Playadito']],
  ['Tarawi gui', ['Taragüí']],
  ['malta', ['Cruz de Malta']],
  ['Yerba Mate Canarias', ['Canarias']],
  ['Monte Sereno', []],
  ['a', []],
  ['', []],
])('lists the names that resemble "%s"', (name, expected) => {
  expect(listSimilarEntries(BRANDS, name).map((brand) => brand.name)).toEqual(expected);
});

it.each([' TARAGUI ', 'tara-güí'])('finds "%s" despite case, accents and separators', (name) => {
  expect(findByName(BRANDS, name)).toEqual({ name: 'Taragüí' });
});

it.each([
  ['cruz de  malta con menta', 'Cruz de Malta', 'con menta'],
  [' Monte Sereno ', 'Monte Sereno', ''],
  ['', '', ''],
])('splits "%s" into a brand and a variant', (fullName, brandName, variantName) => {
  expect(splitFullName(BRANDS, fullName)).toEqual({ brandName, variantName });
});

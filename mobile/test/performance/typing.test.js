import { screen } from '@testing-library/react-native';

import { VariantPickerSheet } from '../../src/components/catalog/VariantPickerSheet';
import { CitySearchSheet } from '../../src/components/stores/CitySearch';
import { StorePickerSheet } from '../../src/components/stores/StorePickerSheet';
import { createTranslator } from '../../src/i18n/translations';
import { StockFilterSheet } from '../../src/screens/stores/finder/StockFilterSheet';
import { mockApi } from '../mockApi';
import { advanceTime, fillField, renderWithProviders } from '../render';
import { findResponse, renderRoute } from '../routeFixtures';

const { t } = createTranslator('en');

/** Checks a later keystroke, because the first one re-renders a form once by making it dirty. */
async function isRerenderedByKeystroke(fieldLabel, rowText) {
  await fillField(fieldLabel, rowText.slice(0, 4));
  await advanceTime(1000);
  await advanceTime();
  const previousProps = screen.getByText(rowText).props;

  await fillField(fieldLabel, rowText.slice(0, 5));

  // Each render creates a new props object.
  return screen.getByText(rowText).props !== previousProps;
}

beforeEach(() => {
  mockApi.onGet().reply(findResponse);
});

it.each([
  ['Brands', 'brands.search', 'Canarias'],
  ['MergeCandidates', 'merges.search', 'Casa Verda'],
  ['RondaMembers', 'rondas.members.search', 'Thiago'],
  ['RondaSearch', 'rondas.search', 'Primeros Mates'],
  ['UserSearch', 'userSearch.label', 'Thiago'],
  ['AddStore', 'storeForm.name', t('hours.add')],
  ['AddStore', 'storeForm.address', t('storeForm.setPin')],
  ['AddYerba', 'catalogForm.brand', 'Canarias'],
  ['Checkin', 'checkins.note', 'Amargos del Sur'],
  ['CreateRonda', 'rondas.form.name', t('rondas.visibility.public.description')],
  ['PostDetail', 'comments.add', 'Salud!'],
  ['Report', 'reports.details', t('reports.reasons.duplicate')],
  ['StoryComposer', 'stories.caption', 'Amargos del Sur'],
  ['WriteReview', 'reviews.text', t('axes.smoothness.high')],
])('%s: typing in %s does not re-render "%s"', async (routeName, labelKey, rowText) => {
  await renderRoute(routeName);

  expect(await isRerenderedByKeystroke(t(labelKey), rowText)).toBe(false);
});

it.each([
  [CitySearchSheet, 'cities.search', 'Montevideo'],
  [StockFilterSheet, 'brands.search', 'Canarias'],
  [StorePickerSheet, 'storePicker.search', 'Casa Verde'],
  [VariantPickerSheet, 'brands.search', 'Canarias'],
])('%p: typing in %s does not re-render "%s"', async (SearchSheet, labelKey, rowText) => {
  await renderWithProviders(<SearchSheet onSelect={jest.fn()} />);

  expect(await isRerenderedByKeystroke(t(labelKey), rowText)).toBe(false);
});

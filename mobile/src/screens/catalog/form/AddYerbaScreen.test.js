import { screen } from '@testing-library/react-native';

import { AddYerbaScreen } from './AddYerbaScreen';
import { buildBrand, buildVariant } from '../../../../test/factories';
import { getRequestBodies, mockApi, mockList } from '../../../../test/mockApi';
import { selectPickerValue } from '../../../../test/picker';
import { fillField, pressButton, renderScreen } from '../../../../test/render';

function renderForm(searchText) {
  mockList('/brands', [buildBrand()]);
  mockApi.onPost('/variants').reply(201, buildVariant({ id: 'variant-new', status: 'pending' }));
  return renderScreen(AddYerbaScreen, { params: { searchText } });
}

it('adds a variant to the brand that the search text names', async () => {
  await renderForm('canarias menta');

  await pressButton('Add yerba');

  expect(getRequestBodies('post', '/variants')).toEqual([
    { brand: 'brand-canarias', name: 'Menta', style: 'traditional' },
  ]);
});

it('sends the fields of a new brand', async () => {
  await renderForm('monte sereno');
  await fillField('Variant', 'Barbacuá');
  await selectPickerValue('Country of origin', 'BR');
  await fillField('Description (optional)', 'Smoked.');

  await pressButton('Add yerba');

  expect(getRequestBodies('post', '/variants')[0].brand).toEqual({
    name: 'Monte Sereno',
    country: 'BR',
    description: 'Smoked.',
    language: 'en',
  });
});

it('opens the added variant', async () => {
  const { onNavigate } = await renderForm('canarias menta');

  await pressButton('Add yerba');

  expect(onNavigate).toHaveBeenCalledWith('BrandDetail', {
    brandId: 'brand-canarias',
    variantId: 'variant-new',
  });
});

it('requires the name of the variant', async () => {
  await renderForm('monte sereno');

  await pressButton('Add yerba');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('requires the country of a new brand', async () => {
  await renderForm('monte sereno');
  await fillField('Variant', 'Barbacuá');

  await pressButton('Add yerba');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the country that the brand is from.');
});

it('requires no country after a listed brand is chosen', async () => {
  await renderForm('kanarias');
  await fillField('Variant', 'Menta');
  await pressButton('Add yerba');

  await pressButton(/Canarias/);
  await pressButton('Add yerba');

  expect(getRequestBodies('post', '/variants')).toMatchObject([{ brand: 'brand-canarias' }]);
});

it('corrects a misspelled brand from its suggestion', async () => {
  await renderForm('kanarias');

  await pressButton(/Canarias/);

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Canarias');
});

it('opens a similar variant instead of adding it again', async () => {
  const { onNavigate } = await renderForm('canarias');
  await fillField('Variant', 'Traditional');

  await pressButton('Canarias Tradicional');

  expect(onNavigate).toHaveBeenCalledWith('BrandDetail', {
    brandId: 'brand-canarias',
    variantId: 'variant-tradicional',
  });
  expect(getRequestBodies('post', '/variants')).toEqual([]);
});

it('keeps the input when the request fails', async () => {
  await renderForm('canarias menta');
  mockApi.onPost('/variants').networkError();

  await pressButton('Add yerba');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Variant')).toHaveDisplayValue('Menta');
});

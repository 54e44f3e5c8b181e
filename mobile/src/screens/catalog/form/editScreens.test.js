import { screen } from '@testing-library/react-native';

import { EditBrandScreen } from './EditBrandScreen';
import { EditVariantScreen } from './EditVariantScreen';
import { buildBrand, buildVariant } from '../../../../test/factories';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { selectPickerValue } from '../../../../test/picker';
import { fillField, pressButton, pressControl, renderScreen } from '../../../../test/render';

const BRAND_URL = '/brands/brand-canarias';
const VARIANT_URL = '/variants/variant-tradicional';

function renderBrandForm() {
  mockApi.onGet(BRAND_URL).reply(200, buildBrand());
  return renderScreen(EditBrandScreen, { params: { brandId: 'brand-canarias' } });
}

async function renameBrand() {
  await renderBrandForm();
  await fillField('Brand', 'Sara');
  await pressButton('Save changes');
}

it("saves a brand with the description in the editor's language", async () => {
  mockApi.onPut(BRAND_URL).reply(204, null);

  await renameBrand();

  expect(getRequestBodies('put', BRAND_URL)).toEqual([
    { name: 'Sara', country: 'UY', description: 'Finely milled.', language: 'en' },
  ]);
});

it('requires a country', async () => {
  await renderBrandForm();
  await selectPickerValue('Country of origin', '');

  await pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the country that the brand is from.');
});

it('explains why an edit is refused', async () => {
  mockApi.onPut(BRAND_URL).reply(403, { code: 'catalog_entry_not_editable', fields: [] });

  await renameBrand();

  expect(screen.getByRole('alert')).toHaveTextContent(/only a moderator can change it/);
});

it("saves a variant's name and style", async () => {
  mockApi.onGet(VARIANT_URL).reply(200, buildVariant());
  mockApi.onPut(VARIANT_URL).reply(204, null);
  await renderScreen(EditVariantScreen, { params: { variantId: 'variant-tradicional' } });

  await pressControl('radio', 'No stems');
  await pressButton('Save changes');

  expect(getRequestBodies('put', VARIANT_URL)).toEqual([
    { name: 'Tradicional', style: 'no_stems' },
  ]);
});

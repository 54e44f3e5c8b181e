import { screen } from '@testing-library/react-native';

import { ExportDataScreen } from './ExportDataScreen';
import { mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';

beforeEach(() => {
  mockApi.onGet('/me/export').reply(200, { records: {} });
});

it('passes the export to the share sheet as a JSON file', async () => {
  const { services } = await renderScreen(ExportDataScreen);

  await pressButton('Create my file');

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    name: 'mateada-export.json',
    mimeType: 'application/json',
    text: '{\n  "records": {}\n}',
  });
});

it('disables the button while the share sheet is open', async () => {
  const { services } = await renderScreen(ExportDataScreen);
  services.sharing.shareFile.mockReturnValue(new Promise(() => {}));

  await pressButton('Create my file');

  expect(screen.getByRole('button', { name: 'Create my file' })).toBeDisabled();
});

it('offers Retry without a connection', async () => {
  mockApi.onGet('/me/export').networkError();
  await renderScreen(ExportDataScreen);

  await pressButton('Create my file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^We can't reach Mateada/);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('shows an error when the file cannot be written', async () => {
  const { services } = await renderScreen(ExportDataScreen);
  services.sharing.shareFile.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Create my file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong/);
});

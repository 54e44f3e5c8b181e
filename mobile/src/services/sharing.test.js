import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

function shareJson(text) {
  return sharing.shareFile({ name: 'export.json', mimeType: 'application/json', text });
}

it('shares a file with its name and type', async () => {
  await shareJson('{}');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/export\.json$/), {
    mimeType: 'application/json',
  });
});

it('replaces the content of an earlier file with the same name', async () => {
  await shareJson('{"displayName":"Lucía Ferreira"}');

  await shareJson('{"displayName":"Pau"}');

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('{"displayName":"Pau"}');
});

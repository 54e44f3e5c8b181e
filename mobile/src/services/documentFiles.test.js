import { File, Paths } from 'expo-file-system';

import { documentFiles } from './documentFiles';

async function copyNewFile(path) {
  const source = new File(Paths.cache, 'source.jpg');
  source.create();
  await source.write('12345');
  await documentFiles.copyFile(source.uri, path);
  source.delete();
  return new File(documentFiles.getUri(path));
}

it('keeps a copy after its source is deleted', async () => {
  const copy = await copyNewFile('photos/first/photo.jpg');

  expect(await copy.text()).toBe('12345');
});

it('deletes a directory with its files', async () => {
  const copy = await copyNewFile('photos/second/photo.jpg');

  documentFiles.deleteDirectory('photos/second');

  expect(copy.exists).toBe(false);
});

it('accepts a directory that does not exist', () => {
  expect(() => documentFiles.deleteDirectory('missing')).not.toThrow();
});

import { File, Paths, UploadType } from 'expo-file-system';

import { localFiles } from './localFiles';

it('returns the size of a file', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();
  await file.write('12345');

  expect(await localFiles.getFileSize(file.uri)).toBe(5);
});

it('returns a null size for a missing file', async () => {
  expect(await localFiles.getFileSize('file:///missing.jpg')).toBeNull();
});

it('uploads as multipart in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201 });

  await localFiles.uploadFile('file:///photo.jpg', {
    url: 'https://api.example.com/media',
    fieldName: 'file',
  });

  expect(upload.mock.lastCall).toMatchObject([
    'https://api.example.com/media',
    { uploadType: UploadType.MULTIPART, sessionType: 'foreground', fieldName: 'file' },
  ]);
});

import { File, UploadType } from 'expo-file-system';

/** Resolves to the size in bytes, or to null when the file does not exist. */
async function getFileSize(uri) {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

/** Resolves to `{status, headers, body}` for any status, and rejects when no response arrives. */
function uploadFile(uri, { url, fieldName, headers, onProgress, signal }) {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    // Without a connection, a background session on iOS waits instead of failing.
    sessionType: 'foreground',
    fieldName,
    headers,
    onProgress,
    signal,
  });
}

export const localFiles = { getFileSize, uploadFile };

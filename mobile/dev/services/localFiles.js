import axios from 'axios';

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

export const localFiles = {
  // A blob URL does not survive a reload.
  getFileSize: (uri) =>
    readBlob(uri).then(
      (blob) => blob.size,
      () => null,
    ),

  async uploadFile(uri, { url, fieldName, headers, onProgress, signal }) {
    const form = new FormData();
    form.append(fieldName, await readBlob(uri));
    const response = await axios.post(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total }) => onProgress({ bytesSent: loaded, totalBytes: total }),
    });
    return { status: response.status, headers: response.headers.toJSON(), body: response.data };
  },
};

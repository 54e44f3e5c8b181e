const KEY_PREFIX = 'documentFiles:';

function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each file in localStorage as a data URL, which survives a reload. */
export const documentFiles = {
  getUri: (path) => localStorage.getItem(KEY_PREFIX + path),

  async copyFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    localStorage.setItem(KEY_PREFIX + path, await readAsDataUrl(await response.blob()));
  },

  deleteDirectory(path) {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(`${KEY_PREFIX}${path}/`))
      .forEach((key) => localStorage.removeItem(key));
  },
};

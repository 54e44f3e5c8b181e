async function downloadFile({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharing = {
  shareText: async (message) => window.prompt('Preview of the share sheet', message),
  shareFile: downloadFile,
};

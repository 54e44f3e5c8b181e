import { mediaPicker as devicePicker } from '../../src/services/mediaPicker';

export const mediaPicker = {
  ...devicePicker,
  async pickAsset(options) {
    const asset = await devicePicker.pickAsset(options);
    // The device service divides by 1000, but a browser already reports seconds. A streamed WebM
    // reports Infinity, which leaves the check to the server.
    const durationSeconds = Number.isFinite(asset?.durationSeconds)
      ? asset.durationSeconds * 1000
      : 0;
    return asset && { ...asset, durationSeconds };
  },
};

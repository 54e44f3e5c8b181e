// The server enforces the same limits. Checking them first saves an upload that it would refuse.

const MEGABYTE = 1024 * 1024;
const MAX_BYTE_COUNTS = { photo: 10 * MEGABYTE, video: 50 * MEGABYTE };
const DURATION_TOLERANCE_SECONDS = 0.5;

export const MAX_PHOTO_EDGE_LENGTH = 1600;
export const MAX_VIDEO_SECONDS = 30;

/** Returns the error code of the limit that the file exceeds, or null. */
export function findExceededLimit({ type, byteCount, durationSeconds }) {
  if (durationSeconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) return 'video_too_long';
  return byteCount > MAX_BYTE_COUNTS[type] ? `${type}_too_large` : null;
}

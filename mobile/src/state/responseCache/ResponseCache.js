import { deleteRecord, deleteRecords, readRecords, writeRecord } from '../jsonStorage';

const KEY_PREFIX = 'responseCache:';
// Increase when the shape of a cached response changes.
const VERSION = 1;
// In characters of JSON. AsyncStorage holds 6 MB on Android, which the offline queue shares.
const MAX_TOTAL_SIZE = 1_500_000;

function logFailure(error) {
  console.warn('A response cache operation failed', error);
}

/**
 * Responses kept across restarts, mirrored in memory for synchronous reads. RTK Query's own cache
 * cannot serve, because it drops an unused entry on every invalidation. No method rejects.
 */
export class ResponseCache {
  entriesByKey = new Map();

  async loadEntries() {
    try {
      for (const entry of await readRecords(KEY_PREFIX)) this.entriesByKey.set(entry.key, entry);
      this.deleteEntries((entry) => entry.version !== VERSION);
    } catch (error) {
      logFailure(error);
      await this.clearEntries();
    }
  }

  getData(key) {
    return this.entriesByKey.get(key)?.data;
  }

  /** Newest first. */
  listEntries() {
    return [...this.entriesByKey.values()].sort((first, second) => second.savedAt - first.savedAt);
  }

  /** @param {{key: string, data: unknown, isPinned: boolean}} fields */
  saveEntry(fields) {
    const size = JSON.stringify(fields).length;
    const entry = { ...fields, size, version: VERSION, savedAt: Date.now() };
    this.entriesByKey.set(entry.key, entry);
    this.evictEntries();
    if (this.entriesByKey.has(entry.key)) writeRecord(KEY_PREFIX, entry).catch(logFailure);
  }

  /** Keeps what fits in MAX_TOTAL_SIZE: pinned entries first, then the newest. */
  evictEntries() {
    const entries = this.listEntries().sort((first, second) => second.isPinned - first.isPinned);
    let freeSize = MAX_TOTAL_SIZE;
    for (const entry of entries) {
      if (entry.size <= freeSize) freeSize -= entry.size;
      else this.deleteEntry(entry);
    }
  }

  deleteEntry(entry) {
    if (this.entriesByKey.delete(entry.key)) deleteRecord(KEY_PREFIX, entry).catch(logFailure);
  }

  deleteEntries(isMatch) {
    for (const entry of this.listEntries().filter(isMatch)) this.deleteEntry(entry);
  }

  clearEntries() {
    this.entriesByKey.clear();
    return this.releaseStorage();
  }

  /** Frees the disk space. The entries stay readable until the app restarts. */
  releaseStorage() {
    return deleteRecords(KEY_PREFIX).catch(logFailure);
  }
}

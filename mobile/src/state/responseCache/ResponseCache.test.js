import AsyncStorage from '@react-native-async-storage/async-storage';

import { ResponseCache } from './ResponseCache';

async function listKeysAfterRestart() {
  const cache = new ResponseCache();
  await cache.loadEntries();
  return cache.listEntries().map((entry) => entry.key);
}

function saveEntries(entries) {
  const cache = new ResponseCache();
  for (const { key, size, isPinned = false } of entries) {
    jest.advanceTimersByTime(1);
    cache.saveEntry({ key, isPinned, data: 'x'.repeat(size) });
  }
  return cache;
}

it('evicts the oldest entry that is not pinned', async () => {
  saveEntries([
    { key: 'catalog', size: 600_000, isPinned: true },
    { key: 'old', size: 600_000 },
    { key: 'new', size: 600_000 },
  ]);

  expect(await listKeysAfterRestart()).toEqual(['new', 'catalog']);
});

it('evicts nothing for an entry larger than the whole cache', async () => {
  saveEntries([
    { key: 'small', size: 10 },
    { key: 'huge', size: 2_000_000 },
  ]);

  expect(await listKeysAfterRestart()).toEqual(['small']);
});

it('deletes an entry of another version', async () => {
  await AsyncStorage.setItem('responseCache:feed', JSON.stringify({ key: 'feed', version: 0 }));

  expect(await listKeysAfterRestart()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('with failing storage', () => {
  beforeEach(() => {
    console.warn.mockImplementation(() => {});
  });

  it.each(['{"key":', 'null', '7'])('skips the corrupt entry %s', async (json) => {
    saveEntries([{ key: 'catalog', size: 10 }]);
    await AsyncStorage.setItem('responseCache:feed', json);

    expect(await listKeysAfterRestart()).toEqual(['catalog']);
  });

  it('starts empty when reading fails', async () => {
    saveEntries([{ key: 'catalog', size: 10 }]);
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    expect(await listKeysAfterRestart()).toEqual([]);
  });

  it('serves an entry from memory when writing fails', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const cache = saveEntries([{ key: 'feed', size: 3 }]);

    expect(await listKeysAfterRestart()).toEqual([]);
    expect(cache.getData('feed')).toBe('xxx');
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';

async function listKeys(keyPrefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Resolves to the records whose key starts with `keyPrefix`. Skips one that is corrupt. */
export async function readRecords(keyPrefix) {
  const pairs = await AsyncStorage.multiGet(await listKeys(keyPrefix));
  return pairs.flatMap(([storageKey, json]) => {
    try {
      const record = JSON.parse(json);
      if (keyPrefix + record.key !== storageKey) throw new Error(`Unexpected key=${record.key}`);
      return [record];
    } catch (error) {
      console.warn(`Skipping the corrupt record at storageKey=${storageKey}`, error);
      return [];
    }
  });
}

/** Each record is its own AsyncStorage entry, so that a failed write damages no other record. */
export function writeRecord(keyPrefix, record) {
  return AsyncStorage.setItem(keyPrefix + record.key, JSON.stringify(record));
}

export function deleteRecord(keyPrefix, record) {
  return AsyncStorage.removeItem(keyPrefix + record.key);
}

export async function deleteRecords(keyPrefix) {
  const keys = await listKeys(keyPrefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

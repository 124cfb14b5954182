import AsyncStorage from '@react-native-async-storage/async-storage';

/** A missing, unreadable or damaged entry is a miss. This storage is not encrypted. */
export async function readJson<T>(key: string): Promise<T | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as T | null;
  } catch {
    return null;
  }
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeEntry(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function keysStartingWith(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

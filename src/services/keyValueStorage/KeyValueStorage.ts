import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Each call is one transaction, and accepts fewer than 999 keys. */
export type KeyValueStorage = Pick<AsyncStorage, 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys' | 'clear'>;

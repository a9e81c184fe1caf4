/** A browser has no keychain, so the web build uses the origin's local storage. */

import AsyncStorage from '@react-native-async-storage/async-storage';

export const {
  getItem: getSecureItem,
  removeItem: deleteSecureItem,
  setItem: setSecureItem,
} = AsyncStorage;

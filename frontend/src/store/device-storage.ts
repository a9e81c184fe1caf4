import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteSecureItem, getSecureItem, setSecureItem } from './secure-storage';
import type { AccountState, Credentials } from './session-slice';

const CREDENTIALS_KEY = 'heft.session';

const getAccountStateKey = (userId: string) => `heft.state.${userId}`;

export async function loadCredentials(): Promise<Credentials | null> {
  return JSON.parse((await getSecureItem(CREDENTIALS_KEY)) ?? 'null');
}

export function saveCredentials(credentials: Credentials): Promise<void> {
  return setSecureItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(): Promise<void> {
  return deleteSecureItem(CREDENTIALS_KEY);
}

export async function loadAccountState(userId: string): Promise<AccountState | null> {
  return JSON.parse((await AsyncStorage.getItem(getAccountStateKey(userId))) ?? 'null');
}

export function saveAccountState(userId: string, accountState: AccountState): Promise<void> {
  return AsyncStorage.setItem(getAccountStateKey(userId), JSON.stringify(accountState));
}

export function deleteAccountState(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getAccountStateKey(userId));
}

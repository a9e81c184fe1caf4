import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteSecureItem, getSecureItem, setSecureItem } from './secure-storage';
import type { AccountState, Credentials } from './session-slice';

const CREDENTIALS_KEY = 'heft.session';
const UNREVOKED_TOKENS_KEY = 'heft.unrevokedTokens';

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

/** The tokens of sessions that ended on this device while the server was unreachable. */
export async function loadUnrevokedTokens(): Promise<string[]> {
  return JSON.parse((await getSecureItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

export async function addUnrevokedToken(token: string): Promise<void> {
  const tokens = [...(await loadUnrevokedTokens()), token];
  await setSecureItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}

export async function deleteUnrevokedToken(revokedToken: string): Promise<void> {
  const tokens = (await loadUnrevokedTokens()).filter((token) => token !== revokedToken);
  await (tokens.length > 0
    ? setSecureItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens))
    : deleteSecureItem(UNREVOKED_TOKENS_KEY));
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

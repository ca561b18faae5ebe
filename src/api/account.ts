import { apiClient } from './client';
import type { Schemas } from './types';

type Account = Schemas['Account'];
type Preferences = Schemas['PreferencesResponse'];

export async function fetchAccount(): Promise<Account> {
  const { data } = await apiClient.get<Account>('/account');
  return data;
}

export async function updateAccount(changes: Schemas['UpdateAccountRequest']): Promise<Account> {
  const { data } = await apiClient.patch<Account>('/account', changes);
  return data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/account');
}

export async function changePassword(body: Schemas['ChangePasswordRequest']): Promise<void> {
  await apiClient.put('/account/password', body);
}

export async function savePushToken(token: string): Promise<void> {
  await apiClient.put('/account/push-token', { token } satisfies Schemas['PushTokenRequest']);
}

export async function savePreferences(
  changes: Schemas['UpdatePreferencesRequest'],
): Promise<Preferences> {
  const { data } = await apiClient.put<Preferences>('/preferences', changes);
  return data;
}

export async function fetchOperatorContact(): Promise<Schemas['OperatorContact']> {
  const { data } = await apiClient.get<Schemas['OperatorContact']>('/contact');
  return data;
}

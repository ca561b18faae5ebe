import { apiClient } from './client';
import type { Schemas } from './types';

type AuthResponse = Schemas['AuthResponse'];

export async function registerMember(body: Schemas['RegisterRequest']): Promise<AuthResponse> {
  const { data } = await apiClient.post<AuthResponse>('/auth/register', body);
  return data;
}

export async function signIn(body: Schemas['LoginRequest']): Promise<AuthResponse> {
  const { data } = await apiClient.post<AuthResponse>('/auth/login', body);
  return data;
}

export async function requestResetCode(body: Schemas['ForgotPasswordRequest']): Promise<void> {
  await apiClient.post('/auth/forgot', body);
}

export async function resetPassword(body: Schemas['ResetPasswordRequest']): Promise<AuthResponse> {
  const { data } = await apiClient.post<AuthResponse>('/auth/reset', body);
  return data;
}

import { type AxiosError, create, type InternalAxiosRequestConfig } from 'axios';

import { ApiError, toApiError } from './errors';
import { getSessionNumber, getTokens, rotateTokens, type TokenPair } from './tokens';

const REQUEST_TIMEOUT_MS = 15_000;

interface SessionRequestConfig extends InternalAxiosRequestConfig {
  /** The session that the request was sent in. Absent for a guest's request. */
  session?: { number: number; accessToken: string };
  isReplay?: boolean;
}

interface ApiClientOptions {
  apiUrl: string;
  onRefreshRefused: () => Promise<void>;
}

/** Sends the access token, replays a request once after a 401, and rejects with `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

let options: ApiClientOptions;
let pendingRefresh: { sessionNumber: number; promise: Promise<void> } | null = null;

export function configureApiClient(clientOptions: ApiClientOptions): void {
  options = clientOptions;
  apiClient.defaults.baseURL = clientOptions.apiUrl;
}

export function getApiUrl(): string {
  return options.apiUrl;
}

export function createBearerHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Exchanges the refresh token for new tokens. Concurrent callers share one request. */
export function refreshTokens(): Promise<void> {
  const sessionNumber = getSessionNumber();
  if (pendingRefresh?.sessionNumber === sessionNumber) return pendingRefresh.promise;

  const promise = requestNewTokens(sessionNumber).finally(() => {
    if (pendingRefresh?.promise === promise) pendingRefresh = null;
  });
  pendingRefresh = { sessionNumber, promise };
  return promise;
}

/** Ends the session of `refreshToken` on the server. */
export async function revokeSession(refreshToken: string): Promise<void> {
  await apiClient.post('/auth/logout', undefined, { headers: createBearerHeaders(refreshToken) });
}

async function requestNewTokens(sessionNumber: number): Promise<void> {
  const tokens = getTokens();
  if (!tokens) throw new ApiError({ code: 'unauthorized', message: 'No refresh token is stored.' });

  try {
    const { data } = await apiClient.post<TokenPair>('/auth/refresh', undefined, {
      headers: createBearerHeaders(tokens.refreshToken),
    });
    if (getSessionNumber() === sessionNumber) await rotateTokens(data);
  } catch (error) {
    if (isRefusal(error) && getSessionNumber() === sessionNumber) await options.onRefreshRefused();
    throw error;
  }
}

/** A 401 or 403 without the API's error body comes from a proxy or captive portal. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient && [401, 403].includes(error.status ?? 0);
}

function attachAccessToken(config: SessionRequestConfig): SessionRequestConfig {
  const tokens = getTokens();
  if (tokens && !config.headers.has('Authorization')) {
    config.headers.set(createBearerHeaders(tokens.accessToken));
    config.session = { number: getSessionNumber(), accessToken: tokens.accessToken };
  }
  return config;
}

async function replayUnauthorizedRequest(error: AxiosError): Promise<unknown> {
  const config: SessionRequestConfig | undefined = error.config;
  if (error.response?.status !== 401 || !config?.session || config.isReplay) {
    throw toApiError(error);
  }

  // A different access token means that another request has already refreshed it.
  if (config.session.accessToken === getTokens()?.accessToken) await refreshTokens();
  // One member's request is never replayed with the next member's token.
  if (config.session.number !== getSessionNumber()) throw toApiError(error);

  config.headers.delete('Authorization');
  config.isReplay = true;
  return apiClient.request(config);
}

apiClient.interceptors.request.use(attachAccessToken);
apiClient.interceptors.response.use(undefined, replayUnauthorizedRequest);

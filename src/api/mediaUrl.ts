import { getApiUrl } from './client';

/** Converts a `/media/…` path of the server to an absolute URL. Other URIs are unchanged. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? `${getApiUrl()}${url}` : url;
}

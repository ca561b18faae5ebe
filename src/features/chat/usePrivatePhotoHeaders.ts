import { createBearerHeaders } from '@/api/client';
import { useAccessToken } from '@/api/tokens';

/** A message photo needs the access token. A refresh changes the headers, which reloads it. */
export function usePrivatePhotoHeaders(): Record<string, string> | undefined {
  const accessToken = useAccessToken();
  return accessToken ? createBearerHeaders(accessToken) : undefined;
}

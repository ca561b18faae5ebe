import { create, type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import type { Coordinates } from '@/services/coordinates';

import { API_URL } from './environment';
import { createImage } from './images';

const PASSWORD = 'correct horse battery';

export interface Member {
  account: Schemas['Account'];
  tokens: Schemas['TokenPair'];
  email: string;
  password: string;
  /** Calls the server as this member. */
  api: AxiosInstance;
}

export interface MemberOptions {
  displayName?: string;
  /** `null` leaves the member without a location. */
  home: Coordinates | null;
  radiusKm?: number;
}

const guestApi = create({ baseURL: API_URL });

export function createEmail(): string {
  return `member-${randomUUID()}@example.com`;
}

export async function registerMember(options: MemberOptions): Promise<Member> {
  const { displayName = 'Layla', home, radiusKm = 10 } = options;
  const credentials = { email: createEmail(), password: PASSWORD };
  const response = await guestApi.post('/auth/register', { displayName, ...credentials });
  const member = toMember(response.data, credentials);
  if (!home) return member;

  const location = { homeLat: home.lat, homeLng: home.lng, homeLabel: 'Old Town', radiusKm };
  const { data: account } = await member.api.patch<Schemas['Account']>('/account', location);
  return { ...member, account };
}

export async function signInMember(email: string, password: string): Promise<Member> {
  const response = await guestApi.post('/auth/login', { email, password });
  return toMember(response.data, { email, password });
}

/** Uploads a generated image and returns its URL. */
export async function uploadImage(member: Member, purpose = 'listing'): Promise<string> {
  const { buffer, mimeType, name } = await createImage();
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
  form.append('purpose', purpose);
  const { data } = await member.api.post<{ url: string }>('/media', form);
  return data.url;
}

/** Publishes a listing at the member's home. */
export async function createListing(
  member: Member,
  overrides: Partial<Schemas['NewListing']> = {},
): Promise<Schemas['ListingDetail']> {
  const { data } = await member.api.post('/listings', {
    title: 'Reading chair',
    description: 'Solid oak legs, no stains.',
    category: 'home',
    condition: 'good',
    type: 'sale',
    priceMinor: overrides.type === 'exchange' ? null : 4500,
    photoUrls: [await uploadImage(member)],
    ...overrides,
  });
  return data;
}

function toMember(
  { user, ...tokens }: Schemas['AuthResponse'],
  credentials: Pick<Member, 'email' | 'password'>,
): Member {
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  return { account: user, tokens, ...credentials, api: create({ baseURL: API_URL, headers }) };
}

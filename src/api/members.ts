import { apiClient } from './client';
import type { Schemas } from './types';

export type MemberProfile = Schemas['MemberProfile'];
export type Review = Schemas['ReviewResponse'];

export async function getMemberProfile(memberId: string): Promise<MemberProfile> {
  const { data } = await apiClient.get<MemberProfile>(`/members/${memberId}`);
  return data;
}

export async function getMemberListings(
  memberId: string,
  cursor?: string,
): Promise<Schemas['ListingPage']> {
  const { data } = await apiClient.get<Schemas['ListingPage']>(`/members/${memberId}/listings`, {
    params: { cursor },
  });
  return data;
}

export async function getMemberReviews(
  memberId: string,
  cursor?: string,
): Promise<Schemas['ReviewPage']> {
  const { data } = await apiClient.get<Schemas['ReviewPage']>(`/members/${memberId}/reviews`, {
    params: { cursor },
  });
  return data;
}

export const memberKeys = {
  all: ['members'] as const,
  profile: (memberId: string) => ['members', memberId, 'profile'] as const,
  listings: (memberId: string) => ['members', memberId, 'listings'] as const,
  reviews: (memberId: string) => ['members', memberId, 'reviews'] as const,
};

export const matchKeys = {
  all: ['matches'] as const,
  list: (listingId: string | undefined) => ['matches', { listingId }] as const,
};

export const offerKeys = {
  all: ['offers'] as const,
  detail: (offerId: string) => ['offers', 'detail', offerId] as const,
  latest: (conversationId: string) => ['offers', 'latest', conversationId] as const,
};

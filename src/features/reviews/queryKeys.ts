export const dealKeys = {
  all: ['deals'] as const,
  conversation: (conversationId: string) => ['deals', conversationId] as const,
};

export const chatKeys = {
  all: ['chat'] as const,
  list: ['chat', 'list'] as const,
  unreadTotal: ['chat', 'unreadTotal'] as const,
  conversations: ['chat', 'conversation'] as const,
  conversation: (conversationId: string) => ['chat', 'conversation', conversationId] as const,
  messages: (conversationId: string) => ['chat', 'messages', conversationId] as const,
};

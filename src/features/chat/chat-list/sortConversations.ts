import type { InfiniteData } from '@tanstack/react-query';

import type { Conversation, ConversationPage } from '@/api/conversations';

export function getActivityTime({ lastMessage, createdAt }: Conversation): string {
  return lastMessage?.sentAt ?? createdAt;
}

/** Orders the loaded pages by latest activity, which socket events change after they are fetched. */
export function sortConversations({ pages }: InfiniteData<ConversationPage>): Conversation[] {
  return pages
    .flatMap((page) => page.items)
    .sort(
      (first, second) => Date.parse(getActivityTime(second)) - Date.parse(getActivityTime(first)),
    );
}

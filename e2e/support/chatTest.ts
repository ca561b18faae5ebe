import type { Page } from '@playwright/test';

import { createListing, type Member } from './api';
import { createConversation } from './chat';
import { test as base, expect } from './test';

interface ChatFixtures {
  seller: Member;
  buyer: Member;
  listingId: string;
  conversationId: string;
  /** Opens the conversation on a new device, and waits for its socket to connect. */
  openConversation: (member: Member) => Promise<Page>;
}

export const test = base.extend<ChatFixtures>({
  seller: async ({ createMember }, provide) =>
    provide(await createMember({ displayName: 'Layla' })),
  buyer: async ({ createMember }, provide) => provide(await createMember({ displayName: 'Omar' })),
  listingId: async ({ seller }, provide) => provide((await createListing(seller)).id),
  conversationId: async ({ buyer, listingId }, provide) =>
    provide(await createConversation(buyer, listingId)),
  openConversation: ({ openApp, conversationId, home }, provide) =>
    provide(async (member) => {
      const page = await openApp(`/conversations/${conversationId}`, { member, position: home });
      await expect(page.getByText('No reviews yet')).toBeVisible();
      return page;
    }),
});

export { expect };

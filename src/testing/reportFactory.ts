import type { Report } from '@/api/moderation';

import { createConversation } from './chatFactories';

/** Returns Nour's open report about Omar's listing. */
export function createReport(overrides: Partial<Report> = {}): Report {
  const { otherMember } = createConversation();
  return {
    id: 'report-1',
    reporterId: 'member-3',
    targetType: 'listing',
    targetId: 'listing-1',
    reason: 'scam',
    details: 'Asked for a deposit',
    status: 'open',
    reporter: { ...otherMember, id: 'member-3', displayName: 'Nour' },
    reportedMember: otherMember,
    snapshot: {
      title: 'Brand new phone',
      text: 'Pay first',
      messageKind: null,
      lat: null,
      lng: null,
      photos: [],
    },
    isContentRemoved: false,
    isMemberSuspended: false,
    createdAt: '2027-01-05T09:00:00Z',
    closedAt: null,
    ...overrides,
  };
}

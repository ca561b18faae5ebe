import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import type { MemberProfile, Review } from '@/api/members';
import { queryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import { VIEWER_ID } from '@/testing/chatFactories';
import { createListing } from '@/testing/createListing';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { MemberScreen } from './MemberScreen';
import { memberKeys } from './queryKeys';

const { owner } = createListing();
const profile: MemberProfile = { ...owner, completedDealCount: 14, activeListingCount: 1 };
const review: Review = {
  id: 'review-1',
  author: { ...owner, id: 'member-3', displayName: 'Nour' },
  rating: 4,
  text: 'On time and friendly.',
  createdAt: '2026-04-10T09:00:00Z',
};

function mockMember(overrides: Partial<MemberProfile> = {}, { isEmpty = false } = {}): void {
  const createPage = (item: unknown): object => ({
    items: isEmpty ? [] : [item],
    nextCursor: null,
  });
  apiMock.onGet(/^\/members\/[^/]+$/).reply(200, { ...profile, ...overrides });
  apiMock.onGet(/\/listings$/).reply(200, createPage(createListing()));
  apiMock.onGet(/\/reviews$/).reply(200, createPage(review));
}

function renderMember(memberId = profile.id): void {
  renderWithProviders(<MemberScreen memberId={memberId} />);
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('shows a skeleton, then the rating, the deals and the listings', async () => {
  mockMember();
  renderMember();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  expect(await screen.findByText('Reading chair')).toBeOnTheScreen();
  for (const text of ['Omar', 'Member since March 2026', '★ 4.9', '12 reviews', '14']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the reviews with their stars', async () => {
  mockMember();
  renderMember();

  await pressControl('radio', 'Reviews');

  expect(await screen.findByText('On time and friendly.')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 stars')).toBeOnTheScreen();
});

test('a new member has no rating, listings or reviews', async () => {
  mockMember({ ratingAverage: null, ratingCount: 0 }, { isEmpty: true });
  renderMember();

  expect(await screen.findByText('Nothing on the stall')).toBeOnTheScreen();
  expect(screen.getByText('No rating yet')).toBeOnTheScreen();
  await pressControl('radio', 'Reviews');
  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test('a failed list shows an error, not the empty state', async () => {
  apiMock.onGet('/members/member-2/listings').reply(503);
  mockMember();
  renderMember();

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText('Nothing on the stall')).toBeNull();
});

test('a failed profile can be retried', async () => {
  apiMock.onGet('/members/member-2').replyOnce(503);
  mockMember();
  renderMember();

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Reading chair')).toBeOnTheScreen();
});

test('an uncached profile waits for a connection', () => {
  onlineManager.setOnline(false);
  renderMember();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a profile that became unavailable replaces its cached copy', async () => {
  queryClient.setQueryData(memberKeys.profile(profile.id), profile);
  apiMock.onGet().reply(404, { code: 'profile_unavailable', message: '' });
  renderMember();

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
  expect(screen.queryByText('Omar')).toBeNull();
});

test("another member's profile offers to report and block", async () => {
  mockMember();
  renderMember();
  await screen.findByText('Reading chair');

  await pressControl('button', 'More options');

  expect(screen.getByRole('button', { name: /^Report/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Block/ })).toBeOnTheScreen();
});

test("the viewer's own profile has no menu", async () => {
  mockMember({ id: VIEWER_ID });
  renderMember(VIEWER_ID);

  await screen.findByText('Reading chair');

  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setTokens } from '@/api/tokens';
import { enqueueMessage } from '@/features/chat/outbox/outboxStore';
import { saveDraft } from '@/features/listing-editor/draftStore';
import { createEmptyValues } from '@/features/listing-editor/formValues';
import { getPreferences } from '@/features/preferences/preferencesStore';
import { resetMemberData } from '@/features/session/memberData';
import { type Account, getAccount } from '@/features/session/sessionStore';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ProfileScreen } from './ProfileScreen';

async function renderProfile(overrides: Partial<Account> = {}): Promise<void> {
  renderWithProviders(<ProfileScreen />, { account: createAccount(overrides) });
  // The notification permission is read asynchronously.
  await act(async () => undefined);
}

beforeEach(resetMemberData);

test('the rating, join date, home and radius are shown', async () => {
  await renderProfile({ ratingAverage: 4.9, ratingCount: 12 });

  expect(screen.getByText('★ 4.9 (12) · Since March 2026')).toBeOnTheScreen();
  expect(screen.getByText('Jabal Amman · 10 km')).toBeOnTheScreen();
});

test('the Saved row counts the favorites', async () => {
  apiMock.onGet('/favorites/ids').reply(200, { listingIds: ['chair', 'lamp'] });

  await renderProfile();

  expect(await screen.findByRole('button', { name: 'Saved' })).toContainElement(
    await screen.findByText('2'),
  );
});

test.each([
  ['Layla', '/members/member-1'],
  ['Edit profile', '/edit-profile'],
  ['Location', '/set-location'],
  ['Saved', '/saved'],
  ['Moderation', '/moderation'],
  ['Blocked members', '/blocked'],
  ['Change password', '/change-password'],
  ['Community rules', '/rules'],
  ['Privacy', '/privacy'],
  ['About Basta', '/about'],
])('%s opens %s', async (name, pathname) => {
  await renderProfile({ isModerator: true });

  await pressButton(name);

  expect(router.navigate).toHaveBeenCalledWith(pathname);
});

test('Moderation is hidden from other members', async () => {
  await renderProfile();

  expect(screen.queryByText('Moderation')).toBeNull();
});

test.each([
  ['radio', 'العربية', { language: 'ar' }],
  ['radio', 'Dark', { theme: 'dark' }],
  ['switch', 'Messages', { notifyMessages: false, notifyListings: true }],
  ['switch', 'Listing updates', { notifyMessages: true, notifyListings: false }],
] as const)('the %s %s applies at once', async (role, name, expectedPreferences) => {
  await renderProfile();

  fireEvent.press(screen.getByRole(role, { name }));

  expect(getPreferences()).toMatchObject(expectedPreferences);
});

describe('signing out', () => {
  test('needs a confirmation', async () => {
    await renderProfile();

    await pressButton('Sign out');
    expect(getAccount()).not.toBeNull();

    await pressButton('Sign out');
    expect(getAccount()).toBeNull();
  });

  test('has no warning when nothing would be lost', async () => {
    await renderProfile();

    await pressButton('Sign out');

    expect(screen.queryByText(/will be lost/)).toBeNull();
  });

  test('warns about a draft', async () => {
    saveDraft({ ...createEmptyValues({ lat: 31.95, lng: 35.92 }, 'JOD'), title: 'Lamp' });
    await renderProfile();

    await pressButton('Sign out');

    expect(screen.getByText('Your unpublished draft will be lost.')).toBeOnTheScreen();
  });

  test('warns about unsent messages', async () => {
    enqueueMessage('conversation-1', { kind: 'text', text: 'On my way' });
    await renderProfile();

    await pressButton('Sign out');

    expect(screen.getByText("Messages that haven't been sent will be lost.")).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(): Promise<void> {
    await renderProfile();
    await pressButton('Delete account');
    await pressButton('Delete my account');
  }

  test('signs the member out', async () => {
    apiMock.onDelete('/account').reply(204);

    await confirmDeletion();

    await waitFor(() => expect(getAccount()).toBeNull());
    expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  });

  test('does not revoke the session, which the server has already ended', async () => {
    apiMock.onDelete('/account').reply(204);
    await renderProfile();
    await act(() => setTokens({ accessToken: 'access', refreshToken: 'refresh' }));

    await pressButton('Delete account');
    await pressButton('Delete my account');

    await screen.findByText('Your account is deleted.');
    expect(apiMock.history.post).toEqual([]);
  });

  test('keeps the session when the request fails', async () => {
    apiMock.onDelete('/account').networkError();

    await confirmDeletion();

    expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
    expect(getAccount()).not.toBeNull();
  });
});

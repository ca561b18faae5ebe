import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { ListRow } from '@/components/ListRow';
import { listingKeys } from '@/features/listings/queryKeys';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { useSafetyActions } from './useSafetyActions';

function Menu(): ReactElement {
  const { actions, sheets } = useSafetyActions({
    member: { id: 'member-2', displayName: 'Omar' },
    target: { targetType: 'listing', targetId: 'listing-1' },
  });
  return (
    <>
      {actions.map(({ label, onPress }) => (
        <ListRow key={label} title={label} onPress={onPress} />
      ))}
      {sheets}
    </>
  );
}

async function submitReport(details: string): Promise<void> {
  renderWithProviders(<Menu />);
  await pressButton('Report listing');
  fireEvent.press(screen.getByRole('radio', { name: 'Scam or fraud' }));
  fireEvent.changeText(screen.getByLabelText(/Anything to add/), details);
  await pressButton('Send report');
}

describe('reporting', () => {
  it('sends the target, the reason and the details', async () => {
    apiMock.onPost('/reports').reply(201);

    await submitReport('Asked for a deposit');

    await screen.findByText('Report sent. Thank you.');
    expect(JSON.parse(apiMock.history.post[0]?.data)).toEqual({
      targetType: 'listing',
      targetId: 'listing-1',
      reason: 'scam',
      details: 'Asked for a deposit',
    });
  });

  it('keeps the details when the sheet is closed and opened again', async () => {
    renderWithProviders(<Menu />);
    await pressButton('Report listing');
    fireEvent.changeText(screen.getByLabelText(/Anything to add/), 'Asked for a deposit');

    fireEvent(screen.getByLabelText(/Anything to add/), 'close');
    await waitFor(() => expect(screen.queryByLabelText(/Anything to add/)).toBeNull());
    await pressButton('Report listing');

    expect(screen.getByDisplayValue('Asked for a deposit')).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    renderWithProviders(<Menu />);
    await pressButton('Report listing');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('refuses details of 1,001 characters', async () => {
    await submitReport('a'.repeat(1001));

    expect(await screen.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  });

  it('keeps the details when the server refuses', async () => {
    apiMock.onPost('/reports').reply(429, { code: 'report_limit_reached', message: '' });

    await submitReport('Asked for a deposit');

    await screen.findByText(/30 reports an hour/);
    expect(screen.getByDisplayValue('Asked for a deposit')).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  async function confirmBlock(): Promise<void> {
    renderWithProviders(<Menu />);
    await pressButton('Block Omar');
    await pressButton('Block');
  }

  it('blocks the member after a confirmation', async () => {
    apiMock.onPost('/blocks', { userId: 'member-2' }).reply(204);

    await confirmBlock();

    expect(await screen.findByText('You blocked Omar')).toBeOnTheScreen();
  });

  it('invalidates the cached listings', async () => {
    apiMock.onPost('/blocks').reply(204);
    queryClient.setQueryData(listingKeys.nearbyLists, []);

    await confirmBlock();

    await waitFor(() =>
      expect(queryClient.getQueryState(listingKeys.nearbyLists)?.isInvalidated).toBe(true),
    );
  });

  it('shows a failure in the sheet', async () => {
    apiMock.onPost('/blocks').networkError();

    await confirmBlock();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can't connect/);
  });

  it('offers to unblock a member who is blocked', async () => {
    apiMock.onDelete('/blocks/member-2').reply(204);
    renderWithProviders(<Menu />, { account: createAccount({ blockedUserIds: ['member-2'] }) });

    await pressButton('Unblock Omar');

    expect(await screen.findByText('You unblocked Omar')).toBeOnTheScreen();
  });
});

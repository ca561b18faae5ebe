import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { AuditEntry, Report } from '@/api/moderation';
import { apiMock } from '@/testing/apiMock';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createReport } from '@/testing/reportFactory';

import { ModerationScreen } from './ModerationScreen';

const { reportedMember, reporter, createdAt } = createReport();

function renderQueue(...openReports: Report[]): void {
  apiMock.onGet('/moderation/reports').reply(({ params }) => {
    const closedReports = [createReport({ status: 'dismissed' })];
    const items = params.status === 'open' ? openReports : closedReports;
    return [200, { items, nextCursor: null }];
  });
  renderWithProviders(<ModerationScreen />);
}

function openSection(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

it('shows the empty state of the queue', async () => {
  renderQueue();

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

it('tells a member without the role that they are not allowed', async () => {
  apiMock.onGet('/moderation/reports').reply(403, { code: 'forbidden', message: '' });

  renderWithProviders(<ModerationScreen />);

  expect(await screen.findByText("You aren't allowed to do that.")).toBeOnTheScreen();
});

it('opens a report from its row', async () => {
  renderQueue(createReport());

  fireEvent.press(await screen.findByText('Scam or fraud'));

  expect(router.navigate).toHaveBeenCalledWith('/moderation/reports/report-1');
});

it('shows a reason that is not a code as it was written', async () => {
  renderQueue(createReport({ reason: 'Never came to the meeting' }));

  expect(await screen.findByText('Never came to the meeting')).toBeOnTheScreen();
});

it('shows the outcome of a closed report', async () => {
  renderQueue();

  openSection('Closed');

  expect(await screen.findByText('Listing · Omar · Dismissed')).toBeOnTheScreen();
});

it('lifts a suspension after a confirmation', async () => {
  const items = [{ member: reportedMember, suspendedAt: createdAt }];
  apiMock.onGet('/moderation/suspensions').replyOnce(200, { items, nextCursor: null });
  apiMock.onGet('/moderation/suspensions').reply(200, { items: [], nextCursor: null });
  apiMock.onDelete(`/moderation/suspensions/${reportedMember.id}`).reply(204);
  renderQueue();
  openSection('Suspended');

  fireEvent.press(await screen.findByRole('button', { name: 'Lift' }));
  fireEvent.press(screen.getByRole('button', { name: 'Lift suspension' }));

  await screen.findByText('Nobody is suspended');
  expect(apiMock.history.delete).toHaveLength(1);
});

it.each([
  [reporter, 'Omar · by Nour'],
  [null, 'Omar · by the operator'],
])('names who acted in the audit log (%#)', async (moderator, expectedText) => {
  const entry: AuditEntry = {
    id: 'entry-1',
    action: 'member_suspended',
    moderator,
    member: reportedMember,
    reportId: null,
    createdAt,
  };
  apiMock.onGet('/moderation/audit-log').reply(200, { items: [entry], nextCursor: null });
  renderQueue();

  openSection('Log');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

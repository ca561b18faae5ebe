import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import type { Report } from '@/api/moderation';
import { apiMock } from '@/testing/apiMock';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createReport } from '@/testing/reportFactory';

import { getAvailableActions } from './availableActions';
import { ReportScreen } from './ReportScreen';

const REPORT_PATH = '/moderation/reports/report-1';

function renderReport(overrides: Partial<Report> = {}): void {
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'report-1' });
  apiMock.onGet(REPORT_PATH).replyOnce(200, createReport(overrides));
  renderWithProviders(<ReportScreen />);
}

async function confirmAction(label: string, confirmLabel: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent.press(screen.getByRole('button', { name: confirmLabel }));
}

it('shows the snapshot and what the reporter wrote', async () => {
  renderReport();

  expect(await screen.findByText('Pay first')).toBeOnTheScreen();
  expect(screen.getByText('Asked for a deposit')).toBeOnTheScreen();
});

it('shows a reported pin on a map', async () => {
  renderReport({
    targetType: 'message',
    snapshot: { title: null, text: null, messageKind: 'location', lat: 0, lng: 35, photos: [] },
  });

  const map = await screen.findByTestId('map', { includeHiddenElements: true });
  expect(map.props.pin).toEqual({ lat: 0, lng: 35 });
});

it('says when the snapshot has expired', async () => {
  renderReport({ snapshot: null });

  expect(await screen.findByText(/deleted 90 days after/)).toBeOnTheScreen();
});

it.each([
  ['Dismiss report', 'Dismiss', 'dismiss'],
  ['Remove listing', 'Remove', 'remove-content'],
  ['Suspend member', 'Suspend', 'suspend-member'],
])('shows the result of "%s" after a confirmation', async (label, confirmLabel, action) => {
  apiMock.onPost(`${REPORT_PATH}/${action}`).reply(200, createReport({ status: 'actioned' }));
  renderReport();

  await confirmAction(label, confirmLabel);

  expect(await screen.findByText('Action taken')).toBeOnTheScreen();
});

it('shows the current state when another moderator acted first', async () => {
  apiMock.onPost().reply(409, { code: 'already_handled', message: '' });
  renderReport();
  apiMock.onGet(REPORT_PATH).reply(200, createReport({ status: 'dismissed' }));

  await confirmAction('Dismiss report', 'Dismiss');

  await screen.findByText('This has already been handled.');
  expect(await screen.findByText('Dismissed', { includeHiddenElements: true })).toBeTruthy();
});

it.each<[Partial<Report>, string[]]>([
  [{ status: 'actioned', isContentRemoved: true }, ['suspend-member']],
  [{ status: 'actioned', isMemberSuspended: true }, ['remove-content']],
  [{ targetType: 'user' }, ['suspend-member', 'dismiss']],
])('offers only the actions that still apply to %j', (overrides, expectedActions) => {
  expect(getAvailableActions(createReport(overrides))).toEqual(expectedActions);
});

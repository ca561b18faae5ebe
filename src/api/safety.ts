import { apiClient } from './client';
import type { Schemas } from './types';

export type BlockedMember = Schemas['BlockedMember'];
export type NewReport = Schemas['CreateReportRequest'];

export async function getBlockedMembers(cursor?: string): Promise<Schemas['BlockedMemberPage']> {
  const { data } = await apiClient.get<Schemas['BlockedMemberPage']>('/blocks', {
    params: { cursor },
  });
  return data;
}

export async function blockMember(userId: string): Promise<void> {
  await apiClient.post('/blocks', { userId } satisfies Schemas['CreateBlockRequest']);
}

export async function unblockMember(userId: string): Promise<void> {
  await apiClient.delete(`/blocks/${userId}`);
}

export async function createReport(report: NewReport): Promise<void> {
  await apiClient.post('/reports', report);
}

import { apiClient } from './client';
import type { Schemas } from './types';

export type Report = Schemas['Report'];
export type ReportFilter = 'open' | 'closed';
export type ReportAction = 'dismiss' | 'remove-content' | 'suspend-member';
export type Suspension = Schemas['Suspension'];
export type AuditEntry = Schemas['AuditEntry'];

export async function getReports(
  status: ReportFilter,
  cursor?: string,
): Promise<Schemas['ReportPage']> {
  const { data } = await apiClient.get<Schemas['ReportPage']>('/moderation/reports', {
    params: { status, cursor },
  });
  return data;
}

export async function getReport(reportId: string): Promise<Report> {
  const { data } = await apiClient.get<Report>(`/moderation/reports/${reportId}`);
  return data;
}

export async function applyReportAction(reportId: string, action: ReportAction): Promise<Report> {
  const { data } = await apiClient.post<Report>(`/moderation/reports/${reportId}/${action}`);
  return data;
}

export async function getSuspensions(cursor?: string): Promise<Schemas['SuspensionPage']> {
  const { data } = await apiClient.get<Schemas['SuspensionPage']>('/moderation/suspensions', {
    params: { cursor },
  });
  return data;
}

export async function liftSuspension(userId: string): Promise<void> {
  await apiClient.delete(`/moderation/suspensions/${userId}`);
}

export async function getAuditEntries(cursor?: string): Promise<Schemas['AuditEntryPage']> {
  const { data } = await apiClient.get<Schemas['AuditEntryPage']>('/moderation/audit-log', {
    params: { cursor },
  });
  return data;
}

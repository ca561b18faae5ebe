import type { ReportFilter } from '@/api/moderation';

export const moderationKeys = {
  all: ['moderation'] as const,
  reports: (filter: ReportFilter) => ['moderation', 'reports', filter] as const,
  report: (reportId: string) => ['moderation', 'report', reportId] as const,
  suspensions: ['moderation', 'suspensions'] as const,
  auditLog: ['moderation', 'auditLog'] as const,
};

import type { NewReport } from '@/api/safety';

export type ReportTarget = Pick<NewReport, 'targetType' | 'targetId'>;

export const REPORT_REASONS = ['scam', 'prohibited', 'offensive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The server accepts any text as a reason; the app sends one of these codes. */
export function isReportReason(reason: string): reason is ReportReason {
  return REPORT_REASONS.some((code) => code === reason);
}

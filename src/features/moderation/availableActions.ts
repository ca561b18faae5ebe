import type { Report, ReportAction } from '@/api/moderation';

export function getAvailableActions(report: Report): ReportAction[] {
  const { targetType, reportedMember } = report;
  const hasContent = targetType !== 'user' || reportedMember.avatarUrl !== null;
  const actions: ReportAction[] = [];
  if (hasContent && !report.isContentRemoved) actions.push('remove-content');
  if (!report.isMemberSuspended && !reportedMember.isDeleted) actions.push('suspend-member');
  if (report.status === 'open') actions.push('dismiss');
  return actions;
}

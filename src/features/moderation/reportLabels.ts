import type { Report } from '@/api/moderation';
import { isReportReason } from '@/features/safety/reportReasons';
import { i18n } from '@/lib/i18n';

export function getReasonLabel({ reason }: Report): string {
  return isReportReason(reason) ? i18n.t(`safety:reasons.${reason}`) : reason;
}

/** Returns one line of the reported content, or the name of its kind when it has no text. */
export function getContentSummary({ snapshot, targetType }: Report): string {
  if (!snapshot) return i18n.t('moderation:snapshot.expired');
  const kind = snapshot.messageKind ?? targetType;
  return snapshot.title ?? snapshot.text ?? i18n.t(`moderation:contentKinds.${kind}`);
}

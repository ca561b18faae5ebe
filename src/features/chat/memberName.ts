import type { Schemas } from '@/api/types';
import { i18n } from '@/lib/i18n';

export function getMemberName(member: Schemas['MemberSummary']): string {
  return member.isDeleted ? i18n.t('deletedMember') : member.displayName;
}

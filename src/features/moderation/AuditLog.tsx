import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AuditEntry, getAuditEntries } from '@/api/moderation';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { getMemberName } from '@/features/chat/memberName';
import { formatListTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import { useModerationList } from './queries';
import { moderationKeys } from './queryKeys';

export function AuditLog(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useModerationList(moderationKeys.auditLog, getAuditEntries);
  return (
    <GroupedList
      query={query}
      getKey={({ id }) => id}
      renderRow={(entry) => <AuditRow {...entry} />}
      empty={
        <EmptyState
          icon={ScrollText}
          title={t('empty.log.title')}
          message={t('empty.log.message')}
        />
      }
    />
  );
}

function AuditRow({ action, member, moderator, reportId, createdAt }: AuditEntry): ReactElement {
  const { t } = useTranslation('moderation');
  const author = moderator
    ? t('log.byModerator', { name: getMemberName(moderator) })
    : t('log.byOperator');
  return (
    <ListRow
      title={t(`auditActions.${action}`)}
      subtitle={joinDetails([getMemberName(member), author])}
      value={formatListTime(createdAt)}
      onPress={reportId ? () => router.navigate(`/moderation/reports/${reportId}`) : undefined}
    />
  );
}

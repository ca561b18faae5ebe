import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Report } from '@/api/moderation';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getMemberName } from '@/features/chat/memberName';
import { formatMonthYear, formatRelativeTime } from '@/lib/dates';
import { joinDetails } from '@/lib/format';

import { getReasonLabel } from './reportLabels';

export function ReportSummary({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('moderation');
  const { reportedMember } = report;
  const name = getMemberName(reportedMember);

  return (
    <ListGroup>
      <View className="gap-1.5 p-3.5">
        <View className="flex-row flex-wrap gap-1.5">
          <Badge
            label={t(`statuses.${report.status}`)}
            tone={report.status === 'open' ? 'danger' : 'neutral'}
          />
          {report.isContentRemoved && <Badge label={t('auditActions.content_removed')} />}
          {report.isMemberSuspended && <Badge label={t('auditActions.member_suspended')} />}
        </View>
        <Text variant="heading">{getReasonLabel(report)}</Text>
        {report.details ? <Text>{report.details}</Text> : null}
        <Text variant="secondary" color="foreground-muted">
          {joinDetails([
            t('report.reportedBy', { name: getMemberName(report.reporter) }),
            formatRelativeTime(report.createdAt),
          ])}
        </Text>
      </View>
      <ListRow
        title={name}
        subtitle={t('report.memberSince', { date: formatMonthYear(reportedMember.createdAt) })}
        leading={<Avatar name={name} url={reportedMember.avatarUrl} />}
      />
    </ListGroup>
  );
}

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReports, type ReportFilter } from '@/api/moderation';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { PullToRefresh } from '@/components/PullToRefresh';

import { useModerationList } from './queries';
import { moderationKeys } from './queryKeys';
import { ReportRow } from './ReportRow';

export function ReportList({ filter }: { filter: ReportFilter }): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useModerationList(moderationKeys.reports(filter), (cursor) =>
    getReports(filter, cursor),
  );

  return (
    <GroupedList
      query={query}
      getKey={({ id }) => id}
      renderRow={(report) => <ReportRow report={report} />}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.message`)}
          refreshControl={<PullToRefresh refetch={query.refetch} />}
        />
      }
    />
  );
}

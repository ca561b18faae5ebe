import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryState } from '@/components/QueryState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';

import { useReport } from './queries';
import { ReportActions } from './ReportActions';
import { ReportSummary } from './ReportSummary';
import { SnapshotCard } from './SnapshotCard';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('report.title')} />}
      footer={query.data && <ReportActions report={query.data} />}
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} className="" />}>
        {(report) => (
          <>
            <ReportSummary report={report} />
            <SnapshotCard report={report} />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

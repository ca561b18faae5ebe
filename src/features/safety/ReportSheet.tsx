import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetState } from '@/components/Sheet';

import { ReportForm } from './ReportForm';
import type { ReportTarget } from './reportReasons';

interface ReportSheetProps extends SheetState {
  target: ReportTarget;
}

export function ReportSheet({ target, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`report.titles.${target.targetType}`)}
      description={t(target.targetType === 'message' ? 'report.messageNote' : 'report.note')}
    >
      <ReportForm target={target} onSent={onClose} />
    </Sheet>
  );
}

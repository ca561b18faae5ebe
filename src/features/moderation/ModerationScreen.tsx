import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';

import { AuditLog } from './AuditLog';
import { ReportList } from './ReportList';
import { SuspensionList } from './SuspensionList';

const SECTIONS = ['open', 'closed', 'suspended', 'log'] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open');

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <View className="px-4 pb-3 pt-1">
        <SegmentedControl
          label={t('title')}
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {(section === 'open' || section === 'closed') && (
        <ReportList key={section} filter={section} />
      )}
      {section === 'suspended' && <SuspensionList />}
      {section === 'log' && <AuditLog />}
    </Screen>
  );
}

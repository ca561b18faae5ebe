import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';

import { FavoriteList } from './FavoriteList';
import { SavedSearchList } from './SavedSearchList';

const SEGMENTS = ['favorites', 'searches'] as const;

export function SavedScreen(): ReactElement {
  const { t } = useTranslation('saved');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('favorites');

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <View className="px-4 pb-3 pt-1">
        <SegmentedControl
          label={t('title')}
          options={SEGMENTS.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'favorites' ? <FavoriteList /> : <SavedSearchList />}
    </Screen>
  );
}

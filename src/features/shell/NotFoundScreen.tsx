import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

import { useHomePathname } from './useHomePathname';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const homePathname = useHomePathname();

  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo(homePathname) }}
      />
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function UnavailableListing(): ReactElement {
  const { t } = useTranslation('listings');
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon={PackageOpen}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{ label: t('unavailable.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Banner } from '@/components/Banner';

import { usePushPermission } from './usePushPermission';

/** Says that the system will show no alerts. Renders nothing once the permission is granted. */
export function PushPermissionBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { status, requestPermission } = usePushPermission();
  if (status === undefined || status === 'granted') return null;

  const action =
    status === 'requestable'
      ? { label: t('permission.allow'), onPress: requestPermission }
      : { label: t('permission.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <View className={className}>
      <Banner icon={BellOff} message={t('permission.message')} action={action} />
    </View>
  );
}

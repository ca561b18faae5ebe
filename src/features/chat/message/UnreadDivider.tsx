import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row items-center gap-3 self-stretch pb-3 pt-1">
      <View className="h-px flex-1 bg-primary-text/30" />
      <Text variant="caption" weight="bold" color="primary-text">
        {t('history.unread')}
      </Text>
      <View className="h-px flex-1 bg-primary-text/30" />
    </View>
  );
}

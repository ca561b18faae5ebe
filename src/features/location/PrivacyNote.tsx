import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

/** States who can see the chosen point. */
export function PrivacyNote({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={ShieldCheck} size={16} color="primary-text" />
      <Text variant="secondary" color="foreground-muted" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

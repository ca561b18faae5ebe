import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/lib/useHasLargeText';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <View className={hasLargeText ? 'pt-1.5' : 'pt-0.5'}>
        <Icon icon={CircleAlert} size={hasLargeText ? 22 : 15} color="danger" />
      </View>
      <Text role="alert" variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

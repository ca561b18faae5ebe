import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} size={15} color="danger" />
      </View>
      <Text role="alert" variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

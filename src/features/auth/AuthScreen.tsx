import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a guest's form: a large heading that scrolls away with the fields. */
export function AuthScreen({ title, subtitle, footer, children }: AuthScreenProps): ReactElement {
  return (
    <FormScreen header={<ScreenHeader />} footer={footer}>
      <View className="gap-1 pb-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="foreground-muted">{subtitle}</Text>
      </View>
      {children}
    </FormScreen>
  );
}

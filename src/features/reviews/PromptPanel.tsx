import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface PromptPanelProps {
  title: string;
  message?: string;
  children?: ReactNode;
}

export function PromptPanel({ title, message, children }: PromptPanelProps): ReactElement {
  return (
    <Card testID="deal-prompt" aria-live="polite" className="mx-4 mb-2 mt-1 gap-2 p-3">
      <View>
        <Text role="heading" weight="bold" align="center" numberOfLines={3}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color="foreground-muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

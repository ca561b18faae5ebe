import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';

import { OperatorContact } from './OperatorContact';

interface DocumentScreenProps {
  title: string;
  introduction: string;
  sections: { icon: LucideIcon; title: string; body: string }[];
}

export function DocumentScreen({
  title,
  introduction,
  sections,
}: DocumentScreenProps): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <Text color="foreground-muted" className="px-1">
        {introduction}
      </Text>
      <ListGroup>
        {sections.map((section) => (
          <View key={section.title} className="flex-row gap-3 p-3.5">
            <IconTile icon={section.icon} />
            <View className="flex-1 gap-0.5">
              <Text role="heading" weight="bold">
                {section.title}
              </Text>
              <Text color="foreground-muted">{section.body}</Text>
            </View>
          </View>
        ))}
      </ListGroup>
      <OperatorContact />
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getLanguageDirection } from '@/lib/i18n';
import { getTextDirection } from '@/lib/text';

import { Text } from './Text';

interface ParagraphsProps {
  text: string;
  /** Not for text inside a button: on Android, selectable={isSelectable} text takes the touch. */
  isSelectable?: boolean;
}

/** A member's longer text. Each paragraph has the reading order and alignment of its own script. */
export function Paragraphs({ text, isSelectable }: ParagraphsProps): ReactElement {
  const layoutDirection = getLanguageDirection();
  const textDirection = getTextDirection(text) ?? layoutDirection;

  return (
    <View>
      {text.split('\n').map((paragraph, index) => {
        const direction = getTextDirection(paragraph) ?? textDirection;
        return (
          <Text key={index} selectable align={direction === layoutDirection ? 'start' : 'end'}>
            {/* A no-break space gives an empty line its height. */}
            {paragraph || '\u00A0'}
          </Text>
        );
      })}
    </View>
  );
}

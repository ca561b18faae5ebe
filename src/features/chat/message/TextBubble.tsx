import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { getLanguageDirection } from '@/lib/i18n';
import { getTextDirection } from '@/lib/text';

import { Bubble, type BubbleProps } from './Bubble';

interface TextBubbleProps extends BubbleProps {
  text: string;
}

/** The lines start on the side where the text's own language starts, in either layout. */
export function TextBubble({ text, ...bubbleProps }: TextBubbleProps): ReactElement {
  const isOwn = bubbleProps.status !== null;
  const direction = getTextDirection(text);
  const isAgainstLayout = direction !== null && direction !== getLanguageDirection();

  return (
    <Bubble {...bubbleProps} isFilled={isOwn}>
      <Text color={isOwn ? 'on-primary' : 'foreground'} align={isAgainstLayout ? 'end' : 'start'}>
        {text}
      </Text>
    </Bubble>
  );
}

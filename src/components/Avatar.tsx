import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
}

/** Shows the member's photo, or the first character of their name. */
export function Avatar({ name, url, size = 44 }: AvatarProps): ReactElement {
  const style = { width: size, height: size };
  if (url) return <Photo url={url} className="rounded-full" style={style} />;

  const [initial = ''] = Array.from(name.trim());
  return (
    <View aria-hidden className="justify-center rounded-full bg-primary-subtle" style={style}>
      <Text
        weight="bold"
        color="primary-text"
        align="center"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

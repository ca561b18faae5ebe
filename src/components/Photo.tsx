import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { resolveMediaUrl } from '@/api/mediaUrl';

const FADE_DURATION_MS = 180;

interface PhotoProps extends Pick<ViewProps, 'className' | 'style' | 'children'> {
  /** An API path or a local file URI. Without one, only the background is drawn. */
  url: string | null | undefined;
  /** The data URI that is shown until the photo has loaded. */
  placeholder?: string | null;
  headers?: Record<string, string>;
  /** The text alternative. A photo without one is decorative. */
  label?: string;
}

/** Fills the size that `className` gives it. Children are drawn over the photo. */
export function Photo({
  url,
  placeholder,
  headers,
  label = '',
  className,
  style,
  children,
}: PhotoProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View className={clsx('overflow-hidden bg-surface-muted', className)} style={style}>
      {url ? (
        <Image
          source={{ uri: resolveMediaUrl(url), headers }}
          recyclingKey={url}
          placeholder={placeholder ? { uri: placeholder } : undefined}
          placeholderContentFit="cover"
          cachePolicy="memory-disk"
          transition={isMotionReduced ? 0 : FADE_DURATION_MS}
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

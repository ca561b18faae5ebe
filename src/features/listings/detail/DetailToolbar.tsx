import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BackButton } from '@/components/BackButton';
import { OfflineBar } from '@/components/OfflineBar';
import { Text } from '@/components/Text';
import { useTheme } from '@/lib/theme';

interface DetailToolbarProps {
  title: string | undefined;
  /** Fades in the background and the title. Otherwise only the buttons float over the content. */
  isOpaque: boolean;
  /** The buttons opposite the back button. */
  children: ReactNode;
}

export function DetailToolbar({ title, isOpaque, children }: DetailToolbarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0) }));

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
      <StatusBarScrim height={insets.top * 1.5} />
      {/* Once opaque, it takes the touches that would reach the content hidden behind it. */}
      <Animated.View
        pointerEvents={isOpaque ? 'auto' : 'none'}
        style={[StyleSheet.absoluteFill, fadeStyle]}
      >
        <View className="flex-1 border-b border-border bg-background" />
      </Animated.View>
      <View pointerEvents="box-none" style={{ paddingTop: insets.top }}>
        <OfflineBar />
        <View pointerEvents="box-none" className="flex-row items-center gap-2.5 px-4 py-2">
          <BackButton />
          <Animated.View aria-hidden pointerEvents="none" style={[{ flex: 1 }, fadeStyle]}>
            {isOpaque && (
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            )}
          </Animated.View>
          {children}
        </View>
      </View>
    </View>
  );
}

/** Keeps the status bar readable on any photo. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.75} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

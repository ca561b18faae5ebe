import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Listing } from '@/api/listings';
import { BackButton } from '@/components/BackButton';
import { OfflineBar } from '@/components/OfflineBar';
import { useTheme } from '@/lib/theme';

import { PhotoCarousel } from './PhotoCarousel';

const MAX_PHOTO_HEIGHT_RATIO = 0.46;
/** The toolbar's height plus the overlap of the content on the photo. */
const TOOLBAR_CLEARANCE = 90;

interface DetailLayoutProps {
  photos: Listing['photos'];
  /** The buttons opposite the back button. */
  toolbar: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Photos run under the status bar; the toolbar gains a background once they have scrolled away. */
export function DetailLayout({
  photos,
  toolbar,
  footer,
  children,
}: DetailLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const photoHeight = Math.round(Math.min(width, height * MAX_PHOTO_HEIGHT_RATIO));
  const [isPastPhoto, setIsPastPhoto] = useState(false);
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: withTiming(isPastPhoto ? 1 : 0) }));

  return (
    <View className="flex-1 bg-background">
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
        <StatusBarScrim height={insets.top * 1.5} />
        <Animated.View
          pointerEvents="none"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, backgroundStyle]}
        />
        <View pointerEvents="box-none" style={{ paddingTop: insets.top }}>
          <OfflineBar />
          <View pointerEvents="box-none" className="flex-row justify-between px-4 py-2">
            <BackButton />
            <View className="flex-row gap-2.5">{toolbar}</View>
          </View>
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastPhoto(nativeEvent.contentOffset.y > photoHeight - insets.top - TOOLBAR_CLEARANCE)
        }
      >
        <PhotoCarousel photos={photos} height={photoHeight} />
        <View
          className="-mt-7 gap-3.5 rounded-t-sheet bg-background px-4 pt-4"
          style={{ paddingBottom: footer ? 20 : insets.bottom + 20 }}
        >
          {children}
        </View>
      </ScrollView>
      {footer}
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

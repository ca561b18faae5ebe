import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Listing } from '@/api/listings';

import { DetailToolbar } from './DetailToolbar';
import { PhotoCarousel } from './PhotoCarousel';

const MAX_PHOTO_HEIGHT_RATIO = 0.46;
/** The toolbar's height plus the overlap of the content on the photo. */
const TOOLBAR_CLEARANCE = 90;

interface DetailLayoutProps {
  title: string | undefined;
  photos: Listing['photos'];
  /** The buttons opposite the back button. */
  toolbar: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Photos run under the status bar; the toolbar becomes opaque once they have scrolled away. */
export function DetailLayout({
  title,
  photos,
  toolbar,
  footer,
  children,
}: DetailLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const photoHeight = Math.round(Math.min(width, height * MAX_PHOTO_HEIGHT_RATIO));
  const [isPastPhoto, setIsPastPhoto] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <DetailToolbar title={title} isOpaque={isPastPhoto}>
        {toolbar}
      </DetailToolbar>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastPhoto(nativeEvent.contentOffset.y > photoHeight - insets.top - TOOLBAR_CLEARANCE)
        }
      >
        <PhotoCarousel photos={photos} height={photoHeight} />
        <View
          className="-mt-7 gap-3 rounded-t-sheet bg-background px-4 pt-4"
          style={{ paddingBottom: footer ? 20 : insets.bottom + 20 }}
        >
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

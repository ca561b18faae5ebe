import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { resolveMediaUrl } from '@/api/mediaUrl';
import { useTheme } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ViewerPhoto {
  url: string;
  width: number;
  height: number;
  placeholder?: string;
}

interface PhotoViewerProps {
  photos: ViewerPhoto[];
  /** The photo to open with, or null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
  headers?: Record<string, string>;
}

/** Shows photos full screen: swipe to page, pinch or double-tap to zoom, swipe down to close. */
export function PhotoViewer({ initialIndex, ...props }: PhotoViewerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={initialIndex !== null}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      {initialIndex !== null && <PhotoGallery initialIndex={initialIndex} {...props} />}
    </Modal>
  );
}

function PhotoGallery({
  photos,
  initialIndex,
  onClose,
  headers,
}: PhotoViewerProps & { initialIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const total = photos.length;
  // Keeps the controls visible over a light photo.
  const controlStyle = { backgroundColor: `${colors.scrim}99` };

  const renderPhoto = (photo: ViewerPhoto, index: number): ReactElement => (
    <Image
      source={{ uri: resolveMediaUrl(photo.url), headers }}
      placeholder={photo.placeholder ? { uri: photo.placeholder } : undefined}
      placeholderContentFit="cover"
      allowDownscaling={false}
      accessible
      accessibilityLabel={t('photo.label', { position: index + 1, total })}
      style={fitContainer(photo.width / photo.height, windowSize)}
    />
  );

  // A Modal is a separate window on Android, so gestures need their own root.
  return (
    <GestureHandlerRootView style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
      <StatusBar style="light" />
      <Gallery
        data={photos}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        rtl={I18nManager.isRTL}
        tapOnEdgeToItem={false}
        onIndexChange={setActiveIndex}
        onSwipe={(direction) => direction === 'down' && onClose()}
      />
      <View
        className="absolute inset-x-0 flex-row items-center justify-between px-3"
        style={{ top: insets.top + 4 }}
      >
        <View className="rounded-full" style={controlStyle}>
          <IconButton
            icon={X}
            label={t('close')}
            variant="plain"
            color="on-scrim"
            onPress={onClose}
          />
        </View>
        {total > 1 && (
          <Text
            weight="semibold"
            color="on-scrim"
            className="overflow-hidden rounded-full px-3 py-1"
            style={controlStyle}
          >
            {t('photo.counter', { position: activeIndex + 1, total })}
          </Text>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/BackButton';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { playHaptic } from '@/lib/haptics';
import type { Coordinates } from '@/services/coordinates';
import type { MapViewport } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';

import { PlaceResults } from './PlaceResults';
import { PositionBanner } from './PositionBanner';
import type { useDevicePosition } from './useDevicePosition';

const MIN_SEARCH_LENGTH = 2;
const EDGE_MARGIN = 12;
const SEARCH_BAR_HEIGHT = 52;
/** Room for a pin that stands at the northern edge of the country view. */
const PIN_CLEARANCE = 48;

interface LocationMapProps {
  viewport: MapViewport;
  pin: Coordinates | undefined;
  radiusKm?: number;
  /** The member dragged the pin or tapped the map. The camera should stay. */
  onPinMove: (pin: Coordinates) => void;
  /** The member chose a search result or the device position. The camera should follow. */
  onPointSelect: (point: Coordinates) => void;
  devicePosition: ReturnType<typeof useDevicePosition>;
  onBack?: () => void;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** A full-screen map with place search, a draggable pin and a bottom panel. */
export function LocationMap({
  viewport,
  pin,
  radiusKm,
  onPinMove,
  onPointSelect,
  devicePosition,
  onBack,
  children,
}: LocationMapProps): ReactElement {
  const { t } = useTranslation('location');
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const [panelHeight, setPanelHeight] = useState(0);
  // Kept after the banner has gone, so that the map does not shift under a dropped pin.
  const [bannerHeight, setBannerHeight] = useState(0);
  const isSearching = searchText.trim().length >= MIN_SEARCH_LENGTH;
  const bannerClearance = bannerHeight > 0 ? bannerHeight + PIN_CLEARANCE : 0;
  const controlsHeight = insets.top + EDGE_MARGIN + SEARCH_BAR_HEIGHT + bannerClearance;

  function finishChoice(): void {
    setSearchText('');
    Keyboard.dismiss();
    devicePosition.reset();
    playHaptic('selection');
  }

  function selectPoint({ lat, lng }: Coordinates): void {
    finishChoice();
    onPointSelect({ lat, lng });
  }

  function movePin(point: Coordinates): void {
    finishChoice();
    onPinMove(point);
  }

  return (
    <View className="flex-1 bg-background">
      <MapView
        viewport={viewport}
        pin={pin}
        circle={pin && radiusKm ? { center: pin, radiusKm } : undefined}
        onPinChange={movePin}
        padding={{ top: controlsHeight, bottom: panelHeight }}
        accessibilityLabel={t('map.label')}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View
          pointerEvents="box-none"
          className="grow gap-2 px-4"
          style={{
            paddingTop: insets.top + EDGE_MARGIN,
            paddingBottom: EDGE_MARGIN + (isSearching ? insets.bottom : 0),
            flexShrink: isSearching ? 1 : 0,
          }}
        >
          <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
            {onBack && (
              <View className="rounded-full bg-surface shadow-lg">
                <BackButton onPress={onBack} />
              </View>
            )}
            <View className="flex-1 rounded-control bg-surface shadow-lg">
              <SearchField
                placeholder={t('search.placeholder')}
                value={searchText}
                onChangeText={setSearchText}
                maxFontSizeMultiplier={1.4}
              />
            </View>
          </View>
          {isSearching ? (
            <View className="shrink rounded-control border border-border bg-surface shadow-lg">
              <PlaceResults text={searchText.trim()} origin={pin} onSelect={selectPoint} />
            </View>
          ) : (
            <>
              {devicePosition.error && (
                <View
                  className="rounded-control bg-surface shadow-lg"
                  onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
                >
                  <PositionBanner error={devicePosition.error} />
                </View>
              )}
              <View className="mt-auto self-end rounded-full bg-surface shadow-lg">
                <IconButton
                  icon={LocateFixed}
                  label={t('map.usePosition')}
                  isBusy={devicePosition.isPending}
                  onPress={() => devicePosition.mutate(undefined, { onSuccess: selectPoint })}
                />
              </View>
            </>
          )}
        </View>
        {!isSearching && (
          <View
            className="shrink rounded-t-sheet border border-b-0 border-border bg-surface shadow-lg"
            onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-2.5 px-4 pt-4"
              contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, EDGE_MARGIN) }}
            >
              {children}
            </ScrollView>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

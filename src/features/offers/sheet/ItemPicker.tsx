import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
// React Native's own FlatList loses its gestures to the sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { playHaptic } from '@/lib/haptics';

import type { PickerItem } from './offerContext';
import { MAX_OFFERED_LISTINGS } from './offerFormSchema';

const TILE_WIDTH = 104;
/** A tile widens with the text size, up to where two of them still fit on the screen. */
const MAX_TILE_SCALE = 1.4;

// The list extends over the sheet's gutter, so that tiles scroll to the edge of the screen.
const listStyle = { marginHorizontal: -16 };
const contentContainerStyle = { paddingHorizontal: 16, gap: 8 };

interface ItemPickerProps {
  items: PickerItem[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onEndReached: () => void;
}

export function ItemPicker({
  items,
  selectedIds,
  onChange,
  onEndReached,
}: ItemPickerProps): ReactElement {
  const toggleItem = (itemId: string): void => {
    playHaptic('selection');
    const isSelected = selectedIds.includes(itemId);
    onChange(isSelected ? selectedIds.filter((id) => id !== itemId) : [...selectedIds, itemId]);
  };

  return (
    <FlatList
      horizontal
      data={items}
      extraData={selectedIds}
      style={listStyle}
      contentContainerStyle={contentContainerStyle}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      renderItem={({ item }) => {
        const isSelected = selectedIds.includes(item.id);
        return (
          <ItemTile
            item={item}
            isSelected={isSelected}
            isDisabled={!isSelected && selectedIds.length >= MAX_OFFERED_LISTINGS}
            onPress={() => toggleItem(item.id)}
          />
        );
      }}
    />
  );
}

export function ItemPickerSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-2 pb-40 pt-6">
      <Skeleton className="h-[104px] w-[104px] rounded-card" />
      <Skeleton className="h-[104px] w-[104px] rounded-card" />
      <Skeleton className="h-[104px] w-[104px] rounded-card" />
    </View>
  );
}

interface ItemTileProps {
  item: PickerItem;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ItemTile({ item, isSelected, isDisabled, onPress }: ItemTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="checkbox"
      aria-label={item.title}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={{ width: TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE) }}
      className={clsx('gap-1 active:opacity-70', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'rounded-card border-[3px] p-0.5',
          isSelected ? 'border-swap' : 'border-transparent',
        )}
      >
        <Photo
          url={item.photo?.thumbnailUrl}
          placeholder={item.photo?.placeholder}
          className="aspect-square items-end rounded-control p-1.5"
        >
          <View
            className={clsx(
              'h-6 w-6 items-center justify-center rounded-full border-2 border-on-scrim',
              isSelected ? 'bg-swap' : 'bg-scrim/30',
            )}
          >
            {isSelected && <Icon icon={Check} size={14} color="on-swap" />}
          </View>
        </Photo>
      </View>
      <Text variant="caption" weight="semibold" align="center" numberOfLines={2}>
        {item.title}
      </Text>
    </Pressable>
  );
}

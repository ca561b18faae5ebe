import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton, type BackIcon } from './BackButton';
import { Text } from './Text';

/** The header does not scroll away, so it leaves the height to the content. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
  backIcon?: BackIcon;
  onBack?: () => void;
}

/** The header of a pushed screen. Both sides grow equally, which centres the title. */
export function ScreenHeader({
  title,
  trailing,
  backIcon,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-11 flex-1 items-start">
        <BackButton icon={backIcon} onPress={onBack} />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
      ) : null}
      <View className="min-w-11 flex-1 items-end">{trailing}</View>
    </View>
  );
}

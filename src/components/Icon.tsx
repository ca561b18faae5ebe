import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { I18nManager, View } from 'react-native';

import { useTheme, type ColorToken } from '@/lib/theme';

const mirroredStyle = { transform: [{ scaleX: -1 }] };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  isFilled?: boolean;
  /** Flips a directional icon, such as an arrow, in a right-to-left layout. */
  isMirrored?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
  isFilled = false,
  isMirrored = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={isMirrored && I18nManager.isRTL ? mirroredStyle : undefined}>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}

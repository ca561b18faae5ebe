import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/lib/theme';
import { mark } from '@/lib/theme/mark';

interface BastaMarkProps {
  size?: number;
}

/** The mark on its white tile. It is not mirrored in Arabic. */
export function BastaMark({ size = 36 }: BastaMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 80 80">
      <Rect width={80} height={80} rx={22} fill={colors['on-brand']} />
      <G transform="translate(8 8)">
        <Path d={mark.outerAwning} fill={colors.brand} />
        <Path d={mark.centerAwning} fill={colors.swap} />
        <Path
          d={mark.arrows}
          fill="none"
          stroke={colors.brand}
          strokeWidth={mark.arrowStrokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}

import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

import { Icon } from './Icon';

const SIZE = 176;
const ORBIT_RADIUS = 80;

/** Points on the orbit. Each holds an icon tile, or a dot when there is no icon for it. */
const satellites = [
  { x: 17, y: 52, rotation: '-10deg', dotRadius: 5 },
  { x: 168, y: 84, rotation: '9deg', dotRadius: 7 },
  { x: 56, y: 161, rotation: '6deg', dotRadius: 4 },
];

const tones = {
  primary: { className: 'bg-primary-subtle', color: 'primary-text' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
} as const;

export interface OrbitIllustrationProps {
  icon: LucideIcon;
  /** Up to three icons that circle the main one. */
  orbitIcons?: readonly LucideIcon[];
  tone?: keyof typeof tones;
}

export function OrbitIllustration({
  icon,
  orbitIcons = [],
  tone = 'primary',
}: OrbitIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { className, color } = tones[tone];

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={ORBIT_RADIUS}
          fill="none"
          stroke={colors['border-strong']}
          strokeDasharray="3 4"
        />
        {satellites.slice(orbitIcons.length).map(({ x, y, dotRadius }) => (
          <Circle key={x} cx={x} cy={y} r={dotRadius} fill={colors[color]} />
        ))}
      </Svg>
      <View
        className={clsx('h-[104px] w-[104px] items-center justify-center rounded-full', className)}
      >
        <Icon icon={icon} size={42} color={color} />
      </View>
      {satellites.map(({ x, y, rotation }, index) => {
        const orbitIcon = orbitIcons[index];
        // Transforms are not mirrored, so the tiles stay on the points of the drawing.
        const transform = [
          { translateX: x - SIZE / 2 },
          { translateY: y - SIZE / 2 },
          { rotate: rotation },
        ];
        return (
          orbitIcon && (
            <View
              key={x}
              className="absolute h-11 w-11 items-center justify-center rounded-thumbnail border border-border bg-surface"
              style={{ transform }}
            >
              <Icon icon={orbitIcon} color="swap-text" />
            </View>
          )
        );
      })}
    </View>
  );
}

import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bike from 'lucide-react-native/icons/bike';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const WIDTH = 342;
const HEIGHT = 310;

const tones = {
  swap: { className: 'bg-swap-subtle', color: 'swap-text' },
  primary: { className: 'bg-primary-subtle', color: 'primary-text' },
} as const;

/** Two listing cards and the swap arrows, scaled down to the room that the screen's text leaves. */
export function SwapIllustration(): ReactElement {
  const { t } = useTranslation('auth');
  const [scale, setScale] = useState(0);

  return (
    <View
      aria-hidden
      className="min-h-32 flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / WIDTH, layout.height / HEIGHT, 1.15))
      }
    >
      <View className="absolute" style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}>
        <View className="absolute start-1 top-6" style={{ transform: [{ rotate: '-7deg' }] }}>
          <SampleCard icon={Armchair} tone="swap" title={t('welcome.chair')} kilometers={0.5} />
        </View>
        <View className="absolute bottom-6 end-1" style={{ transform: [{ rotate: '7deg' }] }}>
          <SampleCard icon={Bike} tone="primary" title={t('welcome.bike')} kilometers={1} />
        </View>
        <View className="m-auto rounded-full border-[5px] border-brand bg-swap p-3.5">
          <Icon icon={ArrowLeftRight} size={26} color="on-swap" />
        </View>
      </View>
    </View>
  );
}

interface SampleCardProps {
  icon: LucideIcon;
  tone: keyof typeof tones;
  title: string;
  kilometers: number;
}

function SampleCard({ icon, tone, title, kilometers }: SampleCardProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View className="w-[168px] rounded-card bg-surface p-2">
      <View
        className={clsx('h-36 items-center justify-center rounded-control', tones[tone].className)}
      >
        <Icon icon={icon} size={76} color={tones[tone].color} />
      </View>
      <View className="px-1.5 pb-1 pt-2">
        <Text weight="bold" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="caption" color="foreground-muted" allowFontScaling={false}>
          {t('welcome.distance', { kilometers })}
        </Text>
      </View>
    </View>
  );
}

import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bike from 'lucide-react-native/icons/bike';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ThemedView } from '@/lib/theme';

const WIDTH = 342;
const HEIGHT = 310;
const TILT_DEGREES = 7;
const CARD_SHADOW = '0 12px 28px rgba(0, 0, 0, 0.28)';

const tones = {
  swap: { className: 'bg-swap-subtle', color: 'swap-text' },
  primary: { className: 'bg-primary-subtle', color: 'primary-text' },
} as const;

/** Two listing cards and the swap arrows, scaled down to the room that the screen's text leaves. */
export function SwapIllustration(): ReactElement {
  const { t } = useTranslation('auth');
  const [scale, setScale] = useState(0);
  // Transforms are not mirrored, and the cards lean apart in both layouts.
  const tilt = I18nManager.isRTL ? -TILT_DEGREES : TILT_DEGREES;

  return (
    <ThemedView
      // The brand background is the same in both themes, and dark cards lack contrast on it.
      colorScheme="light"
      aria-hidden
      className="min-h-32 flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / WIDTH, layout.height / HEIGHT, 1.15))
      }
    >
      <View className="absolute" style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}>
        <View className="absolute start-1 top-6" style={{ transform: [{ rotate: `${-tilt}deg` }] }}>
          <SampleCard icon={Armchair} tone="swap" title={t('welcome.chair')} kilometers={0.5} />
        </View>
        <View className="absolute bottom-6 end-1" style={{ transform: [{ rotate: `${tilt}deg` }] }}>
          <SampleCard icon={Bike} tone="primary" title={t('welcome.bike')} kilometers={1} />
        </View>
        <View className="m-auto rounded-full border-[5px] border-brand bg-swap p-3.5">
          <Icon icon={ArrowLeftRight} size={26} color="on-swap" />
        </View>
      </View>
    </ThemedView>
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
    <View className="w-[168px] rounded-card bg-surface p-2" style={{ boxShadow: CARD_SHADOW }}>
      <View
        className={clsx('h-36 items-center justify-center rounded-control', tones[tone].className)}
      >
        <Icon icon={icon} size={84} strokeWidth={1.4} color={tones[tone].color} />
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

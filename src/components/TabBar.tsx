import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';

import type { ButtonAction } from './Button';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Tab {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

interface TabBarProps {
  tabs: Tab[];
  /** The raised button between the two halves of `tabs`. */
  centerAction: ButtonAction;
}

export function TabBar({ tabs, centerAction }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const centerIndex = Math.ceil(tabs.length / 2);
  return (
    <View
      className="flex-row items-end border-t border-border bg-surface px-1"
      style={{ paddingBottom: Math.max(insets.bottom - 6, 8) }}
    >
      <TabList tabs={tabs.slice(0, centerIndex)} />
      <CenterButton {...centerAction} />
      <TabList tabs={tabs.slice(centerIndex)} />
    </View>
  );
}

function TabList({ tabs }: Pick<TabBarProps, 'tabs'>): ReactElement {
  return (
    <View role="tablist" className="flex-row" style={{ flex: tabs.length }}>
      {tabs.map((tab) => (
        <TabButton key={tab.label} {...tab} />
      ))}
    </View>
  );
}

function TabButton({ label, icon, isSelected, badgeCount = 0, onPress }: Tab): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('labelWithCount', { label, count: badgeCount }) : label}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className="flex-1 items-center gap-0.5 pt-2.5 active:opacity-60"
    >
      <View>
        <Icon icon={icon} size={24} color={isSelected ? 'primary-text' : 'foreground-muted'} />
        <CountBadge count={badgeCount} className="absolute -top-1.5 start-3.5" />
      </View>
      <TabLabel label={label} isSelected={isSelected} />
    </Pressable>
  );
}

function CenterButton({ label, onPress }: ButtonAction): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-mt-5 flex-1 items-center gap-0.5 active:opacity-80"
    >
      <View
        className="h-[52px] w-[52px] items-center justify-center rounded-[18px] bg-primary"
        style={{ boxShadow: `0 6px 14px ${colors.brand}47` }}
      >
        <Icon icon={Plus} size={26} color="on-primary" />
      </View>
      <TabLabel label={label} isSelected={false} />
    </Pressable>
  );
}

function TabLabel({ label, isSelected }: Pick<Tab, 'label' | 'isSelected'>): ReactElement {
  return (
    <Text
      variant="tab"
      weight={isSelected ? 'bold' : 'semibold'}
      color={isSelected ? 'primary-text' : 'foreground-muted'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.25}
    >
      {label}
    </Text>
  );
}

import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import { useMatches } from './useMatches';

interface SwapMatchesBannerProps {
  /** Limits the matches to one own listing. */
  listingId?: string;
  className?: string;
}

/** Counts the mutual matches, or the others if there are none. Hidden without matches. */
export function SwapMatchesBanner({
  listingId,
  className,
}: SwapMatchesBannerProps): ReactElement | null {
  const { t } = useTranslation('matches');
  const router = useRouter();
  const { data: matches = [] } = useMatches(listingId);
  if (matches.length === 0) return null;

  const mutualCount = matches.filter((match) => match.isMutual).length;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate({ pathname: '/matches', params: { listingId } })}
      className={clsx(
        'flex-row items-center gap-3 rounded-card bg-swap-subtle px-3.5 py-3 active:opacity-70',
        className,
      )}
    >
      <IconTile icon={ArrowLeftRight} tone="swap" />
      <View className="flex-1">
        <Text weight="bold">{t('banner.title', { count: mutualCount || matches.length })}</Text>
        <Text variant="secondary" color="swap-text">
          {t(mutualCount > 0 ? 'banner.mutual' : 'banner.oneWay')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="swap-text" isMirrored />
    </Pressable>
  );
}

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SwapMatch } from '@/api/matches';
import { Text } from '@/components/Text';

import { MatchCard } from './MatchCard';

const contentContainerStyle = { paddingHorizontal: 16, paddingBottom: 40 };
// New matches are added at the top, where they must be seen instead of scrolled past.
const maintainVisibleContentPosition = { disabled: true };

function getMatchKey({ ownListing, otherListing }: SwapMatch): string {
  return `${ownListing.id}:${otherListing.id}`;
}

interface MatchListProps extends Pick<FlashListProps<SwapMatch>, 'refreshControl'> {
  /** Mutual matches come first. */
  matches: SwapMatch[];
  onOffer: (match: SwapMatch) => void;
}

export function MatchList({ matches, onOffer, refreshControl }: MatchListProps): ReactElement {
  return (
    <FlashList
      data={matches}
      keyExtractor={getMatchKey}
      contentContainerStyle={contentContainerStyle}
      maintainVisibleContentPosition={maintainVisibleContentPosition}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <View className="gap-3 pb-3">
          {item.isMutual !== matches[index - 1]?.isMutual && (
            <SectionHeader isMutual={item.isMutual} />
          )}
          <MatchCard match={item} onOffer={onOffer} />
        </View>
      )}
    />
  );
}

function SectionHeader({ isMutual }: { isMutual: boolean }): ReactElement {
  const { t } = useTranslation('matches');
  if (isMutual) return <Text color="foreground-muted">{t('mutualIntro')}</Text>;
  return (
    <View className="gap-0.5 pt-2">
      <Text role="heading" variant="heading">
        {t('oneWayTitle')}
      </Text>
      <Text color="foreground-muted">{t('oneWayIntro')}</Text>
    </View>
  );
}

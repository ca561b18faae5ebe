import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ListingSummary } from '@/api/listings';
import type { SwapMatch } from '@/api/matches';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwapPair, type SwapSide } from '@/components/SwapPair';
import { Text } from '@/components/Text';
import { useOpenListing } from '@/features/listings/useOpenListing';
import { formatDistance, joinDetails } from '@/lib/format';

interface MatchCardProps {
  match: SwapMatch;
  onOffer: (match: SwapMatch) => void;
}

export function MatchCard({ match, onOffer }: MatchCardProps): ReactElement {
  const { t } = useTranslation('matches');
  const router = useRouter();
  const openListing = useOpenListing();
  const { ownListing, otherListing, otherMember } = match;

  const buildSide = (listing: ListingSummary): SwapSide => ({
    photos: [listing.photo],
    title: listing.title,
    links: [{ label: listing.title, onPress: () => openListing(listing) }],
  });

  return (
    <Card className="gap-2.5 p-3">
      <SwapPair give={buildSide(ownListing)} get={buildSide(otherListing)} />
      <Pressable
        role="button"
        onPress={() => router.push(`/members/${otherMember.id}`)}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-70"
      >
        <Avatar name={otherMember.displayName} url={otherMember.avatarUrl} size={36} />
        <View className="flex-1">
          <Text variant="secondary" weight="bold">
            {joinDetails([
              otherMember.displayName,
              otherListing.distanceKm !== null && formatDistance(otherListing.distanceKm),
            ])}
          </Text>
          <Text variant="caption" color="foreground-muted" numberOfLines={3}>
            {t('theirWants', { wants: match.otherWants })}
          </Text>
          <Text variant="caption" color="foreground-muted" numberOfLines={2}>
            {t('yourWants', { wants: match.matchedWants })}
          </Text>
        </View>
      </Pressable>
      <Button
        variant={match.isMutual ? 'swap' : 'secondary'}
        size="small"
        icon={ArrowLeftRight}
        label={t('offer')}
        onPress={() => onOffer(match)}
      />
    </Card>
  );
}

import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ListingSummary } from '@/api/listings';
import type { SwapMatch } from '@/api/matches';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SwapPair, type SwapSide } from '@/components/SwapPair';
import { Text } from '@/components/Text';
import { useOpenListing } from '@/features/listings/useOpenListing';
import { formatDistance } from '@/lib/format';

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
      <Pressable
        role="button"
        onPress={() => router.navigate(`/members/${otherMember.id}`)}
        className="-my-1 min-h-11 flex-row items-center gap-2.5 active:opacity-70"
      >
        <Avatar name={otherMember.displayName} url={otherMember.avatarUrl} size={32} />
        <Text weight="bold" numberOfLines={1} className="flex-1">
          {otherMember.displayName}
        </Text>
        {otherListing.distanceKm !== null && (
          <Badge label={formatDistance(otherListing.distanceKm)} icon={MapPin} />
        )}
      </Pressable>
      <SwapPair give={buildSide(ownListing)} get={buildSide(otherListing)} />
      <View className="gap-1 border-t border-border pt-2.5">
        <WantsLine text={t('yourWants', { wants: match.matchedWants })} isMatched />
        <WantsLine text={t('theirWants', { wants: match.otherWants })} isMatched={match.isMutual} />
      </View>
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

function WantsLine({ text, isMatched }: { text: string; isMatched: boolean }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon
        icon={isMatched ? CircleCheck : CircleDashed}
        size={16}
        color={isMatched ? 'primary-text' : 'foreground-muted'}
      />
      <Text variant="secondary" color="foreground-muted" numberOfLines={3} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

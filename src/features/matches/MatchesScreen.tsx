import { useLocalSearchParams, useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { SwapMatch } from '@/api/matches';
import { EmptyState } from '@/components/EmptyState';
import { PullToRefresh } from '@/components/PullToRefresh';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { GOODS_ICONS } from '@/features/listings/categories';
import { UnavailableListing } from '@/features/listings/detail/UnavailableListing';
import { OfferSheet } from '@/features/offers/OfferSheet';

import { MatchList } from './MatchList';
import { MatchListSkeleton } from './MatchListSkeleton';
import { useMatches } from './useMatches';

export function MatchesScreen(): ReactElement {
  const { t } = useTranslation(['matches', 'listings']);
  const router = useRouter();
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  const query = useMatches(listingId);
  // The match outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [offer, setOffer] = useState<{ match: SwapMatch; isOpen: boolean }>();

  if (hasErrorCode(query.error, 'listing_unavailable')) return <UnavailableListing />;

  const refreshControl = <PullToRefresh refetch={query.refetch} />;
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryState
        query={query}
        skeleton={<MatchListSkeleton />}
        isEmpty={(matches) => matches.length === 0}
        empty={
          <EmptyState
            icon={ArrowLeftRight}
            orbitIcons={GOODS_ICONS}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('listings:postItem'),
              onPress: () => router.navigate('/listings/new'),
            }}
            refreshControl={refreshControl}
          />
        }
      >
        {(matches) => (
          <MatchList
            matches={matches}
            refreshControl={refreshControl}
            onOffer={(match) => setOffer({ match, isOpen: true })}
          />
        )}
      </QueryState>
      {offer && (
        <OfferSheet
          key={offer.match.otherListing.id}
          isOpen={offer.isOpen}
          onClose={() => setOffer({ ...offer, isOpen: false })}
          listingId={offer.match.otherListing.id}
          initialItems={[offer.match.ownListing]}
        />
      )}
    </Screen>
  );
}

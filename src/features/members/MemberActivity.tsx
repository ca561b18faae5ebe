import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberProfile, Review } from '@/api/members';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PagedList } from '@/components/PagedList';
import { PullToRefresh } from '@/components/PullToRefresh';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl } from '@/components/SegmentedControl';
import {
  groupIntoPairs,
  ListingGridRow,
  type ListingPair,
} from '@/features/listings/ListingGridRow';
import { ListingGridSkeleton } from '@/features/listings/ListingGridSkeleton';

import { MemberCard } from './MemberCard';
import { useMemberListings, useMemberReviews } from './queries';
import { ReviewRow } from './ReviewRow';

const SECTIONS = ['listings', 'reviews'] as const;
const emptyIcons = { listings: Store, reviews: Star };
const skeletons = { listings: <ListingGridSkeleton />, reviews: <ListSkeleton rowCount={3} /> };

interface MemberActivityProps {
  profile: MemberProfile;
  refetchProfile: () => Promise<unknown>;
}

/** One list for both sections, so that the header keeps its position when the section changes. */
export function MemberActivity({ profile, refetchProfile }: MemberActivityProps): ReactElement {
  const { t } = useTranslation('members');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('listings');
  const listingsQuery = useMemberListings(profile.id);
  const reviewsQuery = useMemberReviews(profile.id);

  const query = section === 'listings' ? listingsQuery : reviewsQuery;
  const rows =
    section === 'listings' ? groupIntoPairs(listingsQuery.data ?? []) : (reviewsQuery.data ?? []);

  const refetchScreen = (): Promise<{ error: unknown }> => {
    void refetchProfile();
    return query.refetch();
  };

  return (
    <PagedList<ListingPair | Review>
      query={query}
      data={rows}
      keyExtractor={(row) => ('first' in row ? row.first.id : row.id)}
      getItemType={() => section}
      renderItem={({ item }) =>
        'first' in item ? <ListingGridRow {...item} /> : <ReviewRow review={item} />
      }
      refreshControl={<PullToRefresh refetch={refetchScreen} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <MemberCard profile={profile} />
          <SegmentedControl
            label={t('section')}
            options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        </View>
      }
      ListEmptyComponent={
        // The states have gutters of their own.
        <View className="-mx-4">
          <QueryState<unknown> query={query} skeleton={skeletons[section]}>
            {() => (
              <EmptyState
                icon={emptyIcons[section]}
                title={t(`empty.${section}.title`)}
                message={t(`empty.${section}.message`)}
              />
            )}
          </QueryState>
        </View>
      }
    />
  );
}

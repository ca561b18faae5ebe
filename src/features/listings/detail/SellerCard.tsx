import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/listings';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatMonthYear } from '@/lib/dates';
import { formatRating, joinDetails } from '@/lib/format';

interface SellerCardProps {
  seller: Listing['owner'];
}

export function SellerCard({ seller }: SellerCardProps): ReactElement {
  const { t } = useTranslation(['listings', 'common']);
  const router = useRouter();
  const name = seller.isDeleted ? t('common:deletedMember') : seller.displayName;
  const details = joinDetails([
    seller.ratingAverage !== null && formatRating(seller.ratingAverage, seller.ratingCount),
    t('detail.memberSince', { date: formatMonthYear(seller.createdAt) }),
  ]);

  return (
    <Card className="py-0.5">
      <ListRow
        title={name}
        subtitle={seller.isDeleted ? undefined : details}
        leading={<Avatar name={name} url={seller.avatarUrl} />}
        onPress={seller.isDeleted ? undefined : () => router.navigate(`/members/${seller.id}`)}
      />
    </Card>
  );
}

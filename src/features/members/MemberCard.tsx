import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberProfile } from '@/api/members';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatMonthYear } from '@/lib/dates';
import { formatNumber } from '@/lib/format';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

interface MemberCardProps {
  profile: MemberProfile;
}

export function MemberCard({ profile }: MemberCardProps): ReactElement {
  const { t } = useTranslation('members');
  const { displayName, ratingAverage } = profile;
  return (
    <Card>
      <View className="items-center px-4 pb-3.5 pt-4">
        <Avatar name={displayName} url={profile.avatarUrl} size={80} />
        <Text role="heading" variant="title" align="center" className="pt-2">
          {displayName}
        </Text>
        <Text variant="secondary" color="foreground-muted" align="center">
          {t('memberSince', { date: formatMonthYear(profile.createdAt) })}
        </Text>
      </View>
      <View className="flex-row border-t border-border py-3">
        <Statistic
          value={ratingAverage ? `★ ${formatNumber(ratingAverage, ONE_DECIMAL)}` : t('unrated')}
          label={ratingAverage ? t('reviewCount', { count: profile.ratingCount }) : t('noRating')}
        />
        <View className="w-px bg-border" />
        <Statistic value={formatNumber(profile.completedDealCount)} label={t('completedDeals')} />
        <View className="w-px bg-border" />
        <Statistic value={formatNumber(profile.activeListingCount)} label={t('activeListings')} />
      </View>
    </Card>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="flex-1 px-1.5">
      <Text variant="heading" align="center">
        {value}
      </Text>
      <Text variant="caption" color="foreground-muted" align="center">
        {label}
      </Text>
    </View>
  );
}

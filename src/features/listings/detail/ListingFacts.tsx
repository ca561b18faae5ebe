import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing } from '@/api/listings';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { categoryIcons } from '../categories';

interface ListingFactsProps {
  listing: Pick<Listing, 'category' | 'condition'>;
}

export function ListingFacts({ listing }: ListingFactsProps): ReactElement {
  const { t } = useTranslation('listings');
  const { category, condition } = listing;
  return (
    <Card className="flex-row py-2.5">
      <Fact icon={Sparkles} label={t('detail.condition')} value={t(`conditions.${condition}`)} />
      <View className="w-px bg-border" />
      <Fact
        icon={categoryIcons[category]}
        label={t('detail.category')}
        value={t(`categories.${category}`)}
      />
    </Card>
  );
}

interface FactProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

function Fact({ icon, label, value }: FactProps): ReactElement {
  return (
    <View accessible className="flex-1 flex-row items-center gap-3 pe-1 ps-4">
      <Icon icon={icon} size={19} color="primary-text" />
      <View className="flex-1">
        <Text variant="caption" color="foreground-muted">
          {label}
        </Text>
        <Text weight="semibold">{value}</Text>
      </View>
    </View>
  );
}

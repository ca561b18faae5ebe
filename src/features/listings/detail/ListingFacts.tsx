import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing } from '@/api/listings';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/lib/useHasLargeText';

import { categoryIcons } from '../categories';

interface ListingFactsProps {
  listing: Pick<Listing, 'category' | 'condition'>;
}

export function ListingFacts({ listing }: ListingFactsProps): ReactElement {
  const { t } = useTranslation('listings');
  const { category, condition } = listing;
  const isStacked = useHasLargeText();
  const factClasses = isStacked ? undefined : 'flex-1';
  return (
    <Card className={isStacked ? 'gap-2.5 py-2.5' : 'flex-row py-2.5'}>
      <Fact
        className={factClasses}
        icon={Sparkles}
        label={t('detail.condition')}
        value={t(`conditions.${condition}`)}
      />
      <View className={isStacked ? 'h-px bg-border' : 'w-px bg-border'} />
      <Fact
        className={factClasses}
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
  className: string | undefined;
}

function Fact({ icon, label, value, className }: FactProps): ReactElement {
  return (
    <View accessible className={clsx('flex-row items-center gap-3 pe-1 ps-4', className)}>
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

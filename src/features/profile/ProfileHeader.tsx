import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/session/useAccount';
import { formatMonthYear } from '@/lib/dates';
import { formatRating, joinDetails } from '@/lib/format';

/** A longer name is set smaller, so that it is shown whole. */
const MAX_TITLE_NAME_LENGTH = 14;

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation('profile');
  const { id, displayName, avatarUrl, ratingAverage, ratingCount, createdAt } = useAccount();
  const details = joinDetails([
    ratingAverage !== null && formatRating(ratingAverage, ratingCount),
    t('joined', { date: formatMonthYear(createdAt) }),
  ]);

  return (
    <View className="flex-row items-center gap-3 pt-2">
      <Pressable
        role="button"
        accessibilityHint={t('openPublicProfile')}
        onPress={() => router.navigate(`/members/${id}`)}
        className="flex-1 flex-row items-center gap-3.5 active:opacity-70"
      >
        <Avatar name={displayName} url={avatarUrl} size={60} />
        <View className="flex-1">
          <Text variant={displayName.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}>
            {displayName}
          </Text>
          <Text variant="secondary" color="foreground-muted">
            {details}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Pencil}
        label={t('edit.title')}
        onPress={() => router.navigate('/edit-profile')}
      />
    </View>
  );
}

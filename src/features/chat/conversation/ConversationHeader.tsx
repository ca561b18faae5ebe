import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Conversation } from '@/api/conversations';
import { ActionSheet } from '@/components/ActionSheet';
import { Avatar } from '@/components/Avatar';
import { BackButton } from '@/components/BackButton';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useSafetyActions } from '@/features/safety/useSafetyActions';

import { getMemberName } from '../memberName';
import { HeaderSubtitle } from './HeaderSubtitle';

interface ConversationHeaderProps {
  conversation: Conversation;
}

export function ConversationHeader({ conversation }: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const router = useRouter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { listing, otherMember } = conversation;
  const name = getMemberName(otherMember);
  const hasProfile = !otherMember.isDeleted && !conversation.isBlockedByViewer;
  const safety = useSafetyActions({ member: otherMember });
  const openProfile = (): void => router.navigate(`/members/${otherMember.id}`);
  const openListing = (): void => router.navigate(`/listings/${listing.id}`);
  const actions = [
    { label: t('actions.viewListing'), icon: Tag, onPress: openListing },
    ...(hasProfile ? [{ label: t('actions.viewProfile'), icon: User, onPress: openProfile }] : []),
    ...(otherMember.isDeleted ? [] : safety.actions),
  ];

  return (
    <View className="flex-row items-center px-1.5 py-1">
      <BackButton variant="plain" />
      <Pressable
        role="button"
        accessibilityHint={t('actions.viewProfile')}
        disabled={!hasProfile}
        onPress={openProfile}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Avatar name={name} url={otherMember.avatarUrl} size={40} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <HeaderSubtitle conversation={conversation} />
        </View>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={t('common:more')}
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={actions}
      />
      {safety.sheets}
    </View>
  );
}

import { router, useScrollToTop } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { PushPermissionBanner } from '@/features/notifications/PushPermissionBanner';
import { AppearanceSettings } from '@/features/preferences/AppearanceSettings';
import { NotificationSettings } from '@/features/preferences/NotificationSettings';
import { useFavoriteCount } from '@/features/saved/favoriteQueries';
import { useAccount } from '@/features/session/useAccount';
import { formatDistance, formatNumber, joinDetails } from '@/lib/format';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileHeader } from './ProfileHeader';
import { SignOutSheet } from './SignOutSheet';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'legal']);
  const { homeLabel, radiusKm, isModerator } = useAccount();
  const favoriteCount = useFavoriteCount();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <ScrollScreen ref={scrollRef}>
      <ProfileHeader />
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={t('location')}
          subtitle={joinDetails([homeLabel, formatDistance(radiusKm)])}
          onPress={() => router.navigate('/set-location')}
        />
        <ListRow
          icon={Heart}
          title={t('saved')}
          value={favoriteCount > 0 ? formatNumber(favoriteCount) : undefined}
          onPress={() => router.navigate('/saved')}
        />
        {isModerator && (
          <ListRow
            icon={Flag}
            title={t('moderation')}
            onPress={() => router.navigate('/moderation')}
          />
        )}
      </ListGroup>
      <AppearanceSettings />
      <NotificationSettings />
      <PushPermissionBanner />
      <ListGroup title={t('account')}>
        <ListRow
          icon={Ban}
          title={t('blockedMembers')}
          onPress={() => router.navigate('/blocked')}
        />
        <ListRow
          icon={KeyRound}
          title={t('changePassword.title')}
          onPress={() => router.navigate('/change-password')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={BookOpen}
          title={t('legal:rules.title')}
          onPress={() => router.navigate('/rules')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('legal:privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon={Info}
          title={t('legal:about.title')}
          onPress={() => router.navigate('/about')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t('signOut.action')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          title={t('deleteAccount.action')}
          trailing={null}
          isDestructive
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListGroup>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={() => setOpenSheet(null)} />
      <DeleteAccountSheet
        isOpen={openSheet === 'deleteAccount'}
        onClose={() => setOpenSheet(null)}
      />
    </ScrollScreen>
  );
}

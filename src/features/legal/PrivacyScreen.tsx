import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentScreen } from './DocumentScreen';

const SECTIONS = [
  { name: 'stored', icon: Database },
  { name: 'visible', icon: Eye },
  { name: 'location', icon: MapPin },
  { name: 'chats', icon: MessageCircle },
  { name: 'services', icon: Server },
  { name: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <DocumentScreen
      title={t('privacy.title')}
      introduction={t('privacy.introduction')}
      sections={SECTIONS.map(({ name, icon }) => ({
        icon,
        title: t(`privacy.${name}.title`),
        body: t(`privacy.${name}.body`),
      }))}
    />
  );
}

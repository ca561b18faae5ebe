import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentScreen } from './DocumentScreen';

const SECTIONS = [
  { name: 'honesty', icon: BadgeCheck },
  { name: 'prohibited', icon: Ban },
  { name: 'respect', icon: Heart },
  { name: 'deals', icon: Handshake },
  { name: 'safety', icon: ShieldCheck },
  { name: 'reports', icon: Flag },
] as const;

export function RulesScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <DocumentScreen
      title={t('rules.title')}
      introduction={t('rules.introduction')}
      sections={SECTIONS.map(({ name, icon }) => ({
        icon,
        title: t(`rules.${name}.title`),
        body: t(`rules.${name}.body`),
      }))}
    />
  );
}

import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { BastaMark } from '@/components/BastaMark';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toastStore';

import { OperatorContact } from './OperatorContact';

const CREDITS = [
  { name: 'places', url: 'https://www.geonames.org/about.html' },
  { name: 'countries', url: 'https://cldr.unicode.org' },
  { name: 'maps', url: 'https://maps.google.com/help/terms_maps' },
  { name: 'icons', url: 'https://lucide.dev/license' },
  { name: 'fonts', url: 'https://openfontlicense.org' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['legal', 'common']);

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('about.linkFailed'), 'error'));
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('about.title')} />}>
      <View className="items-center gap-1 px-4 py-3">
        <BastaMark size={72} />
        <Text variant="title" align="center" className="pt-2">
          {t('common:appName')}
        </Text>
        <Text variant="secondary" color="foreground-muted" align="center">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
        <Text color="foreground-muted" align="center" className="pt-2">
          {t('about.description')}
        </Text>
      </View>
      <OperatorContact />
      <ListGroup title={t('about.creditsTitle')}>
        {CREDITS.map(({ name, url }) => (
          <ListRow
            key={name}
            role="link"
            title={t(`about.credits.${name}.title`)}
            subtitle={t(`about.credits.${name}.source`)}
            trailing={<Icon icon={ExternalLink} size={17} color="foreground-muted" isMirrored />}
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

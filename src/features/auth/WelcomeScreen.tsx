import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BastaMark } from '@/components/BastaMark';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { LanguageToggle } from '@/features/preferences/LanguageToggle';
import { useHasLargeText } from '@/lib/useHasLargeText';

import { SwapIllustration } from './SwapIllustration';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasLargeText = useHasLargeText();

  return (
    <View
      className="flex-1 bg-brand"
      style={{ paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 12) }}
    >
      {isFocused && <StatusBar style="light" />}
      <View className="flex-row items-center gap-2.5 px-6 py-2">
        <BastaMark />
        <Text variant="title" color="on-brand" numberOfLines={1} className="flex-1">
          {t('common:appName')}
        </Text>
        <LanguageToggle />
      </View>
      <ScrollView
        contentContainerClassName="grow justify-end px-6 pb-6"
        alwaysBounceVertical={false}
      >
        {!hasLargeText && <SwapIllustration />}
        <View className="gap-3">
          <Text role="heading" variant="display" color="on-brand">
            {t('welcome.title')}
          </Text>
          <Text color="on-brand-muted">{t('welcome.subtitle')}</Text>
        </View>
      </ScrollView>
      <View className="gap-2.5 px-6 py-2">
        <Button
          label={t('register.submit')}
          variant="inverse"
          onPress={() => router.navigate('/register')}
        />
        <Button
          label={t('signIn.submit')}
          variant="inverseOutline"
          onPress={() => router.navigate('/sign-in')}
        />
      </View>
    </View>
  );
}

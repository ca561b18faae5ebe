import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';

const DOCUMENTS = ['rules', 'privacy'] as const;

/** The links stand below the sentence, where each has a full-size touch target. */
export function ConsentNotice(): ReactElement {
  const { t } = useTranslation(['auth', 'legal']);
  return (
    <View className="-mb-4 mt-auto pt-2">
      <Text variant="secondary" color="foreground-muted" align="center">
        {t('register.consent')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {DOCUMENTS.map((name) => (
          <Pressable
            key={name}
            role="link"
            onPress={() => router.navigate(`/${name}`)}
            className="min-h-11 justify-center px-3 active:opacity-60"
          >
            <Text variant="secondary" weight="bold" color="primary-text">
              {t(`legal:${name}.title`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

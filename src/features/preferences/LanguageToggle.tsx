import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { LANGUAGE_NAMES } from './languageNames';
import { updatePreferences, usePreferencesStore } from './preferencesStore';

/** Switches to the other language. It is drawn for the brand-colored background. */
export function LanguageToggle(): ReactElement {
  const otherLanguage = usePreferencesStore((state) => (state.language === 'ar' ? 'en' : 'ar'));
  return (
    <Pressable
      role="button"
      accessibilityLanguage={otherLanguage}
      onPress={() => updatePreferences({ language: otherLanguage })}
      className="min-h-11 flex-row items-center gap-2 rounded-full bg-on-brand/10 px-4 active:opacity-70"
    >
      <Icon icon={Languages} size={17} color="on-brand" />
      <Text weight="semibold" color="on-brand">
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Pressable>
  );
}

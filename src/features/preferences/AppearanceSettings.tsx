import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';

import { LANGUAGE_NAMES } from './languageNames';
import { updatePreferences, usePreferencesStore } from './preferencesStore';

const LANGUAGES = ['en', 'ar'] as const;
const THEMES = ['light', 'dark', 'system'] as const;

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('profile');
  const language = usePreferencesStore((state) => state.language);
  const theme = usePreferencesStore((state) => state.theme);

  return (
    <Card className="gap-3 p-3.5">
      <Field label={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
      </Field>
      <Field label={t('theme')}>
        <SegmentedControl
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
      </Field>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorToken } from '@/lib/theme';

interface SpinnerProps {
  color?: ColorToken;
}

export function Spinner({ color = 'primary-text' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}

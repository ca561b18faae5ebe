import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { usePreferencesStore } from '@/features/preferences/preferencesStore';
import { useServices } from '@/services/ServicesContext';

import { AppProviders } from './AppProviders';

/** Replaces the root layout, providers included, after an error in rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { crashReporter } = useServices();
  const theme = usePreferencesStore((state) => state.theme);

  useEffect(() => {
    crashReporter.recordError(error);
    hideSplashScreen();
  }, [crashReporter, error]);

  return (
    <AppProviders theme={theme}>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('common:retry'), onPress: () => void retry() }}
        />
      </Screen>
    </AppProviders>
  );
}

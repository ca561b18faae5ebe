import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';

import { Banner } from './Banner';
import { getErrorIcon } from './errorIcon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

/** Shows the cause of a failed call inside a form or list. Renders nothing without an error. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);

  if (message === null) return null;
  return (
    <Banner
      tone="danger"
      icon={getErrorIcon(error)}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';

import { EmptyState } from './EmptyState';
import { getErrorIcon } from './errorIcon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={getErrorIcon(error)}
      tone="danger"
      title={t('loadFailed')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

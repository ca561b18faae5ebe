import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { fetchOperatorContact } from '@/api/account';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/toastStore';

import { legalKeys } from './queryKeys';

/** A row that starts an e-mail to the people who run the server. */
export function OperatorContact(): ReactElement {
  const { t } = useTranslation('legal');
  const { data, error, refetch } = useQuery({
    queryKey: legalKeys.operatorContact,
    queryFn: fetchOperatorContact,
    // Offline, the query fails with a message and a retry instead of pausing behind a spinner.
    networkMode: 'always',
  });

  function openMailApp(email: string): void {
    Linking.openURL(`mailto:${email}`).catch(() => {
      showToast(t('contact.noMailApp', { email }), 'error');
    });
  }

  if (!data && error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  return (
    <ListGroup>
      <ListRow
        icon={Mail}
        title={t('contact.title')}
        subtitle={data?.email}
        trailing={data ? undefined : <Spinner />}
        onPress={data && (() => openMailApp(data.email))}
      />
    </ListGroup>
  );
}

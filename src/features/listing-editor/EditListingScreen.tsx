import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useListing } from '@/features/listings/queries';
import { useAccount } from '@/features/session/useAccount';

import { EditListingForm } from './EditListingForm';
import { EditorSkeleton } from './EditorSkeleton';

export function EditListingScreen(): ReactElement {
  const { t } = useTranslation('editor');
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useListing(id);

  if (query.data?.ownerId === account.id) return <EditListingForm listing={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('edit.title')} backIcon="close" />}>
      <QueryState query={query} skeleton={<EditorSkeleton />}>
        {() => <Redirect href={`/listings/${id}`} />}
      </QueryState>
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingView } from '@/components/LoadingView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getHomePoint } from '@/features/location/homePoint';
import { useAccount } from '@/features/session/useAccount';

import { useDraftStore } from './draftStore';
import { EditorSkeleton } from './EditorSkeleton';
import { NewListingForm } from './NewListingForm';

export function NewListingScreen(): ReactElement {
  const { t } = useTranslation('editor');
  const account = useAccount();
  const home = getHomePoint(account);
  const isDraftLoaded = useDraftStore((state) => state.isLoaded);
  const [discardCount, setDiscardCount] = useState(0);

  if (!home || !isDraftLoaded) {
    return (
      <Screen header={<ScreenHeader title={t('create.title')} backIcon="close" />}>
        <LoadingView>
          <EditorSkeleton />
        </LoadingView>
      </Screen>
    );
  }
  return (
    <NewListingForm
      key={discardCount}
      home={home}
      currency={account.currency}
      onDiscard={() => setDiscardCount(discardCount + 1)}
    />
  );
}

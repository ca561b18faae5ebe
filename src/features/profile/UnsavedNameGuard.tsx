import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

/** While `isActive`, asks before the back button, the back gesture or a link leaves the screen. */
export function UnsavedNameGuard({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setPreventedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={preventedAction !== null}
      onClose={() => setPreventedAction(null)}
      title={t('edit.discardTitle')}
      message={t('edit.discardMessage')}
      confirmLabel={t('edit.discard')}
      isDestructive
      onConfirm={() => {
        setPreventedAction(null);
        if (preventedAction) navigation.dispatch(preventedAction);
      }}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { updateAccount } from '@/api/account';
import { getErrorMessage } from '@/api/errors';
import type { ButtonAction } from '@/components/Button';
import { showToast } from '@/components/toastStore';
import { setAccount } from '@/features/session/sessionStore';
import { useAccount } from '@/features/session/useAccount';
import { formatDistance } from '@/lib/format';

const RADIUS_STEPS_KM = [10, 25, 50];

/** Returns the action that widens the radius by a step, or at the maximum, changes the location. */
export function useWidenRadius(): ButtonAction {
  const { t } = useTranslation('browse');
  const router = useRouter();
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (radiusKm: number) => updateAccount({ radiusKm }),
    onSuccess: (updatedAccount) => setAccount(updatedAccount),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  const nextRadiusKm = RADIUS_STEPS_KM.find((radiusKm) => radiusKm > account.radiusKm);
  if (nextRadiusKm === undefined) {
    return { label: t('empty.changeLocation'), onPress: () => router.navigate('/set-location') };
  }
  return {
    label: t('empty.widen', { distance: formatDistance(nextRadiusKm) }),
    onPress: () => mutate(nextRadiusKm),
    isBusy: isPending,
  };
}

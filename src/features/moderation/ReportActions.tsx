import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyReportAction, type Report, type ReportAction } from '@/api/moderation';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toastStore';
import { getMemberName } from '@/features/chat/memberName';
import { listingKeys } from '@/features/listings/queryKeys';

import { getAvailableActions } from './availableActions';
import { moderationKeys } from './queryKeys';

export function ReportActions({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('moderation');
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const [selectedAction, setSelectedAction] = useState<ReportAction>('dismiss');

  const getTextKey = (action: ReportAction) =>
    action === 'remove-content'
      ? (`actions.remove.${report.targetType}` as const)
      : (`actions.${action}` as const);

  const mutation = useMutation({
    mutationFn: (action: ReportAction) => applyReportAction(report.id, action),
    onSuccess: (updatedReport, action) => {
      queryClient.setQueryData(moderationKeys.report(report.id), updatedReport);
      void queryClient.invalidateQueries({ queryKey: listingKeys.all });
      setIsConfirming(false);
      showToast(t(`${getTextKey(action)}.done`), 'success');
    },
    // A failure may mean that another moderator acted first.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: moderationKeys.all }),
  });

  const selectAction = (action: ReportAction): void => {
    mutation.reset();
    setSelectedAction(action);
    setIsConfirming(true);
  };

  const actions = getAvailableActions(report);
  const textKey = getTextKey(selectedAction);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {actions.map((action) => (
        <View key={action} className="grow">
          <Button
            label={t(`${getTextKey(action)}.label`)}
            variant={action === 'dismiss' ? 'secondary' : 'danger'}
            size="small"
            onPress={() => selectAction(action)}
          />
        </View>
      ))}
      {actions.length === 0 && (
        <Text color="foreground-muted" align="center" className="flex-1 py-2.5">
          {t('report.noActions')}
        </Text>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${textKey}.title`, { name: getMemberName(report.reportedMember) })}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        isDestructive={selectedAction !== 'dismiss'}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(selectedAction)}
      />
    </View>
  );
}

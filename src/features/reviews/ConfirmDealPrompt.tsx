import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';

import { PromptPanel } from './PromptPanel';
import { useAnswerDeal } from './queries';

interface ConfirmDealPromptProps {
  dealId: string;
  /** The owner's name. */
  name: string;
  title: string;
}

export function ConfirmDealPrompt({ dealId, name, title }: ConfirmDealPromptProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { mutate: answer, isPending, variables: lastAnswer } = useAnswerDeal(dealId);
  const [isDenying, setIsDenying] = useState(false);

  return (
    <PromptPanel title={t('confirm.title', { name, title })} message={t('confirm.message')}>
      <View className="flex-row gap-2">
        <Button
          label={t('confirm.yes')}
          size="small"
          className="flex-1"
          isBusy={isPending && lastAnswer === 'confirm'}
          isDisabled={isPending && lastAnswer === 'deny'}
          onPress={() => answer('confirm')}
        />
        <Button
          label={t('confirm.no')}
          variant="secondary"
          size="small"
          className="flex-1"
          isBusy={isPending && lastAnswer === 'deny'}
          isDisabled={isPending && lastAnswer === 'confirm'}
          onPress={() => setIsDenying(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isDenying}
        onClose={() => setIsDenying(false)}
        title={t('deny.title')}
        message={t('deny.message')}
        confirmLabel={t('deny.confirm')}
        isDestructive
        onConfirm={() => {
          setIsDenying(false);
          answer('deny');
        }}
      />
    </PromptPanel>
  );
}

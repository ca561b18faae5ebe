import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { createReport } from '@/api/safety';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { Sheet, type SheetState } from '@/components/Sheet';
import { showToast } from '@/components/toastStore';
import { countCodePoints } from '@/lib/text';

import { REPORT_REASONS, type ReportTarget } from './reportReasons';

const MAX_DETAILS_LENGTH = 1000;

interface ReportSheetProps extends SheetState {
  target: ReportTarget;
}

/** The form outlives the sheet's content, so that closing the sheet loses no text. */
export function ReportSheet({ target, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const schema = z.object({
    reason: z.enum(REPORT_REASONS, t('report.reasonRequired')),
    details: z
      .string()
      .trim()
      .refine(
        (text) => countCodePoints(text) <= MAX_DETAILS_LENGTH,
        t('report.detailsTooLong', { maxLength: MAX_DETAILS_LENGTH }),
      ),
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { details: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const mutation = useMutation({
    mutationFn: createReport,
    onSuccess: () => {
      showToast(t('report.done'), 'success');
      onClose();
      reset();
    },
  });
  const submitForm = handleSubmit((values) => mutation.mutate({ ...target, ...values }));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`report.titles.${target.targetType}`)}
      description={t(target.targetType === 'message' ? 'report.messageNote' : 'report.note')}
    >
      <Field label={t('report.reason')} error={reason.fieldState.error?.message}>
        <View role="radiogroup" aria-label={t('report.reason')}>
          <ListGroup>
            {REPORT_REASONS.map((code) => (
              <RadioRow
                key={code}
                title={t(`reasons.${code}`)}
                isSelected={reason.field.value === code}
                onSelect={() => reason.field.onChange(code)}
              />
            ))}
          </ListGroup>
        </View>
      </Field>
      <FormTextField control={control} name="details" label={t('report.details')} multiline />
      <ErrorBanner error={mutation.error} />
      <Button
        label={t('report.submit')}
        isBusy={mutation.isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetState } from './Sheet';

interface ConfirmSheetProps extends SheetState {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel" when the action itself cancels something. */
  cancelLabel?: string;
  /** The caller closes the sheet, at once or when its request has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy = false,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} description={message}>
      {children}
      <ErrorBanner error={error} />
      <View className="gap-2.5 pt-1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

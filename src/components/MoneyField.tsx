import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getCurrencySymbol } from '@/lib/money';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends TextFieldProps {
  currency: string;
  /** Makes the currency a button. */
  onCurrencyPress?: () => void;
}

/** The value is the text as typed; `parsePrice` converts it to minor units. */
export function MoneyField({ currency, onCurrencyPress, ...props }: MoneyFieldProps): ReactElement {
  const { t } = useTranslation();
  const symbol = (
    <Text variant="label" weight="semibold" color="foreground-muted">
      {getCurrencySymbol(currency)}
    </Text>
  );
  const leading = onCurrencyPress ? (
    <Pressable
      role="button"
      aria-label={t('changeCurrency', { currency })}
      onPress={() => onCurrencyPress()}
      className="min-h-11 min-w-11 flex-row items-center gap-0.5 active:opacity-60"
    >
      {symbol}
      <Icon icon={ChevronDown} size={15} color="foreground-muted" />
    </Pressable>
  ) : (
    symbol
  );

  return <TextField inputMode="decimal" leading={leading} {...props} />;
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="secondary" weight="bold" color="foreground-muted">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" color="foreground-muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

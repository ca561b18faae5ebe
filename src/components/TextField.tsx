import { clsx } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { getFieldClasses } from './fieldClasses';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const passwordProps = { autoCapitalize: 'none', autoCorrect: false } as const;

export interface TextFieldProps extends FieldProps, InputProps {
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  leading?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  className,
  isPassword = false,
  leading,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View
        className={clsx(
          getFieldClasses({ isFocused, hasError: Boolean(error) }),
          isPassword ? 'pe-1' : 'pe-4',
        )}
      >
        {leading}
        <Input
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          style={[{ minHeight: inputProps.multiline ? 112 : 50 }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && passwordProps)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            variant="plain"
            color="foreground-muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

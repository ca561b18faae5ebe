import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFieldClasses } from './fieldClasses';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends InputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  className,
  onFocus,
  onBlur,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={clsx(getFieldClasses({ isFocused }), 'pe-1', className)}>
      <Icon icon={Search} size={19} color="foreground-muted" />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('clearSearch')}
          variant="plain"
          size="small"
          color="foreground-muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { containsArabic } from '@/lib/text';
import { getTextStyle } from '@/lib/theme/typography';

interface AreaNameFieldProps {
  value: string;
  placeholder: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** The heading of the map's panel, which the member can edit. */
export function AreaNameField({ error, ...inputProps }: AreaNameFieldProps): ReactElement {
  const { t } = useTranslation('location');
  const inputRef = useRef<TextInput>(null);
  const script = containsArabic(inputProps.value || inputProps.placeholder) ? 'arabic' : 'latin';
  // A line height displaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle('heading', script);

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="foreground-muted">
            {t('areaName')}
          </Text>
          <View className="flex-row">
            <Input
              ref={inputRef}
              aria-label={t('areaName')}
              returnKeyType="done"
              style={{ fontFamily, fontSize, minHeight: 30, paddingVertical: 0 }}
              {...inputProps}
            />
          </View>
        </View>
        <IconButton icon={Pencil} label={t('rename')} onPress={() => inputRef.current?.focus()} />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement, Ref } from 'react';
import { I18nManager, Platform, TextInput, type TextInputProps } from 'react-native';

import { containsArabic } from '@/lib/text';
import { useTheme } from '@/lib/theme';
import { MAX_FONT_SCALE, textFonts } from '@/lib/theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The library types the ref with Gesture Handler's TextInput, which forwards React Native's.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** The bare text input, with the theme's font and colors. It fills the row that contains it. */
export function Input({ style, ...props }: InputProps): ReactElement {
  const { colors } = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Component = isInSheet ? SheetTextInput : TextInput;
  const script = containsArabic(props.value || props.placeholder || '') ? 'arabic' : 'latin';
  const weight = props.value && !props.multiline ? 'semibold' : 'regular';
  const accentColor = colors['primary-text'];

  return (
    <Component
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['foreground-muted']}
      cursorColor={accentColor}
      selectionHandleColor={accentColor}
      // Android draws the selection in exactly this color; iOS also uses it for the cursor.
      selectionColor={Platform.OS === 'android' ? `${accentColor}4D` : accentColor}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingHorizontal: 0,
          paddingVertical: 12,
          color: colors.foreground,
          fontFamily: textFonts[script][weight],
          fontSize: 16,
          // Unlike that of Text, the alignment of TextInput is not mirrored.
          textAlign: I18nManager.isRTL ? 'right' : 'left',
          textAlignVertical: props.multiline ? 'top' : 'center',
        },
        style,
      ]}
      {...props}
    />
  );
}

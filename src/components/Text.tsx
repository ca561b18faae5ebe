import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getLanguageDirection } from '@/lib/i18n';
import { containsArabic, getTextDirection } from '@/lib/text';
import { useTheme, type ColorToken } from '@/lib/theme';
import {
  getMaxFontScale,
  getTextStyle,
  type FontWeight,
  type TextVariant,
} from '@/lib/theme/typography';

// React Native mirrors left and right on Text in a right-to-left layout.
const alignClasses = { start: 'text-left', center: 'text-center', end: 'text-right' };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  align?: keyof typeof alignClasses;
}

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/** Takes its font and reading order from its content, and its alignment from the layout. */
export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  align = 'start',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const plainText = getPlainText(props.children);
  const textStyle = {
    ...getTextStyle(variant, containsArabic(plainText) ? 'arabic' : 'latin', weight),
    color: colors[color],
    writingDirection: getTextDirection(plainText) ?? getLanguageDirection(),
  };

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      className={clsx(alignClasses[align], className)}
      style={[textStyle, style]}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** react-native-web defines Text and TextInput with `forwardRef`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Applies a phone's text size setting, which react-native-web ignores. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

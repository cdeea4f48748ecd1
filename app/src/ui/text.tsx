import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { font } from './fonts.ts';
import { useColours, type Colour } from './theme.ts';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  isCentred,
  style,
  ...props
}: Props): ReactNode {
  const color = useColours()[colour];

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variants[variant], { color, textAlign: isCentred ? 'center' : undefined }, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: font.bold, fontSize: 38, lineHeight: 42, letterSpacing: -1.2 },
  title: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
});

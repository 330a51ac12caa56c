import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, getMaxFontScale, type TextVariant, typography, useTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}

/** Decorative, and without a font family: Android clips emoji in a custom font. */
export function Emoji({ children, size }: { children: string; size: number }) {
  const { colors } = useTheme();
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.25), color: colors.text }}
    >
      {children}
    </NativeText>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { cx, typeScale, useColors, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...props }: Props) {
  const colors = useColors();
  const plain = variant === 'secondary' ? colors.textSecondary : colors.text;
  const color = tone ? colors.tones[tone].ink : plain;
  return <NativeText {...props} style={[cx(styles, [variant, 'wraps'], { centered }), { color }, style]} />;
}

/** Names a part of a screen. */
export function Heading({ children, centered }: { children: ReactNode; centered?: boolean }) {
  return (
    <Text variant="heading" role="heading" aria-level={2} centered={centered}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, textStyles, type TextVariant } from '../../theme';

type Props = TextProps & { variant?: TextVariant; color?: string; isCentered?: boolean };

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      {...textProps}
      style={[styles.text, styles[variant], isCentered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, a label, a 48-point target and a pressed state. */
export function Touchable({ label, style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        touchStyles.target,
        style,
        pressed && touchStyles.pressed,
        pressableProps.disabled && touchStyles.disabled,
      ]}
    />
  );
}

export const touchStyles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { colors, radii } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.textOnColor },
  tonal: { backgroundColor: colors.primaryTint, color: colors.primary },
  danger: { backgroundColor: colors.danger, color: colors.textOnColor },
};

type Props = {
  title: string;
  /** What a screen reader says, where `title` is not enough. */
  label?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: Props): ReactElement {
  const { isLargeText } = useLayout();
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={color} />}
      <AppText variant="button" color={color} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.button,
  },
});

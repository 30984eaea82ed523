import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { backgroundColor: colors.surface, borderColor: colors.border, color: colors.text },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    color: colors.textOnColor,
  },
  tonal: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primaryTint,
    color: colors.primary,
  },
};

type Props = {
  title: string;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Adds a second button, in place of `trailingIcon`. */
  clearAction?: { label: string; onPress: () => void };
};

export function Chip({
  title,
  label,
  onPress,
  variant = 'outline',
  leadingIcon,
  trailingIcon,
  clearAction,
}: Props): ReactElement {
  const { color, ...pillColors } = VARIANTS[variant];
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, pillColors]} />
      <Touchable
        label={label}
        onPress={onPress}
        style={[styles.main, clearAction && styles.mainBeforeClear]}
      >
        {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {trailingIcon && !clearAction && <Icon name={trailingIcon} size={18} color={color} />}
      </Touchable>
      {clearAction && <IconButton icon="close" size={18} color={color} {...clearAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  // The pill is drawn shorter than the touch target that covers it.
  pill: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  main: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 13,
    paddingVertical: 6,
  },
  mainBeforeClear: { paddingRight: 0, marginRight: -10 },
});

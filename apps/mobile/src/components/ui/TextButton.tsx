import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** What a screen reader says, where `title` is not enough. */
  label?: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
  role?: 'button' | 'link';
};

export function TextButton({
  title,
  label = title,
  onPress,
  icon,
  color = colors.primary,
  role = 'button',
}: Props): ReactElement {
  return (
    <Touchable label={label} role={role} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCallAction } from '../../hooks/useCallAction';
import type { Callee } from '../../phone/phoneNumber';
import { colors, radii, shadows } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function CallButton(callee: Callee): ReactElement {
  const getCallAction = useCallAction();
  return (
    <Touchable {...getCallAction(callee)} style={styles.button}>
      <Icon name="phone" size={24} color={colors.textOnColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
});

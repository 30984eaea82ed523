import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';

/** Clears a screen's bottom action bar. */
const BOTTOM_OFFSET = 92;

type Props = { message: string };

export function Toast({ message }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <AppText variant="bodyStrong" color={colors.textOnColor} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screenEdge,
    right: spacing.screenEdge,
    padding: 12,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
});

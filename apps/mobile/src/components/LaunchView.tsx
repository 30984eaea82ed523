import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { Logo } from './Logo';

/** Continues the splash screen while the app opens its storage. */
export function LaunchView(): ReactElement {
  return (
    <View role="progressbar" aria-label="Guhar" style={styles.view}>
      <Logo size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});

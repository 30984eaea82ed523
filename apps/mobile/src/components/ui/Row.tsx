import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { colors } from '../../theme';
import { AppText } from './AppText';

export type RowContentProps = {
  /** Decoration, left out when enlarged text needs the width. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  children?: ReactNode;
};

/** A row's icon and text, for a parent that has `rowStyles.row`. */
export function RowContent({ leading, title, subtitle, children }: RowContentProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <>
      {!isLargeText && leading}
      <View style={rowStyles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  /** Holds a pressable `main` part beside its action buttons, so that no control is nested. */
  withActions: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  main: { flex: 1, paddingRight: 8 },
});

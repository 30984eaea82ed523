import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

type Props = {
  /** The narrowest that a cell may be at the default text size. */
  minCellWidth: number;
  maxColumnCount?: number;
  children: ReactNode;
};

/** Equal cells across the screen, in as many columns as its width and the text size allow. */
export function Grid({ minCellWidth, maxColumnCount = 3, children }: Props): ReactElement {
  const columnCount = Math.min(useLayout().countColumns(minCellWidth), maxColumnCount);
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (cell) =>
          cell && (
            <View style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}>
              {cell}
            </View>
          ),
      )}
    </View>
  );
}

const HALF_GAP = spacing.betweenCards / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});

import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows } from '../../theme';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ children, style }: Props): ReactElement {
  return <View style={[cardStyles.card, style]}>{children}</View>;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: Pick<Props, 'children'>): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && cardStyles.divider}>
            {row}
          </View>
        ))}
    </Card>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});

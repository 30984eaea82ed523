import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function FactCard({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

type Props = { name: string; value: string | ReactElement };

/** A name and its value on one line, or on two where the value is long. */
export function FactRow({ name, value }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color={colors.textSecondary}>{name}</AppText>
      {typeof value === 'string' ? (
        <AppText variant="bodyStrong" selectable>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 16, paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TARGET_SIZE } from '../../theme';
import { AppText } from './AppText';

type TitleProps = { title: string; action?: ReactNode };

export function SectionTitle({ title, action }: TitleProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {action}
    </View>
  );
}

/** The small heading above a group of rows. */
export function GroupLabel({ title }: Pick<TitleProps, 'title'>): ReactElement {
  return (
    <AppText
      role="heading"
      variant="bodyStrong"
      color={colors.textSecondary}
      style={styles.groupLabel}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: -6,
  },
  groupLabel: { marginTop: 6, marginBottom: -2, paddingHorizontal: 2 },
});

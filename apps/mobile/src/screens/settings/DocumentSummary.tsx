import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii } from '../../theme';

type Props = { icon: IconName; text: string };

export function DocumentSummary({ icon, text }: Props): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={styles.summary}>
      {!isLargeText && <Icon name={icon} size={28} color={colors.primary} />}
      <AppText variant="bodyStrong" color={colors.primaryDark}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});

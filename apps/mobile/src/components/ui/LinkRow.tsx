import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { colors, radii, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RowContent, rowStyles } from './Row';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  contactCount?: number;
  onPress: () => void;
};

export function LinkRow({
  icon,
  tone,
  title,
  subtitle,
  contactCount,
  onPress,
}: Props): ReactElement {
  const { t, formatNumber } = useLocale();
  const { isLargeText } = useLayout();
  const countText =
    contactCount === undefined ? undefined : t('common.contactCount', { count: contactCount });
  const label = countText ? `${title}, ${countText}` : title;
  return (
    <Touchable label={label} accessibilityHint={subtitle} onPress={onPress} style={rowStyles.row}>
      <RowContent
        leading={<IconBadge icon={icon} tone={tone} size={40} />}
        title={title}
        subtitle={subtitle}
      >
        {isLargeText && countText && <AppText variant="captionStrong">{countText}</AppText>}
      </RowContent>
      <View style={styles.trailing}>
        {!isLargeText && contactCount !== undefined && (
          <View style={styles.count}>
            <AppText variant="captionStrong">{formatNumber(contactCount)}</AppText>
          </View>
        )}
        <Icon name="chevron-right" color={colors.inputBorder} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -4 },
  count: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
});

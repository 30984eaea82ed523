import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { colors, radii, spacing } from '../../theme';

export function HomeActions(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isNarrow, isLargeText } = useLayout();
  return (
    <View style={styles.actions}>
      <Touchable
        label={t('search.fieldLabel')}
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        {!isLargeText && <Icon name="magnify" color={colors.textSecondary} />}
        <AppText color={colors.textSecondary} numberOfLines={1}>
          {t(isNarrow ? 'search.shortLabel' : 'search.fieldLabel')}
        </AppText>
      </Touchable>
      <Button
        icon="map-marker-radius"
        title={t('browse.title')}
        onPress={() => navigation.navigate('Browse', { filter: {} })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.betweenCards },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
});

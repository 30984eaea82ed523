import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/ui/IconBadge';
import { RowContent, rowStyles } from '../../components/ui/Row';
import { Touchable } from '../../components/ui/Touchable';
import { useSettings } from '../../context/SettingsContext';
import { useLocale } from '../../hooks/useLocale';
import { colors, radii, shadows } from '../../theme';

/** The whole row is the switch, because the platform's own is smaller than a touch target. */
export function WifiOnlyRow(): ReactElement {
  const { t } = useLocale();
  const { settings, updateSettings } = useSettings();
  const isOn = settings.wifiOnlyUpdates;
  return (
    <Touchable
      role="switch"
      label={t('update.wifiOnly')}
      aria-checked={isOn}
      onPress={() => updateSettings({ wifiOnlyUpdates: !isOn })}
      style={rowStyles.row}
    >
      <RowContent leading={<IconBadge icon="wifi" size={40} />} title={t('update.wifiOnly')} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
